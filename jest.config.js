const fs = require('node:fs');
const path = require('node:path');

/** Packages published only as ES modules or as source, which Jest must compile. */
const compiled = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'p-limit',
  'yocto-queue',
  'mime/',
  'file-type',
  'strtok3',
  'token-types',
  '@tokenizer',
  '@borewit',
  'uint8array-extras',
  'image-meta',
];

const shared = {
  roots: ['app', 'contract', 'plugins', 'src', 'testing']
    .map((folder) => path.join(__dirname, folder))
    .filter((folder) => fs.existsSync(folder)),
  cacheDirectory: '<rootDir>/.cache/jest',
  transformIgnorePatterns: [
    `/node_modules/(?!${compiled.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** @param {'ios' | 'android'} platform */
function phoneProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    ...shared,
    displayName: platform,
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    testMatch: ['**/*.phone.test.ts?(x)', `**/*.${platform}-phone.test.tsx`],
    setupFilesAfterEnv: ['<rootDir>/testing/phone/setup.ts'].filter(() =>
      fs.existsSync('testing/phone/setup.ts'),
    ),
  };
}

module.exports = {
  // The first test that launches the app also compiles it, which takes minutes on a busy machine.
  testTimeout: 600_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.phone\\.test\\.'],
      transform: {
        '\\.[jt]sx?$': [
          'babel-jest',
          { caller: { name: 'metro', platform: 'web', isServer: true } },
        ],
      },
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
