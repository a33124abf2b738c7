import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

/** Screenshots to look at rather than checks, so `npm test` leaves them out. */
export default defineConfig({ ...base, testDir: '.', testMatch: '*.tour.ts', timeout: 300_000 });
