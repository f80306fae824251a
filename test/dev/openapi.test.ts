import SwaggerParser from '@apidevtools/swagger-parser';

import { describeApi } from '~dev/openapi/describeApi';
import { ROUTES } from '~server/createServer';

import published from '../../docs/openapi.json';

const asJson = (value) => JSON.parse(JSON.stringify(value));
const bodyOf = (method, path) =>
  published.paths[path][method].requestBody.content['application/json'].schema;

test('docs/openapi.json is current: if not, run `npm run openapi`', () => {
  expect(published).toEqual(asJson(describeApi(ROUTES)));
});

test('it is valid OpenAPI, with one operation for every route', async () => {
  const { paths } = await SwaggerParser.validate(asJson(published), {
    resolve: { external: false },
  });
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method} ${path.replace(/{(\w+)}/g, ':$1')}`),
  );

  expect(described.sort()).toEqual(ROUTES.map(({ method, path }) => `${method} ${path}`).sort());
});

test('it carries the rules of both forms and machine payloads', () => {
  expect(bodyOf('put', '/appliances/{id}')).toMatchObject({
    required: ['name', 'type'],
    properties: {
      name: { maxLength: 100 },
      type: { enum: expect.arrayContaining(['freezer']) },
      minC: { minimum: -40, maximum: 20 },
    },
  });
  expect(bodyOf('post', '/feeds/mqtt')).toMatchObject({
    maxItems: 5000,
    items: { required: ['topic', 'payload', 'receivedAt'] },
  });
});
