/** A fault that its message explains in full, so no stack is printed. */
export class PlainError extends Error {}

const isPlain = (error: unknown): error is Error =>
  error instanceof PlainError ||
  (error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS'));

/** Runs a command. Ctrl-C aborts its signal instead of killing it, so that it can tidy up. */
export function runCommand(command: (stopped: AbortSignal) => Promise<void>): void {
  const stopping = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => stopping.abort());

  command(stopping.signal).catch((error: unknown) => {
    if (!stopping.signal.aborted) console.error(isPlain(error) ? error.message : error);
    process.exit(1);
  });
}
