const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'react-redux',
  '@reduxjs',
  'immer',
  '@gorhom',
];

const SOURCE = '\\.[jt]sx?$';

module.exports = {
  // With a cold cache, the first test of a run also waits while React Native is transformed.
  testTimeout: 300_000,
  projects: ['ios', 'android'].map((platform) => {
    const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
    const [, { caller }] = preset.transform[SOURCE];
    return {
      ...preset,
      displayName: platform,
      rootDir: __dirname,
      testMatch: ['**/*.test.ts?(x)'],
      setupFilesAfterEnv: ['<rootDir>/testing/nativeModules.js', '<rootDir>/testing/patience.js'],
      transform: {
        // As in Metro, the React Compiler sees our code and no package's.
        [`^(?!.*node_modules).*${SOURCE}`]: [
          'babel-jest',
          { caller: { ...caller, supportsReactCompiler: true } },
        ],
        ...preset.transform,
      },
      transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
      moduleNameMapper: {
        ...preset.moduleNameMapper,
        '^react/compiler-runtime$': '<rootDir>/lib/compilerRuntime.ts',
        '^@/(.*)$': '<rootDir>/$1',
        '^@gorhom/bottom-sheet$': '<rootDir>/../node_modules/@gorhom/bottom-sheet/src/index.ts',
      },
    };
  }),
};
