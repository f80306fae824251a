import type { FeedReceipt } from '@pennyfrost/domain/api';
import { isoTime } from '@pennyfrost/domain/time';

import type { Feed } from '~server/common/guards';
import type { Services } from '~server/common/services';
import { acceptReadings, registerSensors } from '~server/features/Readings';

import { completeReadings } from './completeReadings';
import { decodeMessages, type Format } from './decodeMessages';
import type { Draft, KeyedDraft } from './draft';
import { nameChannels } from './nameChannels';
import { noteFamilies } from './noteFamilies';
import { fillInUnchanged, joinSimultaneous } from './partialUpdates';
import { shareAsides } from './shareAsides';
import { splitCounters } from './splitCounters';

/** `foreign` are those whose sensor is linked at another site. */
async function identify(services: Services, feed: Feed, drafts: Draft[]) {
  const measured = await nameChannels(
    services,
    feed,
    drafts.filter(({ family }) => family),
  );
  // Registered first, so that an aside finds a sensor that came in the same post.
  await registerSensors(services, feed, measured);
  const asides = await shareAsides(
    services,
    feed,
    drafts.filter(({ family }) => !family),
  );

  const named = [...measured, ...asides].sort((a, b) => a.index - b.index);
  const keyOf = await registerSensors(services, feed, named);
  const own: KeyedDraft[] = [];
  const foreign: Draft[] = [];
  for (const draft of named) {
    const sensorKey = keyOf(draft);
    if (sensorKey === undefined) foreign.push(draft);
    else own.push({ ...draft, sensorKey });
  }
  return { own, foreign };
}

const asReading = ({ sensorId, kind, ts, values }: Draft) => ({
  sensorId,
  kind,
  ts: isoTime(ts),
  ...values,
});

/** Turns devices' own messages into readings, which then go the same way as posted ones. */
export async function acceptMessages<Message>(
  services: Services,
  feed: Feed,
  messages: unknown[],
  format: Format<Message>,
): Promise<FeedReceipt> {
  const decoded = await decodeMessages(format, messages, services.clock.now());
  const { own, foreign } = await identify(services, feed, decoded.drafts);
  await noteFamilies(services, own);

  const joined = await splitCounters(services, joinSimultaneous(own));
  const offered = [...(await fillInUnchanged(services, joined)), ...foreign];
  const stored = await acceptReadings(services, feed, offered.map(asReading));
  const completed = stored.duplicates > 0 ? await completeReadings(services, feed, joined) : 0;

  const refused = stored.rejected.map(({ index, reason }) => ({
    index: offered[index]?.index ?? 0,
    reason,
  }));
  return {
    accepted: stored.accepted + completed,
    duplicates: stored.duplicates - completed,
    rejected: [...decoded.rejected, ...refused].sort((a, b) => a.index - b.index),
  };
}
