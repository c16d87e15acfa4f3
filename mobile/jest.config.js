// Packages that publish only ES modules or TypeScript.
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'd3-',
  'kdbush',
  'standard-navigation',
  'supercluster',
  'uuid',
];

module.exports = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/*.test.{ts,tsx}'],
  transform: {
    // Named, so that it covers the other workspaces and wherever Jest was started.
    '^.+\\.(js|ts|tsx)$': ['babel-jest', { configFile: require.resolve('./babel.config') }],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
};
