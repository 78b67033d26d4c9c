const shared = {
  rootDir: __dirname,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/__tests__/support/setup.ts',
  ],
  transform: {'\\.[jt]sx?$': ['babel-jest', {configFile: require.resolve('./babel.config.js')}]},
  // Its CommonJS build needs no compiling.
  moduleNameMapper: {'^(victory-[\\w-]+)/es$': '$1'},
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@notifee|@shopify|@reduxjs|react-redux|immer|uuid)',
  ],
};

const on = (platform, folder) => ({
  ...shared,
  displayName: platform,
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  testMatch: [`<rootDir>/${folder}/**/*.test.{ts,tsx}`],
});

module.exports = {
  testTimeout: 60_000,
  maxWorkers: 2,
  // Only what is under screens/ differs by platform.
  projects: [on('ios', '__tests__'), on('android', '__tests__/screens')],
};
