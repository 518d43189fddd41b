// These packages publish ES modules, JSX or Flow, so Babel must transform them.
const transformedPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/react-native-skia',
  '@gorhom',
  '@notifee',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'react-error-boundary',
  'p-limit',
  'yocto-queue',
  'd3-',
  'internmap',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  testEnvironmentOptions: {
    customExportConditions: ['require', 'react-native'],
  },
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    '@shopify/react-native-skia/jestSetup.js',
    'react-native-gesture-handler/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setUpJest.js'],
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${transformedPackages.join('|')})`,
  ],
};
