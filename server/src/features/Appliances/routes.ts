import { applianceListSchema, applianceSchema } from '@pennyfrost/domain/api';
import { applianceForm, pauseForm } from '@pennyfrost/domain/schemas';

import { onAppliance, onSite } from '~server/common/guards';
import { route } from '~server/common/http';

import { createAppliance, deleteAppliance, updateAppliance } from './changeAppliances';
import { setPause } from './pauses';
import { listAppliances, readAppliance } from './readAppliances';

export const applianceRoutes = [
  route({
    method: 'get',
    path: '/sites/:id/appliances',
    summary: "List a site's appliances by name",
    access: onSite('view'),
    answer: applianceListSchema,
    handle: async ({ services, caller }) => ({
      appliances: await listAppliances(services, caller.siteId),
    }),
  }),
  route({
    method: 'post',
    path: '/sites/:id/appliances',
    summary: 'Add an appliance',
    access: onSite('configure'),
    body: applianceForm,
    answer: applianceSchema,
    handle: ({ services, caller, body }) => createAppliance(services, caller, body),
  }),
  route({
    method: 'get',
    path: '/appliances/:id',
    summary: 'Read an appliance',
    access: onAppliance('view'),
    answer: applianceSchema,
    handle: ({ services, caller }) => readAppliance(services, caller.applianceId),
  }),
  route({
    method: 'put',
    path: '/appliances/:id',
    summary: "Change an appliance's name, range or sensors",
    access: onAppliance('configure'),
    body: applianceForm,
    answer: applianceSchema,
    handle: ({ services, caller, body }) => updateAppliance(services, caller, body),
  }),
  route({
    method: 'delete',
    path: '/appliances/:id',
    summary: 'Delete an appliance, keeping its past costs',
    access: onAppliance('configure'),
    handle: ({ services, caller }) => deleteAppliance(services, caller.applianceId),
  }),
  route({
    method: 'put',
    path: '/appliances/:id/pause',
    summary: "Pause an appliance's checks",
    access: onAppliance('configure'),
    body: pauseForm,
    answer: applianceSchema,
    handle: ({ services, caller, body }) => setPause(services, caller, body),
  }),
  route({
    method: 'delete',
    path: '/appliances/:id/pause',
    summary: "Resume an appliance's checks",
    access: onAppliance('configure'),
    answer: applianceSchema,
    handle: ({ services, caller }) => setPause(services, caller, null),
  }),
];
