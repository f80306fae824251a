import type { Transaction } from 'sequelize';

import { can, type Role } from '@pennyfrost/domain/access';

import type { MembershipRow } from '~server/common/database';
import type { Member } from '~server/common/guards';
import { forbidden, notFound, Refusal } from '~server/common/http';
import type { Services } from '~server/common/services';

type Caller = Member & { memberId: string };

const ownerStays = () =>
  new Refusal(
    'conflict',
    'An organisation needs its owner. Hand over ownership first, or close it.',
  );

/** Changes take turns and read both members afresh, so that no race can leave a team ownerless. */
function inTurn<Result>(
  { database }: Services,
  caller: Caller,
  change: (
    actor: MembershipRow,
    member: MembershipRow,
    transaction: Transaction,
  ) => Promise<Result>,
) {
  return database.transaction(async (transaction) => {
    await database.lock(`team ${caller.orgId}`, transaction);
    const find = (id: string) =>
      database.models.Membership.findByPk(id, {
        transaction,
        lock: true,
        rejectOnEmpty: notFound(),
      });
    return change(await find(caller.membershipId), await find(caller.memberId), transaction);
  });
}

/** Making someone the owner hands over: whoever did it becomes an admin. */
export const changeRole = (services: Services, caller: Caller, role: Role) =>
  inTurn(services, caller, async (actor, member, transaction) => {
    if (!can(actor.role, 'manageTeam')) throw forbidden();
    if (member.role === role) return member;
    if (member.role === 'owner') throw ownerStays();
    if (role === 'owner') {
      if (member.status === 'invited') {
        throw new Refusal('conflict', 'They must sign in before they can become the owner.');
      }
      await actor.update({ role: 'admin' }, { transaction });
    }
    return member.update({ role }, { transaction });
  });

export const removeMember = (services: Services, caller: Caller) =>
  inTurn(services, caller, async (actor, member, transaction) => {
    const needed = member.status === 'invited' ? 'invite' : 'manageTeam';
    if (member.id !== actor.id && !can(actor.role, needed)) throw forbidden();
    if (member.role === 'owner') throw ownerStays();
    await member.destroy({ transaction });
  });
