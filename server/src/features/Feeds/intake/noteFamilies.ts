import { LRUCache } from 'lru-cache';

import { usualIntervalSeconds } from '@pennyfrost/domain/sensors';

import { perServer, type Services } from '~server/common/services';

import type { KeyedDraft } from './draft';

/** A family is set once, so no other server can make this stale. */
const notedKeys = perServer(() => new LRUCache<number, true>({ max: 100_000 }));

/** Gives each newly heard sensor its family's interval, unless an admin has already set one. */
export async function noteFamilies(services: Services, drafts: KeyedDraft[]): Promise<void> {
  const noted = notedKeys(services);
  const families = new Map(
    drafts
      .filter(({ sensorKey, family }) => family && !noted.has(sensorKey))
      .map(({ sensorKey, family }) => [sensorKey, family]),
  );
  if (families.size === 0) return;

  await services.database.query(
    `WITH unset AS (
       SELECT key FROM sensors WHERE key = ANY($keys) AND family IS NULL
       ORDER BY key FOR NO KEY UPDATE
     )
     UPDATE sensors SET family = heard.family, interval_seconds = coalesce(interval_seconds, usual)
     FROM unnest($keys::int[], $families::text[], $intervals::int[]) AS heard (key, family, usual)
       JOIN unset USING (key)
     WHERE sensors.key = heard.key`,
    {
      keys: [...families.keys()],
      families: [...families.values()],
      intervals: [...families.values()].map(usualIntervalSeconds),
    },
  );
  for (const key of families.keys()) noted.set(key, true);
}
