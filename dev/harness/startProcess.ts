import { execFileSync, fork } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';

export interface LogEntry {
  level?: number;
  msg?: string;
  port?: number;
  job?: string;
  ms?: number;
  err?: { message: string };
}

export interface ProcessOptions {
  env?: Record<string, string>;
  execArgv?: string[];
}

/** Peak resident set size on Linux. Other systems report only the current size. */
function getPeakKilobytes(pid?: number): number {
  const status = `/proc/${pid}/status`;
  return existsSync(status)
    ? Number(/VmHWM:\s*(\d+)/.exec(readFileSync(status, 'utf8'))?.[1])
    : Number(execFileSync('ps', ['-o', 'rss=', '-p', String(pid)]));
}

/** Forks `entryPath`, and resolves when the child logs "Listening". */
export async function startProcess(entryPath: string, { env, execArgv = [] }: ProcessOptions = {}) {
  const child = fork(entryPath, {
    env: { ...process.env, NODE_ENV: 'production', ...env },
    execArgv: entryPath.endsWith('.ts') ? ['--require', 'tsx/cjs', ...execArgv] : execArgv,
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const killChild = () => child.kill('SIGKILL');
  process.on('exit', killChild);
  const exited = once(child, 'exit').finally(() => process.off('exit', killChild));

  /** Every log entry except the request log. */
  const log: LogEntry[] = [];
  const messages = new EventEmitter();
  if (child.stdout) {
    createInterface(child.stdout).on('line', (line) => {
      if (!/"(msg|job)":.*}$/.test(line)) return;
      const entry: LogEntry = JSON.parse(line);
      log.push(entry);
      if (entry.msg === 'Listening') messages.emit('port', entry.port);
    });
  }

  const [port] = await Promise.race([once(messages, 'port'), exited.then(() => [])]);
  if (!port) throw new Error(`${entryPath} exited with code ${child.exitCode} before listening`);

  return {
    url: `http://127.0.0.1:${port}`,
    child,
    log,
    getPeakMegabytes: () => getPeakKilobytes(child.pid) / 1024,
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startProcess>>;
