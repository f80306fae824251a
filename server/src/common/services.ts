import type { Logger } from 'pino';

import type { Database } from './database';
import type { Mailer } from './mail';
import type { PushSender } from './push';
import type { RateLimits } from './rateLimit';
import type { ServerOptions } from './settings';

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

/** All that the server needs from outside. An entry point chooses each one and hands them in. */
export interface Services {
  database: Database;
  clock: Clock;
  mailer: Mailer;
  /** Null where the operator has set up no sender. */
  push: PushSender | null;
  rateLimits: RateLimits;
  log: Logger;
  options: ServerOptions;
}

/** Gives each server its own copy of some long-lived state, such as a queue or a cache. */
export function perServer<State>(create: (services: Services) => State) {
  const states = new WeakMap<Services, State>();
  return (services: Services): State => {
    const state = states.get(services) ?? create(services);
    states.set(services, state);
    return state;
  };
}
