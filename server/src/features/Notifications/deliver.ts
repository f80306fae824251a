import { setTimeout as sleep } from 'node:timers/promises';

import { nextAttemptAt } from '@pennyfrost/domain/notifications';
import { SECOND } from '@pennyfrost/domain/time';

import { batched } from '~server/common/batched';
import { timeOf } from '~server/common/database';
import type { QueueJob } from '~server/common/jobs';
import { perServer, type Services } from '~server/common/services';

import type { Channel, Delivery } from './channels';
import { firstDueSql, IS_SNOOZED, WITH_SNOOZE } from './snoozeSql';

/** A server that dies in mid-send leaves its deliveries to fall due again after this long. */
const LEASE = 30 * SECOND;
const GIVE_UP_WAITING = 20 * SECOND;
/** A slower send carries on alone, so that it holds up nothing behind it. */
const WAIT_FOR_BATCH = 300;

const after = (span: number) => sleep(span, undefined, { ref: false });

/** First attempts go ahead of retries, so that dead addresses cannot crowd out a new alert. */
const claimSql = (filter: string) => `
  WITH claimed AS (
    UPDATE deliveries SET due_at = $leaseEnd WHERE id = ANY(ARRAY(
      SELECT deliveries.id FROM deliveries ${WITH_SNOOZE}
      WHERE due_at <= $now AND ${filter} AND NOT ${IS_SNOOZED} AND deliveries.id <> ALL($underWay::bigint[])
      ORDER BY due_at > queued_at, due_at, deliveries.id LIMIT $room FOR UPDATE OF deliveries SKIP LOCKED))
    RETURNING *
  )
  SELECT claimed.id, coalesce(claimed.push_token, email) AS address, site_id AS "siteId",
    appliance_id AS "applianceId", title, body, queued_at AS "queuedAt"
  FROM claimed JOIN memberships ON memberships.id = membership_id ORDER BY claimed.id`;

const recorder = perServer(({ database }) =>
  batched(async (outcomes: { id: string; retryAt: number | null }[]) => {
    await database.query(
      `WITH outcomes AS (SELECT * FROM json_to_recordset($outcomes) AS outcome (id bigint, "retryAt" float8)),
       done AS (
         DELETE FROM deliveries USING outcomes WHERE deliveries.id = outcomes.id AND "retryAt" IS NULL
       )
       UPDATE deliveries SET due_at = ${timeOf('round("retryAt")')} FROM outcomes
       WHERE deliveries.id = outcomes.id AND "retryAt" IS NOT NULL`,
      { outcomes: JSON.stringify(outcomes) },
    );
    return outcomes;
  }),
);

async function attempt(services: Services, channel: Channel, delivery: Delivery): Promise<void> {
  const { id, address, queuedAt } = delivery;
  const { log, clock } = services;
  let retryAt = null;
  try {
    const tooSlow = after(GIVE_UP_WAITING).then(() =>
      Promise.reject(new Error('No answer in time')),
    );
    await Promise.race([channel.send(services, delivery), tooSlow]);
  } catch (error) {
    retryAt = nextAttemptAt(queuedAt.getTime(), clock.now());
    const reason = String(error).replaceAll(address, '[address]');
    log.warn({ channel: channel.name, id, reason, willRetry: retryAt !== null }, 'Not delivered');
  }
  await recorder(services)({ id, retryAt }).catch((error: unknown) =>
    log.error({ err: error, id }, 'A delivery could not be recorded'),
  );
}

export function deliveryJob(channel: Channel): QueueJob {
  const sending = perServer(() => new Map<string, Promise<unknown>>());
  return {
    name: `deliver-${channel.name}`,
    dueAtSql: firstDueSql('deliveries', 'due_at', channel.filter),
    restMs: 300,
    async run(services, now) {
      const underWay = sending(services);
      const claimed = await services.database.query<Delivery>(claimSql(channel.filter), {
        now: new Date(now),
        leaseEnd: new Date(now + LEASE),
        underWay: [...underWay.keys()],
        room: channel.mostAtOnce - underWay.size,
      });
      if (claimed.length === 0) return false;

      const attempts = claimed.map((delivery) => {
        const made = attempt(services, channel, delivery).finally(() =>
          underWay.delete(delivery.id),
        );
        underWay.set(delivery.id, made);
        return made;
      });
      await Promise.race([Promise.all(attempts), after(WAIT_FOR_BATCH)]);
      return true;
    },
    finish: (services) => Promise.all(sending(services).values()),
  };
}
