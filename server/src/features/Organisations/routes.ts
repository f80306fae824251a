import { newOrganisationSchema } from '@pennyfrost/domain/api';
import { organisationForm } from '@pennyfrost/domain/schemas';

import { onOrg, signedIn } from '~server/common/guards';
import { route } from '~server/common/http';

import { createOrganisation } from './createOrganisation';

export const organisationRoutes = [
  route({
    method: 'post',
    path: '/orgs',
    summary: 'Create an organisation and its first site, and become its owner',
    access: signedIn,
    body: organisationForm,
    answer: newOrganisationSchema,
    async handle({ services, caller, body }) {
      await services.rateLimits.spend('organisationsPerUser', caller.email);
      return createOrganisation(services, caller, body);
    },
  }),
  route({
    method: 'delete',
    path: '/orgs/:id',
    summary: 'Close an organisation, deleting all of its records',
    access: onOrg('closeOrganisation'),
    async handle({ services, caller }) {
      await services.database.models.Organisation.destroy({ where: { id: caller.orgId } });
    },
  }),
];
