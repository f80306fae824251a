import { INVITATION_DAYS, type Role } from '@pennyfrost/domain/access';

import type { Member } from '~server/common/guards';
import { notFound } from '~server/common/http';
import { mailNow } from '~server/common/mail';
import type { Services } from '~server/common/services';

export async function mailInvitation(
  services: Services,
  sender: Member,
  { email, role }: { email: string; role: Role },
): Promise<void> {
  await services.rateLimits.spend('invitationsPerSender', sender.email);
  await services.rateLimits.spend('invitationsPerAddress', email);
  const { name } = await services.database.models.Organisation.findByPk(sender.orgId, {
    rejectOnEmpty: notFound(),
  });
  await mailNow(services, email, {
    subject: `Join ${name} on Pennyfrost`,
    heading: `You are invited to ${name}`,
    paragraphs: [
      `${sender.email} has invited you as ${role === 'viewer' ? 'a' : 'an'} ${role}. Pennyfrost shows what the fridges cost to run, and tells you when one needs attention.`,
      `To join, sign in as ${email} within ${INVITATION_DAYS} days.`,
    ],
    link: { label: 'Open Pennyfrost', url: `${services.options.publicUrl}/app/` },
  });
}
