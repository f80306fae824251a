import { Op, type Transaction } from 'sequelize';

import { INVITATION_DAYS } from '@pennyfrost/domain/access';
import type { InvitationForm } from '@pennyfrost/domain/schemas';
import { DAY } from '@pennyfrost/domain/time';

import type { Member, Person } from '~server/common/guards';
import { fieldRefusal, notFound, Refusal } from '~server/common/http';
import type { Services } from '~server/common/services';

import { mailInvitation } from './mailInvitation';

const newExpiry = ({ clock }: Services) => new Date(clock.now() + INVITATION_DAYS * DAY);

const ALREADY = {
  active: 'They are already on the team.',
  invited: 'They are already invited. You can resend their invitation from Team.',
};

export async function invite(services: Services, sender: Member, { email, role }: InvitationForm) {
  const { Membership } = services.database.models;
  const now = new Date(services.clock.now());
  const where = { orgId: sender.orgId, email };

  await Membership.destroy({ where: { ...where, expiresAt: { [Op.lte]: now } } });
  const [invitation, isNew] = await Membership.findCreateFind({
    where,
    defaults: { ...where, role, status: 'invited', createdAt: now, expiresAt: newExpiry(services) },
  });
  if (!isNew) throw fieldRefusal('conflict', 'email', ALREADY[invitation.status]);

  try {
    await mailInvitation(services, sender, invitation);
  } catch (error) {
    // Undone by hand, since a transaction would hold a connection while the mail server dawdles.
    await Membership.destroy({ where: { id: invitation.id, status: 'invited' } });
    throw error;
  }
  return invitation;
}

export async function resendInvitation(services: Services, sender: Member, id: string) {
  const { Membership } = services.database.models;
  const invitation = await Membership.findByPk(id, { rejectOnEmpty: notFound() });
  if (invitation.status === 'active') throw new Refusal('conflict', ALREADY.active);

  await mailInvitation(services, sender, invitation);
  const expiresAt = newExpiry(services);
  await Membership.update({ expiresAt }, { where: { id, status: 'invited' } });
  return invitation.set({ expiresAt });
}

export async function takeUpInvitations(
  { database, clock }: Services,
  { userId, email }: Pick<Person, 'userId' | 'email'>,
  transaction?: Transaction,
): Promise<void> {
  await database.models.Membership.update(
    { userId, status: 'active', expiresAt: null },
    { where: { email, expiresAt: { [Op.gt]: new Date(clock.now()) } }, transaction },
  );
}
