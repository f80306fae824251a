import type { Request } from 'express';
import { z } from 'zod';

import { feedReceiptSchema, type FeedReceipt } from '@pennyfrost/domain/api';
import { feedPath, type FeedSource } from '@pennyfrost/domain/sensors';

import { feedKey, MAX_FEED_BYTES, type Feed } from '~server/common/guards';
import { Refusal, route, type Call, type Guard, type Route } from '~server/common/http';
import { MAX_BATCH } from '~server/features/Readings';

import { fieldsOf, listOf } from './decoders';
import { recordProblems } from './problems';

interface FeedDefinition<Query> {
  source: FeedSource;
  summary: string;
  query?: z.ZodType<Query>;
  /** The whole body, for the API's description. Its messages are validated one at a time. */
  shape: z.ZodType;
  messagesIn?(body: unknown): unknown[];
  /** The fields that lead to a message's sender. */
  senderAt: string[];
  /** Only for our own format: other senders switch off a webhook that keeps failing. */
  refusesWhenAllFail?: boolean;
  accept(call: Call<Feed, Query, unknown[]>): Promise<FeedReceipt>;
}

/** The feeds whose key was good and whose body is still to be read. */
const unread = new WeakMap<Request, Feed>();

const notedFeedKey: Guard<Feed> = {
  ...feedKey,
  async admit(services, request, response) {
    const feed = await feedKey.admit(services, request, response);
    unread.set(request, feed);
    return feed;
  },
};

function senderOf(message: unknown, path: string[]): string {
  const sender = path.reduce((value, field) => fieldsOf(value)[field], message);
  return typeof sender === 'string' ? sender : '';
}

/** A route that equipment posts to. Whatever it turns away is listed for the site's installer. */
export function feedRoute<Query = undefined>(feed: FeedDefinition<Query>): Route {
  const { source, summary, query, messagesIn = listOf } = feed;
  const { $schema: _dialect, ...shape } = z.toJSONSchema(feed.shape, { io: 'input' });

  const { serve, ...description } = route({
    method: 'post',
    path: feedPath(source),
    summary,
    access: notedFeedKey,
    query,
    body: z.unknown().meta(shape),
    maxBodyBytes: MAX_FEED_BYTES,
    answer: feedReceiptSchema,
    async handle(call) {
      const messages = messagesIn(call.body);
      if (messages.length > MAX_BATCH)
        throw new Refusal('too_large', `Send at most ${MAX_BATCH} at a time.`);
      unread.delete(call.request);

      const receipt = await feed.accept({ ...call, body: messages });
      const problems = receipt.rejected.map(({ index, reason }) => ({
        sender: senderOf(messages[index], feed.senderAt),
        reason,
      }));
      await recordProblems(call.services, { siteId: call.caller.siteId, source, problems });

      const [first] = problems;
      if (feed.refusesWhenAllFail && first && problems.length === messages.length) {
        throw new Refusal('invalid', `No reading was stored: ${first.reason}.`, { extra: receipt });
      }
      return receipt;
    },
  });

  return {
    ...description,
    serve: (services, request, response) =>
      serve(services, request, response).catch(async (error: unknown) => {
        const siteId = unread.get(request)?.siteId;
        if (siteId && error instanceof Refusal) {
          await recordProblems(services, {
            siteId,
            source,
            problems: [{ sender: '', reason: error.message }],
          });
        }
        throw error;
      }),
  };
}
