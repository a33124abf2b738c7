import { setUp } from './lib/setUp.mjs';

await setUp();
await import('../dist/server/main.js');
