const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'yaml',
];

function createProject(platform) {
  const preset = `jest-expo/${platform}`;
  const { transform } = require(`${preset}/jest-preset`);

  return {
    displayName: platform,
    preset,
    testMatch: ['<rootDir>/**/*.test.js'],
    modulePathIgnorePatterns: ['<rootDir>/(server|dist|dev)/'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      // The package's compiled build lacks the worklet directives that its source has.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a cold run also transforms React Native.
  testTimeout: 120_000,
};
