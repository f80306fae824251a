import { setTimeout as sleep } from 'node:timers/promises';

import type { Logger } from 'pino';

import { createPoster } from './post';
import type { Settings } from './settings';
import { openSpool, type Spool } from './spool';
import { subscribe } from './subscribe';

/** Messages gather for this long between posts. */
const GATHER_MS = 1000;
const LONGEST_WAIT_MS = 15_000;

async function drain(spool: Spool, settings: Settings, signal: AbortSignal, log: Logger) {
  const post = createPoster(settings, signal, log);
  const rest = (ms: number) => sleep(ms, undefined, { signal }).catch(() => undefined);
  let failures = 0;
  while (!signal.aborted) {
    try {
      const batch = spool.oldest();
      if (batch) {
        await post(batch.messages);
        batch.done();
        if (failures > 0) log.info('The server is taking messages again');
        failures = 0;
      } else {
        await rest(GATHER_MS);
      }
    } catch (error) {
      // Only the words are logged, since the whole error holds the request and its key.
      if (!signal.aborted) log.warn(`Keeping messages on disk for now. ${String(error)}`);
      // Sites wait for differing times, so that they do not all return at once.
      await rest(Math.min(GATHER_MS * 2 ** failures++, LONGEST_WAIT_MS) * (1 - Math.random() / 2));
    }
  }
}

export function startForwarder(settings: Settings, log: Logger) {
  const spool = openSpool(settings.SPOOL_DIR, settings.SPOOL_MAX_MB * 1024 * 1024, log);
  const broker = subscribe(settings, spool.add, log);
  const flushing = setInterval(spool.flush, GATHER_MS);
  const stopping = new AbortController();
  const draining = drain(spool, settings, stopping.signal, log);

  return async function stop() {
    stopping.abort();
    clearInterval(flushing);
    await Promise.all([draining, broker.endAsync(!broker.connected)]);
    spool.close();
  };
}
