import { existsSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { SettingsError } from '../settings';
import type { PushSender } from './pushSender';

type Exports = Partial<PushSender> & { default?: Partial<PushSender> };

const isSender = (offered?: Partial<PushSender>): offered is PushSender =>
  typeof offered?.send === 'function';

/** Loads the operator's sender from a file or an installed package. */
export async function loadPushSender(name: string): Promise<PushSender> {
  const loaded: Exports = await import(existsSync(name) ? pathToFileURL(name).href : name).catch(
    (error: unknown) => {
      throw new SettingsError(`PUSH_SENDER could not be loaded: ${String(error)}`);
    },
  );
  const sender = [loaded.default, loaded].find(isSender);
  if (!sender) throw new SettingsError('PUSH_SENDER must export send(token, title, body, data).');
  return sender;
}
