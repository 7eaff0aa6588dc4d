// These packages ship ES modules or Flow, which Jest has to transform.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'react-redux',
  '@reduxjs',
  'immer',
  'supercluster',
  'kdbush',
  'suncalc',
  '@shopify/flash-list',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: [
    createProject('ios'),
    {
      ...createProject('android'),
      // Tests of plain logic have no platform branch, so they run once.
      testMatch: ['**/*.test.tsx', '**/native/*.test.ts'],
    },
  ],
};
