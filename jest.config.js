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
  transformIgnorePatterns: ['/node_modules/(?!(jose|@noble)/)'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    nodeProject('node', ['domain', 'server', 'forwarder', 'dev', 'acceptance']),
    nodeProject('faults', ['faults']),
    nodeProject('broker', ['broker']),
  ],
};
