import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '@pennyfrost/domain/time';

import { feedTo } from '../client';
import type { SiteKitchen } from '../seed';
import { DIRECT_API_URL } from './addresses';

const REPORT_EVERY = 30 * SECOND;

/** Posts a kitchen's readings as they happen, until stopped. */
export async function keepPosting({ name, kitchen, feedKey }: SiteKitchen, stopped: AbortSignal) {
  const feed = feedTo(DIRECT_API_URL, feedKey);
  while (!stopped.aborted) {
    await feed(kitchen.readingsUntil(Date.now(), REPORT_EVERY)).catch((error: Error) =>
      console.error(`${name} could not post its readings: ${error.message}`),
    );
    await sleep(SECOND / 2);
  }
}
