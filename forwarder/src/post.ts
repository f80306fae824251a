import axios from 'axios';
import type { Logger } from 'pino';

import type { ErrorAnswer, FeedReceipt } from '@pennyfrost/domain/api';

import type { Settings } from './settings';
import type { Message } from './spool';

const TOO_LARGE = 413;

/** Resolves only once the server has the messages, or can never take them. */
export function createPoster({ SERVER_URL, FEED_KEY }: Settings, signal: AbortSignal, log: Logger) {
  const server = axios.create({
    baseURL: SERVER_URL,
    headers: { Authorization: `Bearer ${FEED_KEY}` },
    timeout: 30_000,
    maxRedirects: 0,
    validateStatus: null,
    signal,
  });

  return async function post(messages: Message[]): Promise<void> {
    const { status, data } = await server.post<Partial<FeedReceipt & ErrorAnswer> | null>(
      '/feeds/mqtt',
      messages,
    );

    // A Wi-Fi sign-in page answers 200 as well, so only a receipt counts.
    if (status === 200 && Array.isArray(data?.rejected)) {
      const [first] = data.rejected;
      if (first)
        log.warn(
          { topic: messages[first.index]?.topic, count: data.rejected.length },
          first.reason,
        );
    } else if (status !== TOO_LARGE) {
      throw new Error(
        data?.message ?? `SERVER_URL answered ${status}, and not as Pennyfrost does.`,
      );
    } else if (messages.length > 1) {
      await post(messages.slice(0, messages.length / 2));
      await post(messages.slice(messages.length / 2));
    } else {
      log.warn({ topic: messages[0]?.topic }, 'Dropped a message that is too large to send');
    }
  };
}
