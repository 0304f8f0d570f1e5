// Expected dates and times in tests are in UTC.
process.env.TZ = 'UTC';

const ES_MODULE_PACKAGES = [
  'react-native.*',
  '@react-native(-community)?',
  '@react-navigation',
  'lucide-react-native',
  'nanoid',
  'p-timeout',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testTimeout: 60_000,
  transform: { '^.+\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};
