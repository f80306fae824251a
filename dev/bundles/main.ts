import { resolve } from 'node:path';

import { listBundledFiles } from './listBundledFiles';

const ROOT = resolve(__dirname, '../..');
const NON_PRODUCTION_PATH = /^(dev|test)\//;

const BUNDLES = [
  ...['ios', 'android', 'web'].map((name) => ({
    name,
    outputDirectory: `app/dist/bundles/_expo/static/js/${name}`,
    entryPath: 'app/index.ts',
  })),
  ...['server', 'forwarder'].map((name) => ({
    name,
    outputDirectory: `${name}/dist`,
    entryPath: `${name}/src/main.ts`,
  })),
];

for (const { name, outputDirectory, entryPath } of BUNDLES) {
  const files = listBundledFiles(ROOT, outputDirectory);
  const errors = files
    .filter((file) => NON_PRODUCTION_PATH.test(file))
    .map((file) => `contains ${file}`);
  // Guards against a change in the source map path format, which would make the check vacuous.
  if (!files.includes(entryPath)) errors.push(`has no source map that lists ${entryPath}`);

  for (const error of errors) console.error(`The ${name} bundle ${error}`);
  if (errors.length > 0) process.exitCode = 1;
  else console.log(`${name}: ${files.length} files, none from dev/ or test/`);
}
