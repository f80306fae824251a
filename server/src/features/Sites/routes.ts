import { siteSchema } from '@pennyfrost/domain/api';
import { siteForm } from '@pennyfrost/domain/schemas';

import { onOrg, onSite } from '~server/common/guards';
import { route } from '~server/common/http';

import { createSite, updateSite } from './sites';

export const siteRoutes = [
  route({
    method: 'post',
    path: '/orgs/:id/sites',
    summary: 'Add a site',
    access: onOrg('configure'),
    body: siteForm,
    answer: siteSchema,
    handle: ({ services, caller, body }) => createSite(services, caller.orgId, body),
  }),
  route({
    method: 'put',
    path: '/sites/:id',
    summary: "Change a site's name or timezone",
    access: onSite('configure'),
    body: siteForm,
    answer: siteSchema,
    handle: ({ services, caller, body }) => updateSite(services, caller.siteId, body),
  }),
];
