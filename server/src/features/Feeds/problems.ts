import type { FeedProblem } from '@pennyfrost/domain/api';
import { DAY } from '@pennyfrost/domain/time';

import { batched } from '~server/common/batched';
import { isoOf } from '~server/common/database';
import { perServer, type Services } from '~server/common/services';

const KEPT_PER_SITE = 50;
const SHOWN_FOR = 7 * DAY;
const LONGEST_TEXT = 250;

type Problem = Pick<FeedProblem, 'sender' | 'reason'>;

interface Post {
  siteId: string;
  source: FeedProblem['source'];
  problems: Problem[];
}

const printable = (text: string) => text.slice(0, LONGEST_TEXT).replace(/[\p{Cc}\p{Cs}]/gu, '�');

const rowsOf = ({ siteId, source, problems }: Post) =>
  problems.map(({ sender, reason }) => [siteId, source, printable(sender), printable(reason)]);

async function save({ database, clock }: Services, posts: Post[]): Promise<void> {
  await database.transaction(async (transaction) => {
    await database.lock('feed problems', transaction);
    await database.query(
      `INSERT INTO feed_problems AS known (site_id, source, sender, reason, count, last_at)
       SELECT site_id, source, sender, reason, count, $now FROM (
         SELECT site_id, source, sender, reason, count(*),
                row_number() OVER (PARTITION BY site_id) AS place
         FROM json_array_elements($rows) row,
           LATERAL (SELECT (row->>0)::uuid, row->>1, row->>2, row->>3)
             AS problem (site_id, source, sender, reason)
         GROUP BY 1, 2, 3, 4
       ) counted WHERE place <= $kept
       ON CONFLICT (site_id, source, sender, reason) DO UPDATE
       SET count = least(known.count + excluded.count, 1e9), last_at = excluded.last_at`,
      {
        rows: JSON.stringify(posts.flatMap(rowsOf)),
        now: new Date(clock.now()),
        kept: KEPT_PER_SITE,
      },
      transaction,
    );
    await database.query(
      `DELETE FROM feed_problems WHERE ctid = ANY(ARRAY(
         SELECT oldest.ctid FROM unnest($siteIds::uuid[]) site,
           LATERAL (SELECT ctid FROM feed_problems WHERE site_id = site
                    ORDER BY last_at DESC OFFSET $kept) oldest))`,
      { siteIds: [...new Set(posts.map(({ siteId }) => siteId))], kept: KEPT_PER_SITE },
      transaction,
    );
  });
}

/** Shares statements, so that a feed gone wrong costs one connection however fast it posts. */
const recorder = perServer((services) =>
  batched(
    async (posts: Post[]) => {
      await save(services, posts);
      return posts;
    },
    { size: 20 },
  ),
);

/** A post with no problems costs nothing here, and a failure never undoes its stored readings. */
export async function recordProblems(services: Services, post: Post): Promise<void> {
  if (post.problems.length === 0) return;
  await recorder(services)(post).catch((error: unknown) =>
    services.log.warn({ err: error }, 'Feed problems were not recorded'),
  );
}

export function listProblems(
  { database, clock }: Services,
  siteId: string,
): Promise<FeedProblem[]> {
  return database.query<FeedProblem>(
    `SELECT source, sender, reason, count, ${isoOf('last_at')} AS "lastAt" FROM feed_problems
     WHERE site_id = $siteId AND last_at > $since ORDER BY last_at DESC, sender`,
    { siteId, since: new Date(clock.now() - SHOWN_FOR) },
  );
}
