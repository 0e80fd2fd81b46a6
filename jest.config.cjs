module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
  testTimeout: 60_000,
  // These are published as ES modules or Flow.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify|@reduxjs|react-redux|immer|uuid|standard-navigation))',
  ],
};
