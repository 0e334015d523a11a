// These packages ship ES modules or Flow, which Jest must transform.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@formatjs',
];

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test/native'],
    setupFiles: ['<rootDir>/test/native/support/setup.js'],
    // React Native's Jest resolver ignores package exports, which Metro follows.
    moduleNameMapper: { '^chrono-node/(\\w+)$': 'chrono-node/dist/cjs/locales/$1' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
