module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testTimeout: 30_000,
  // These are published as ES modules or Flow.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify|@reduxjs|react-redux|immer|uuid|standard-navigation))',
  ],
};
