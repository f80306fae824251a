import type { z } from 'zod';

import type { FeedReceipt } from '@pennyfrost/domain/api';

import { explain, incomingReadingSchema, timeFault } from '~server/features/Readings';

import { NotUnderstood, type DatedFinding } from '../decoders';
import type { Draft } from './draft';

/** Far more than any device's channels and stored history come to. */
const MOST_FINDINGS = 500;

export interface Format<Message> {
  schema: z.ZodType<Message>;
  decode(message: Message): DatedFinding[] | Promise<DatedFinding[]>;
}

async function findingsIn<Message>(format: Format<Message>, message: unknown) {
  const { data, error } = format.schema.safeParse(message);
  if (error) throw new NotUnderstood(explain(error));
  const findings = await format.decode(data);
  if (findings.length <= MOST_FINDINGS) return findings;
  throw new NotUnderstood(`one message may hold at most ${MOST_FINDINGS} readings`);
}

function faultIn({ sensorId, ts }: Draft, now: number): string | undefined {
  const { error } = incomingReadingSchema.shape.sensorId.safeParse(sensorId);
  return error ? `the sensor's ID ${explain(error)}` : timeFault(ts, now);
}

/** Each message is read alone, so a bad one costs its neighbours nothing. */
export async function decodeMessages<Message>(
  format: Format<Message>,
  messages: unknown[],
  now: number,
) {
  const drafts: Draft[] = [];
  const reasons = new Map<number, string>();
  for (const [index, message] of messages.entries()) {
    try {
      for (const finding of await findingsIn(format, message)) {
        const device = finding.device.trim();
        const sensorId = device && finding.channel ? `${device}:${finding.channel}`.trim() : device;
        const draft = { ...finding, device, sensorId, index };
        const fault = faultIn(draft, now);
        if (fault) reasons.set(index, fault);
        else drafts.push(draft);
      }
    } catch (error) {
      if (!(error instanceof NotUnderstood)) throw error;
      reasons.set(index, error.message);
    }
  }
  const rejected: FeedReceipt['rejected'] = [...reasons].map(([index, reason]) => ({
    index,
    reason,
  }));
  return { drafts, rejected };
}
