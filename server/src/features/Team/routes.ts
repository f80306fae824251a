import { membershipSchema, teamSchema } from '@pennyfrost/domain/api';
import { invitationForm, roleForm } from '@pennyfrost/domain/schemas';

import { onMember, onOrg } from '~server/common/guards';
import { route } from '~server/common/http';

import { changeRole, removeMember } from './changeTeam';
import { invite, resendInvitation } from './invitations';
import { listTeam } from './listTeam';
import { presentMembership } from './presentMembership';

export const teamRoutes = [
  route({
    method: 'get',
    path: '/orgs/:id/members',
    summary: 'List members and invitations, and who a push would reach',
    access: onOrg('view'),
    answer: teamSchema,
    handle: ({ services, caller }) => listTeam(services, caller.orgId),
  }),
  route({
    method: 'post',
    path: '/orgs/:id/members',
    summary: 'Invite someone by e-mail',
    access: onOrg('invite'),
    body: invitationForm,
    answer: membershipSchema,
    handle: ({ services, caller, body }) => invite(services, caller, body).then(presentMembership),
  }),
  route({
    method: 'post',
    path: '/members/:id/resend',
    summary: 'Send an invitation again, and renew it',
    access: onMember('invite'),
    answer: membershipSchema,
    handle: ({ services, caller }) =>
      resendInvitation(services, caller, caller.memberId).then(presentMembership),
  }),
  route({
    method: 'patch',
    path: '/members/:id',
    summary: 'Change a role; "owner" hands over ownership',
    access: onMember('manageTeam'),
    body: roleForm,
    answer: membershipSchema,
    handle: ({ services, caller, body }) =>
      changeRole(services, caller, body.role).then(presentMembership),
  }),
  route({
    method: 'delete',
    path: '/members/:id',
    summary: 'Leave, revoke an invitation (admins too), or remove a member (the owner only)',
    access: onMember('view'),
    handle: ({ services, caller }) => removeMember(services, caller),
  }),
];
