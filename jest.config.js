const preset = require('jest-expo/jest-preset');

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
};
const SCRIPTS = '\\.[jt]sx?$';
const [transformer, options] = preset.transform[SCRIPTS];
const plugins = [require.resolve('./src/__tests__/support/importAsRequire')];
const babel = [transformer, { ...options, plugins }];

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,content,plugins}/**/*.test.ts'],
      moduleNameMapper,
      transform: {
        ...preset.transform,
        [SCRIPTS]: babel,
        '\\.webp$': 'jest-expo/src/preset/assetFileTransformer.js',
      },
    },
    {
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/src/**/*.test.tsx'],
      moduleNameMapper,
      resolver: 'react-native-worklets/jest/resolver.js',
      transform: { [SCRIPTS]: babel, '\\.mjs$': babel },
      transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|lucide))',
      ],
    },
  ],
};
