import { pino } from 'pino';

import { readSettings } from './settings';
import { startForwarder } from './startForwarder';

try {
  const stop = startForwarder(readSettings(process.env), pino({ base: null }));
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stop());
} catch (error) {
  console.error(`The forwarder cannot start:\n${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}
