import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter } from 'node:path';

import { listen } from '~server/common/http';

const stopFunctions = new Set();

afterEach(() => Promise.all([...stopFunctions].map((stopProcess) => stopProcess('SIGKILL'))));

/** Resolves when the output matches `readyPattern`, with a function that signals the process and returns its exit code. */
async function spawnProcess(command, args, settings, readyPattern) {
  // Debian installs Mosquitto in /usr/sbin, which is only on root's PATH.
  const env = { PATH: [process.env.PATH, '/usr/sbin'].join(delimiter), ...settings };
  const child = spawn(command, args, { env });
  const exited = once(child, 'exit');
  async function stopProcess(signal) {
    stopFunctions.delete(stopProcess);
    child.kill(signal);
    return (await exited)[0];
  }
  stopFunctions.add(stopProcess);

  let output = '';
  await new Promise((resolve, reject) => {
    function appendOutput(chunk) {
      output += chunk;
      if (readyPattern.test(output)) resolve();
    }
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    exited.then(
      () => reject(new Error(`${command} exited before printing "${readyPattern}": ${output}`)),
      reject,
    );
  });
  return stopProcess;
}

export async function findFreePort() {
  const listener = await listen(() => undefined, '127.0.0.1', 0);
  await listener.close();
  return listener.port;
}

/** Without a configuration file, Mosquitto listens on loopback only. */
export const startMosquitto = (port) =>
  spawnProcess('mosquitto', ['-p', String(port)], {}, /version \S+ running/);

export const buildForwarder = () =>
  execFileSync('npm', ['run', 'build', '-w', 'forwarder'], { stdio: 'pipe' });

export const startBuiltForwarder = (settings) =>
  spawnProcess(process.execPath, ['forwarder/dist/main.js'], settings, /Listening to the broker/);
