import { rolesAllowed } from '@pennyfrost/domain/access';
import { errorSchema } from '@pennyfrost/domain/api';

import type { Policy, RouteDescription } from '~server/common/http';

import { version } from '../../package.json';
import { namedSchemas, referTo, toJsonSchema, type JsonSchema } from './jsonSchemas';

const PATH_PARAMETER = /:(\w+)/g;

const json = (schema: JsonSchema) => ({ 'application/json': { schema } });

function access(policy: Policy) {
  if (policy === 'anyone') return { security: [] };
  if (policy === 'feedKey') return { security: [{ feedKey: [] }, { feedKeyAsPassword: [] }] };
  const description =
    policy === 'signedIn' ? undefined : `Roles: ${rolesAllowed(policy).join(', ')}.`;
  return { description, security: [{ accessToken: [] }] };
}

function parameters({ path, query }: RouteDescription) {
  const { properties = {}, required = [] } = query ? toJsonSchema(query) : {};
  return [
    ...[...path.matchAll(PATH_PARAMETER)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string' },
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  ];
}

function success({ answer, file }: RouteDescription) {
  if (file) return { 200: { description: 'The file', content: { [file]: {} } } };
  return answer
    ? { 200: { description: 'Done', content: json(referTo(answer)) } }
    : { 204: { description: 'Done' } };
}

const operation = (route: RouteDescription) => ({
  operationId: `${route.method}${route.path}`.replace(/\W+(\w)/g, (_, next) => next.toUpperCase()),
  summary: route.summary,
  ...access(route.access.policy),
  parameters: parameters(route),
  requestBody: route.body && { required: true, content: json(toJsonSchema(route.body)) },
  responses: { ...success(route), default: { $ref: '#/components/responses/Refusal' } },
});

/** The OpenAPI description of these routes, from the schemas that they validate and answer with. */
export function describeApi(routes: RouteDescription[]) {
  const paths: Record<string, object> = {};
  for (const route of routes.toSorted((a, b) => a.path.localeCompare(b.path, 'en'))) {
    const path = route.path.replace(PATH_PARAMETER, '{$1}');
    paths[path] = { ...paths[path], [route.method]: operation(route) };
  }

  return {
    openapi: '3.1.0',
    info: { title: 'Pennyfrost', version, description: 'Written by `npm run openapi`.' },
    paths,
    components: {
      schemas: namedSchemas(),
      responses: {
        Refusal: { description: 'Why it was refused', content: json(referTo(errorSchema)) },
      },
      securitySchemes: {
        accessToken: { type: 'http', scheme: 'bearer', description: 'From POST /auth/verify' },
        feedKey: { type: 'http', scheme: 'bearer', description: "A site's write-only key" },
        feedKeyAsPassword: { type: 'http', scheme: 'basic', description: 'With any user name' },
      },
    },
  };
}
