import { defineConfig } from 'vitest/config';

const SERVER_TESTS = ['server/src/**/*.test.ts'];
const ON_DATA_DIR = ['server/src/main.test.ts', 'server/src/db/durability.test.ts'];

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      { extends: true, test: { name: 'core', include: ['core/src/**/*.test.ts'] } },
      { extends: true, test: { name: 'scripts', include: ['scripts/*.test.mjs'] } },
      { extends: true, test: { name: 'server', include: SERVER_TESTS, env: { TEST_DATABASE_URL: '' } } },
      ...(process.env.TEST_DATABASE_URL
        ? [
            {
              extends: true as const,
              test: { name: 'server-postgres', include: SERVER_TESTS, exclude: ON_DATA_DIR },
            },
          ]
        : []),
    ],
  },
});
