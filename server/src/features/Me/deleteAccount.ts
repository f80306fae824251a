import type { Person } from '~server/common/guards';
import { Refusal } from '~server/common/http';
import type { Services } from '~server/common/services';

/** Sessions, devices and passkeys go by cascade. Notes on alerts stay with the business, unsigned. */
export function deleteAccount({ database }: Services, { userId, email }: Person): Promise<void> {
  const { Membership, Organisation, User } = database.models;
  return database.transaction(async (transaction) => {
    // Locked, so that nobody hands them an organisation in the meantime.
    const memberships = await Membership.findAll({ where: { email }, lock: true, transaction });
    const owned = memberships.find(({ role }) => role === 'owner');
    if (owned) {
      const { name } = await Organisation.findByPk(owned.orgId, {
        transaction,
        rejectOnEmpty: true,
      });
      throw new Refusal('conflict', `You own ${name}. Hand it over or close it first.`);
    }

    await Membership.destroy({ where: { email }, transaction });
    await database.query('DELETE FROM sign_in_codes WHERE email = $email', { email }, transaction);
    await User.destroy({ where: { id: userId }, transaction });
  });
}
