/** Screen tests render the real routes once as iOS and once as Android. */

/** Packages that ship source or ES modules, which Jest has to compile. */
const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'phosphor-react-native',
  '@shopify/flash-list',
  '@gorhom',
  '@maplibre',
  'standard-navigation',
  'd3-',
  'internmap',
  'suncalc',
];

/** These are slow, and what they check is the same on both platforms. */
const ON_IOS_ONLY = ['/faults.test', '/privacy.test'];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/screens'],
  testMatch: ['**/*.test.tsx'],
  testPathIgnorePatterns: platform === 'ios' ? [] : ON_IOS_ONLY,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
});

module.exports = {
  projects: [project('ios'), project('android')],
  maxWorkers: '100%',
  testTimeout: 240_000,
};
