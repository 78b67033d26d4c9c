module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/__tests__/support/setup.ts'],
  transform: {'\\.[jt]sx?$': ['babel-jest', {configFile: require.resolve('./babel.config.js')}]},
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@shopify|@reduxjs|react-redux|immer|uuid|victory|d3-|internmap)',
  ],
};
