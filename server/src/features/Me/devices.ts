import type { Device, DeviceList } from '@pennyfrost/domain/api';
import { isoOf } from '~server/common/database';

import type { Person } from '~server/common/guards';
import type { Services } from '~server/common/services';

const MAX_DEVICES = 20;

/** A push token belongs to whoever signed in on its device last. */
export function registerDevice(
  { database, clock }: Services,
  { userId, sessionId }: Person,
  pushToken: string,
) {
  return database.transaction(async (transaction) => {
    await database.lock(`device ${pushToken}`, transaction);
    // Deleted rather than updated, so that pushes still waiting for its last holder go with it.
    await database.query(
      `DELETE FROM devices
       WHERE (push_token = $pushToken AND user_id <> $userId) OR push_token IN (
         SELECT push_token FROM devices WHERE user_id = $userId AND push_token <> $pushToken
         ORDER BY registered_at DESC OFFSET ${MAX_DEVICES - 1}
       )`,
      { pushToken, userId },
      transaction,
    );
    await database.query(
      `INSERT INTO devices (push_token, user_id, session_id, registered_at)
       VALUES ($pushToken, $userId, $sessionId, $now)
       ON CONFLICT (push_token) DO UPDATE SET session_id = $sessionId, registered_at = $now`,
      { pushToken, userId, sessionId, now: new Date(clock.now()) },
      transaction,
    );
  });
}

/** People think in devices, so each session is shown as one. */
export async function listDevices(
  { database }: Services,
  { userId, sessionId }: Person,
): Promise<DeviceList> {
  const devices = await database.query<Device>(
    `SELECT id, device_name AS name, ${isoOf('last_used_at')} AS "lastUsedAt", id = $sessionId AS current,
            EXISTS (SELECT FROM devices WHERE session_id = sessions.id) AS "receivesPush"
     FROM sessions WHERE user_id = $userId ORDER BY current DESC, last_used_at DESC`,
    { userId, sessionId },
  );
  return { devices };
}
