// Keeps Node's fetch, so that whole-app tests reach the real server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'moti',
  'uuid',
  'lucide-react-native',
  '@shopify/flash-list',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['<rootDir>/test/{app,platform}/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/mock-native-modules.ts'],
    transform: { '\\.mjs$': ['babel-jest', { caller: { name: 'metro', platform } }] },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file loads the whole app, which takes minutes with a cold transform cache.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1500MB',
};
