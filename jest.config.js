// Not UTC, so that a date that depends on the time zone fails its test.
process.env.TZ = 'America/Los_Angeles';

const ES_MODULE_PACKAGES = [
  '@dr.pogodin',
  '@exodus/bytes',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@sayem314',
  '@shopify/flash-list',
  'immer',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.js?(x)'],
  testTimeout: 60_000,
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transform: {'\\.jsx$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};
