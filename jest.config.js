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
    // Jest's resolver misreads the "./*/*" pattern in chrono's exports, so Node resolves these.
    moduleNameMapper: Object.fromEntries(
      ['chrono-node/en', 'chrono-node/fr', 'chrono-node/de'].map((name) => [`^${name}$`, require.resolve(name)]),
    ),
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
