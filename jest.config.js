module.exports = {
  preset: '@react-native/jest-preset',
  // The first test of a file also pays for transforming React Native on a cold cache.
  testTimeout: 60_000,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupTests.ts'],
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@exodus/bytes|yaml/)',
  ],
};
