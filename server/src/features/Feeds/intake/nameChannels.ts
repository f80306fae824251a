import { foldSensorId, type SensorKind } from '@pennyfrost/domain/readings';

import type { Feed } from '~server/common/guards';
import type { Services } from '~server/common/services';

import type { Draft } from './draft';

interface MainChannel {
  device: string;
  kind: SensorKind;
  channel: string | null;
}

const label = ({ device, kind }: Omit<MainChannel, 'channel'>) => `${kind} ${foldSensorId(device)}`;

function proposals(drafts: Draft[]): MainChannel[] {
  const proposed = new Map<string, MainChannel>();
  for (const { device, kind, channel } of drafts) {
    if (channel === undefined) continue;
    const main = proposed.get(label({ device, kind })) ?? {
      device: foldSensorId(device),
      kind,
      channel,
    };
    proposed.set(label(main), main.channel === channel ? main : { ...main, channel: null });
  }
  return [...proposed.values()];
}

/**
 * A channel that is alone of its kind when first heard goes by the device's own ID. That choice is
 * kept, so a frame that lacks one probe can never pass another off as it.
 */
export async function nameChannels(
  { database }: Services,
  { siteId }: Feed,
  drafts: Draft[],
): Promise<Draft[]> {
  const proposed = proposals(drafts);
  if (proposed.length === 0) return drafts;

  const sent = 'json_to_recordset($proposed) AS sent (device text, kind sensor_kind, channel text)';
  const bind = { siteId, proposed: JSON.stringify(proposed) };
  await database.query(
    `INSERT INTO main_channels SELECT $siteId, sent.* FROM ${sent}
     ORDER BY device, kind ON CONFLICT DO NOTHING`,
    bind,
  );
  const chosen = await database.query<MainChannel>(
    `SELECT device, kind, main_channels.channel
     FROM ${sent} JOIN main_channels USING (device, kind) WHERE site_id = $siteId`,
    bind,
  );

  const mains = new Map(chosen.map((main) => [label(main), main.channel]));
  return drafts.map((draft) =>
    draft.channel === mains.get(label(draft)) ? { ...draft, sensorId: draft.device } : draft,
  );
}
