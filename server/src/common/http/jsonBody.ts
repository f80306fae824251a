import { promisify } from 'node:util';

import { json, type Request, type Response } from 'express';

import { Refusal } from './refusal';

const DEFAULT_MAX_BYTES = 64 * 1024;
const MAX_DEPTH = 32;

const [QUOTE, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_MAP, CLOSE_MAP] = Buffer.from('"\\[]{}');

/** Counts brackets before parsing, since building a million nested lists would stall the server. */
function refuseDeepNesting(_request: unknown, _response: unknown, bytes: Buffer): void {
  let depth = 0;
  let inText = false;
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at];
    if (byte === QUOTE) inText = !inText;
    else if (inText) at += byte === BACKSLASH ? 1 : 0;
    else if (byte === CLOSE_LIST || byte === CLOSE_MAP) depth--;
    else if ((byte === OPEN_LIST || byte === OPEN_MAP) && ++depth > MAX_DEPTH) {
      throw new Refusal('invalid', `The body is nested more than ${MAX_DEPTH} levels deep.`);
    }
  }
}

/** Reads a body as JSON whatever type it claims, since gateways often label it wrongly. */
export function jsonReader(maxBytes = DEFAULT_MAX_BYTES) {
  const parse = promisify(json({ limit: maxBytes, type: () => true, verify: refuseDeepNesting }));
  return async (request: Request, response: Response): Promise<unknown> => {
    try {
      await parse(request, response);
      return request.body ?? {};
    } catch (error) {
      if (error instanceof Refusal) throw error;
      throw (error as { type?: string }).type === 'entity.too.large'
        ? new Refusal('too_large', `The body is larger than ${maxBytes / 1024} KB.`)
        : new Refusal('invalid', 'The body is not a JSON object or list in UTF-8.');
    }
  };
}
