import type { Transaction } from 'sequelize';

import type { Appliance } from '@pennyfrost/domain/api';
import { LONGEST_PAUSE_DAYS, type PauseForm } from '@pennyfrost/domain/schemas';
import { DAY } from '@pennyfrost/domain/time';

import { fieldRefusal } from '~server/common/http';
import type { Services } from '~server/common/services';
import { recheckAppliance } from '~server/features/Health';

import { lockAppliance } from './lockAppliance';
import { readAppliance } from './readAppliances';

/** Cuts short the pause in force, if any. The record keeps the part that has passed. */
export async function endPause(
  { database, clock }: Services,
  applianceId: string,
  transaction: Transaction,
): Promise<void> {
  await database.query(
    `UPDATE appliance_pauses SET ends_at = greatest($now, starts_at)
     WHERE appliance_id = $applianceId AND ends_at > $now`,
    { applianceId, now: new Date(clock.now()) },
    transaction,
  );
}

function checkEnd(endsAt: number, now: number): void {
  if (endsAt <= now) throw fieldRefusal('invalid', 'endsAt', 'The pause must end in the future.');
  if (endsAt > now + LONGEST_PAUSE_DAYS * DAY) {
    throw fieldRefusal('invalid', 'endsAt', 'A pause can last for up to a year.');
  }
}

/** Replaces the pause in force with this one, or with none. */
export function setPause(
  services: Services,
  { applianceId, userId }: { applianceId: string; userId: string },
  pause: PauseForm | null,
): Promise<Appliance> {
  const { database, clock } = services;
  return database.transaction(async (transaction) => {
    await lockAppliance(services, applianceId, transaction);
    await endPause(services, applianceId, transaction);
    if (pause) {
      const [now, endsAt] = [new Date(clock.now()), new Date(pause.endsAt)];
      checkEnd(endsAt.getTime(), now.getTime());
      await database.query(
        `INSERT INTO appliance_pauses (appliance_id, reason, starts_at, ends_at, paused_by)
         VALUES ($applianceId, $reason, $now, $endsAt, $userId)`,
        { applianceId, reason: pause.reason, now, endsAt, userId },
        transaction,
      );
    }
    await recheckAppliance(services, applianceId, transaction);
    return readAppliance(services, applianceId, transaction);
  });
}
