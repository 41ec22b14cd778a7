const preset = require('jest-expo/jest-preset');

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
};
const babel = preset.transform['\\.[jt]sx?$'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,content,plugins}/**/*.test.ts'],
      moduleNameMapper,
      transform: {
        ...preset.transform,
        '\\.webp$': 'jest-expo/src/preset/assetFileTransformer.js',
      },
    },
    {
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/src/**/*.test.tsx'],
      moduleNameMapper,
      resolver: 'react-native-worklets/jest/resolver.js',
      transform: { '\\.mjs$': babel },
      transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|lucide))',
      ],
    },
  ],
};
