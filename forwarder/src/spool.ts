import {
  closeSync,
  fdatasyncSync,
  mkdirSync,
  openSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import type { Logger } from 'pino';

/** Each file is one post, well inside what the server and a proxy before it will take. */
const MOST_MESSAGES = 1000;
const MOST_BYTES = 256 * 1024;

const FILE_NAME = /^(\d+)\.jsonl$/;

export interface Message {
  topic: string;
  payload: string;
  retained: boolean;
  receivedAt: string;
}

/** A queue on disk. Writes are synchronous, so a message is in it before the broker hears so. */
export function openSpool(folder: string, maxBytes: number, log: Logger) {
  mkdirSync(folder, { recursive: true });
  const pathOf = (number: number) => join(folder, `${number}.jsonl`);
  const files = readdirSync(folder)
    .flatMap((name) => FILE_NAME.exec(name)?.[1] ?? [])
    .map((digits) => ({ number: Number(digits), bytes: statSync(pathOf(Number(digits))).size }))
    .sort((a, b) => a.number - b.number);
  let lastNumber = files.at(-1)?.number ?? 0;
  let writing: { file: (typeof files)[number]; handle: number; count: number } | undefined;

  function begin() {
    const file = { number: ++lastNumber, bytes: 0 };
    const handle = openSync(pathOf(file.number), 'a');
    files.push(file);
    return { file, handle, count: 0 };
  }

  const flush = () => writing && fdatasyncSync(writing.handle);

  function finish() {
    flush();
    if (writing) closeSync(writing.handle);
    writing = undefined;
  }

  function remove(file: (typeof files)[number]) {
    rmSync(pathOf(file.number), { force: true });
    if (files[0] === file) files.shift();
  }

  function makeRoom() {
    while (files[0] && files.reduce((sum, { bytes }) => sum + bytes, 0) > maxBytes) {
      log.warn('The spool is full, so its oldest messages were dropped');
      remove(files[0]);
    }
  }

  function parse(line: string): Message[] {
    try {
      return line ? [JSON.parse(line) as Message] : [];
    } catch {
      log.warn('Skipped a message that was only partly written');
      return [];
    }
  }

  return {
    add(message: Message) {
      // The line break comes first, so that a line cut short cannot spoil the next.
      const line = `\n${JSON.stringify(message)}`;
      writing ??= begin();
      writeFileSync(writing.handle, line);
      writing.file.bytes += Buffer.byteLength(line);
      if (++writing.count < MOST_MESSAGES && writing.file.bytes < MOST_BYTES) return;
      finish();
      makeRoom();
    },
    /** The messages stay on disk until `done` is called. */
    oldest() {
      const [file] = files;
      if (!file) return undefined;
      if (file === writing?.file) finish();
      const text = readFileSync(pathOf(file.number), { encoding: 'utf8', flag: 'a+' });
      return { messages: text.split('\n').flatMap(parse), done: () => remove(file) };
    },
    /** Makes what has been added safe from a power cut, as well as from a crash. */
    flush,
    close: finish,
  };
}

export type Spool = ReturnType<typeof openSpool>;
