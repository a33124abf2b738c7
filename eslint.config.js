import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const OUTSIDE_CORE = ['^(?!zod$|\\.)', 'core imports only itself and zod.'];
const FROM_APP = [
  '^@/|^@pickleball/mobile|/mobile(/|$)',
  'Only the app imports the app. Share through core.',
];
const FROM_SERVER = [
  '^@pickleball/server|/server/(src|testing)(/|$)',
  'Only the server imports the server. Share through core.',
];
const FROM_TESTS = [
  '/testing(/|$)|\\.test$|\\.\\./(e2e|bench|scripts)/',
  'Test helpers and tools never ship.',
];
const FROM_SLICES = [
  '/slices(/|$)|^(@|\\.\\.)(/\\.\\.)*/(store$|hooks/|screens/|components/)',
  'A service knows nothing of Redux or screens. createApp() hands it what it needs.',
];

/** Unlike `no-restricted-imports`, this also sees `import()`. */
const forbidImports = (...sources) => ({
  'no-restricted-syntax': [
    'error',
    ...sources.map(([pattern, message]) => ({
      selector: `Literal.source[value=/${pattern.replaceAll('/', '\\x2f')}/]`,
      message,
    })),
  ],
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
      ...forbidImports(OUTSIDE_CORE, FROM_APP, FROM_SERVER, FROM_TESTS),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'core has no clock.' },
        { object: 'Math', property: 'random', message: 'core has no ambient randomness.' },
      ],
    },
  },
  { files: ['mobile/**'], ignores: TESTS, rules: forbidImports(FROM_SERVER, FROM_TESTS) },
  {
    files: ['mobile/services/**'],
    ignores: TESTS,
    rules: forbidImports(FROM_SERVER, FROM_TESTS, FROM_SLICES),
  },
  {
    files: ['mobile/**'],
    ignores: [...TESTS, 'mobile/services/storedValues.ts', 'mobile/lib/recordDisk.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: '@react-native-async-storage/async-storage', message: 'Declare a StoredValue instead.' },
      ],
    },
  },
  { files: ['server/**'], rules: forbidImports(FROM_APP) },
  { files: ['server/**'], ignores: TESTS, rules: forbidImports(FROM_APP, FROM_TESTS) },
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
