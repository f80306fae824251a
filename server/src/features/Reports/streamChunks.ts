import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';

/** File content that is generated lazily. */
export type Chunks = Iterable<string> | AsyncIterable<string | Buffer>;

async function* yieldBetweenChunks(chunks: Chunks) {
  for await (const chunk of chunks) {
    yield chunk;
    await setImmediate();
  }
}

/** Yields to the event loop between chunks, and stops if the client disconnects. */
export const streamChunks = (response: Writable, chunks: Chunks): Promise<void> =>
  pipeline(yieldBetweenChunks(chunks), response).catch((error: NodeJS.ErrnoException) => {
    if (!error.code?.startsWith('ERR_STREAM_')) throw error;
  });
