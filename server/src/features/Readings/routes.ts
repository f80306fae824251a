import { z } from 'zod';

import { feedReceiptSchema } from '@pennyfrost/domain/api';

import { feedKey, MAX_FEED_BYTES } from '~server/common/guards';
import { Refusal, route } from '~server/common/http';

import { acceptReadings, MAX_BATCH } from './acceptReadings';
import { incomingReadingSchema } from './incomingReading';

const { $schema: _dialect, ...reading } = z.toJSONSchema(incomingReadingSchema, { io: 'input' });

/** Readings are validated one at a time later on; the metadata shows their shape in the docs. */
const oneOrMany = z
  .unknown()
  .meta({ oneOf: [reading, { type: 'array', items: reading, maxItems: MAX_BATCH }] })
  .transform((body): unknown[] => (Array.isArray(body) ? body : [body]));

export const readingRoutes = [
  route({
    method: 'post',
    path: '/readings',
    summary: 'Store one reading or a batch',
    access: feedKey,
    body: oneOrMany,
    maxBodyBytes: MAX_FEED_BYTES,
    answer: feedReceiptSchema,
    async handle({ services, caller, body }) {
      if (body.length > MAX_BATCH) {
        throw new Refusal('too_large', `Send at most ${MAX_BATCH} readings at a time.`);
      }
      const receipt = await acceptReadings(services, caller, body);
      const [first] = receipt.rejected;
      if (first && receipt.rejected.length === body.length) {
        throw new Refusal('invalid', `No reading was stored: ${first.reason}.`, { extra: receipt });
      }
      return receipt;
    },
  }),
];
