// A zone with summer time, and not UTC, so that mistakes with offsets show.
process.env.TZ = 'Europe/Berlin';

const NEEDS_BABEL = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@zip.js',
  'standard-navigation',
  'supercluster',
  'kdbush',
];

const inNode = (displayName, folder) => ({
  displayName,
  testMatch: [`<rootDir>/test/${folder}/*.test.js`],
});

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/{screens,services}/**/*.test.js'],
  testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.js$'] : [],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${NEEDS_BABEL.join('|')})`,
    '/react-native-(reanimated|worklets)/plugin/',
    '/@react-native/babel-preset/',
  ],
  // zip.js offers this entry only to `import`, and Babel has made that a `require`.
  moduleNameMapper: { '^@zip.js/(.*)$': '<rootDir>/node_modules/@zip.js/$1' },
  fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    inNode('node', '{utils,network}'),
    inNode('release', 'release'),
    onPhone('ios'),
    onPhone('android'),
  ],
};
