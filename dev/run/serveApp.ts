import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

import { PlainError } from '../command';
import { API_URL, APP_PORT } from './addresses';

/** Without these, Expo calls its own servers, probes the network and opens windows. */
const SELF_CONTAINED = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Runs Expo's development server until stopped. */
export async function serveApp(stopped: AbortSignal): Promise<void> {
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--web', '--localhost', '--port', String(APP_PORT)],
    {
      cwd: resolve(__dirname, '..'),
      env: { ...process.env, ...SELF_CONTAINED, EXPO_PUBLIC_API_URL: API_URL },
      // With no terminal of its own, it leaves Ctrl-C and the screen to us.
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  expo.stdout.pipe(process.stdout);
  stopped.addEventListener('abort', () => expo.kill());
  process.on('exit', () => expo.kill());

  const [code] = await once(expo, 'exit');
  if (code && !stopped.aborted) throw new PlainError('Expo stopped, for the reason above.');
}
