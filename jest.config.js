const { compilerOptions } = require('./tsconfig.json');

const moduleNameMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [path]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    path.replace('.', '<rootDir>').replace('*', '$$1'),
  ]),
);

const nodeProject = (displayName, folders) => ({
  displayName,
  moduleNameMapper,
  testMatch: folders.map((folder) => `<rootDir>/test/${folder}/**/*.test.ts`),
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [
    '/node_modules/(?!(@apidevtools|jose|@noble|fontkit|brotli|dfa|unicode-properties|unicode-trie|linebreak)/)',
  ],
});

/** These ship only as ES modules or Flow, so Jest has to compile them. */
const uncompiled =
  '@?react-native|@?expo|@react-navigation|standard-navigation|victory|immer|react-redux|@reduxjs';

const appProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  moduleNameMapper,
  testMatch: ['<rootDir>/test/app/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/app/setUp.ts'],
  fakeTimers: { enableGlobally: true },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'jest', platform },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${uncompiled}))`],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    nodeProject('node', ['domain', 'server', 'forwarder', 'dev', 'acceptance']),
    appProject('ios'),
    appProject('android'),
    nodeProject('faults', ['faults']),
    nodeProject('broker', ['broker']),
  ],
};
