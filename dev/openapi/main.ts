import { writeFileSync } from 'node:fs';

import { ROUTES } from '~server/createServer';

import { describeApi } from './describeApi';

const FILE = 'docs/openapi.json';

writeFileSync(FILE, `${JSON.stringify(describeApi(ROUTES), null, 2)}\n`);
console.log(`Described ${ROUTES.length} routes in ${FILE}`);
