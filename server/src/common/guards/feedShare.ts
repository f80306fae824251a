import { finished } from 'node:stream';

import type { Request, Response } from 'express';

import { Refusal } from '../http';
import { perServer, type Services } from '../services';

const MEGABYTE = 1024 * 1024;

export const MAX_FEED_BYTES = 4 * MEGABYTE;

/** What a request costs to hold, however small its body. */
const LEAST_BYTES = 16 * 1024;
/** A chunked or compressed body does not say how large it will be; a full batch is about this. */
const UNKNOWN_BYTES = MEGABYTE / 2;
const SITE_BYTES = 8 * MEGABYTE;
const SERVER_BYTES = 24 * MEGABYTE;

const inFlight = perServer(() => ({ total: 0, bySite: new Map<string, number>() }));

function weigh({ headers }: Request): number {
  const stated = Number(headers['content-length'] ?? UNKNOWN_BYTES);
  const least = headers['content-encoding'] ? UNKNOWN_BYTES : LEAST_BYTES;
  return Math.min(Math.max(stated, least), MAX_FEED_BYTES);
}

/** Bounds the feed bodies held in memory, and keeps most of that room from any one site. */
export function admitFeedRequest(
  services: Services,
  siteId: string,
  request: Request,
  response: Response,
): void {
  const held = inFlight(services);
  const bytes = weigh(request);
  const retry = { retryAfterSeconds: 1 };
  if ((held.bySite.get(siteId) ?? 0) + bytes > SITE_BYTES) {
    throw new Refusal(
      'rate_limited',
      'This site is sending too much at once. Send it again.',
      retry,
    );
  }
  if (held.total + bytes > SERVER_BYTES) {
    throw new Refusal('unavailable', 'The server is busy. Send it again.', retry);
  }

  const hold = (change: number) => {
    const siteBytes = (held.bySite.get(siteId) ?? 0) + change;
    held.total += change;
    if (siteBytes > 0) held.bySite.set(siteId, siteBytes);
    else held.bySite.delete(siteId);
  };
  hold(bytes);
  // Unlike a 'close' listener, this also fires if the client disconnected during the key lookup.
  finished(response, () => hold(-bytes));
}
