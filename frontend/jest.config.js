const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@?react-native',
  '@react-navigation',
  '@?expo',
  'kdbush',
  'make-plural',
  'standard-navigation',
  'supercluster',
];

function buildProject(platform) {
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`],
    clearMocks: true,
  };
}

module.exports = { projects: ['ios', 'android'].map(buildProject), testTimeout: 60_000 };
