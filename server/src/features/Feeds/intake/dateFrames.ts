import { createHash } from 'node:crypto';

import { foldSensorId } from '@pennyfrost/domain/readings';

import type { Feed } from '~server/common/guards';
import type { Services } from '~server/common/services';
import { timeFault } from '~server/features/Readings';

import type { DatedFinding, Frame, NetworkEvent } from '../decoders';

const FRAMES_KEPT = 32;

interface SeenFrame {
  count: number;
  digest: string;
  ts: number;
}

/** The same count with the same contents is a repeat. With other contents, the count has restarted. */
function place(seen: SeenFrame[], frame: SeenFrame, session: Frame['session']) {
  // A sender that leaves out its counts makes every frame look like frame 0.
  const isCounted = frame.count > 0 || (session && seen.some(({ count }) => count > 0));
  const original = isCounted && seen.find(({ digest }) => digest === frame.digest);
  if (original) return { ts: original.ts, frames: seen };

  const sameRun = seen.filter(({ count, ts }) => count < frame.count || ts > frame.ts);
  return { ts: frame.ts, frames: [...sameRun, frame].slice(-FRAMES_KEPT) };
}

function firstHeardAt(
  { database }: Services,
  { siteId }: Feed,
  { device, findings }: NetworkEvent,
  frame: Frame,
  time: number,
) {
  const digest = createHash('sha256')
    .update(JSON.stringify([frame, findings]))
    .digest('base64')
    .slice(0, 16);
  const row = { siteId, device: foldSensorId(device) };
  return database.transaction(async (transaction) => {
    // Writing the row back unchanged locks it, whether or not it was there.
    const [known] = await database.query<{ frames: SeenFrame[] }>(
      `INSERT INTO recent_frames AS known VALUES ($siteId, $device, '[]')
       ON CONFLICT (site_id, device) DO UPDATE SET frames = known.frames RETURNING frames`,
      row,
      transaction,
    );
    const { ts, frames } = place(
      known?.frames ?? [],
      { count: frame.count, digest, ts: time },
      frame.session,
    );
    await database.query(
      'UPDATE recent_frames SET frames = $frames WHERE site_id = $siteId AND device = $device',
      { ...row, frames: JSON.stringify(frames) },
      transaction,
    );
    return ts;
  });
}

/** A repeated frame takes the time of its first copy, which makes it an ordinary duplicate. */
export async function dateFrames(
  services: Services,
  feed: Feed,
  event: NetworkEvent,
): Promise<DatedFinding[]> {
  const now = services.clock.now();
  const time = event.time ?? now;
  const heardAt =
    event.frame && !timeFault(time, now)
      ? await firstHeardAt(services, feed, event, event.frame, time)
      : time;
  return event.findings.map((finding) => ({ ...finding, ts: finding.statedAt ?? heardAt }));
}
