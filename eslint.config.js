import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const forbidImports = (message, ...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

export default defineConfig([
  globalIgnores([
    'dist/',
    '.cache/',
    'test-results/',
    'mobile/android/',
    'mobile/ios/',
    'mobile/.expo/',
    '**/expo-env.d.ts',
  ]),
  expo,
  typescript.configs.recommended,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(ttf|png|wasm)$'] }],
      // The compiler checks these, and they re-parse every imported package.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', { max: 320 }],
    },
  },
  {
    files: ['{core,server,mobile}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(?!zod$|\\.)|/(mobile|server)/', message: 'core imports only itself and zod.' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'core has no clock.' },
        { object: 'Math', property: 'random', message: 'core has no ambient randomness.' },
      ],
    },
  },
  {
    files: ['mobile/**'],
    ignores: TESTS,
    rules: forbidImports(
      'The app shares code with the server through core.',
      '@pickleball/server*',
      '**/server/src/**',
    ),
  },
  {
    files: ['server/**'],
    rules: forbidImports(
      'The server shares code with the app through core.',
      '@pickleball/mobile*',
      '@/*',
      '**/mobile/**',
    ),
  },
  {
    files: ['server/src/**'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [{ group: ['**/testing/**'], message: 'Stand-ins never ship in the server.' }] },
      ],
    },
  },
  {
    files: [...TESTS, 'bench/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: ['mobile/*.js', 'mobile/plugins/**', 'mobile/testing/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { Buffer: 'readonly', __dirname: 'readonly', jest: 'readonly' } },
  },
]);
