import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE } from '@pennyfrost/domain/time';

const POLL_INTERVAL_MS = 50;

/** Calls `operation` until it stops throwing. After `timeoutMs`, rethrows its last error. */
export async function retryUntilSuccess<Result>(
  operation: () => Result | Promise<Result>,
  timeoutMs = MINUTE,
): Promise<Result> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await operation();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
