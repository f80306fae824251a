import type { Request } from 'express';

type Clues = [name: string, clue: RegExp][];

/** Most particular first, since browsers borrow each other's names. */
const SYSTEMS: Clues = [
  ['iPhone', /iPhone/],
  ['iPad', /iPad/],
  ['iPhone or iPad', /CFNetwork/],
  ['Android', /Android|okhttp/],
  ['Chromebook', /CrOS/],
  ['Mac', /Macintosh/],
  ['Windows', /Windows/],
  ['Linux', /Linux/],
];

const BROWSERS: Clues = [
  ['Edge', /Edg(A|iOS)?\//],
  ['Firefox', /Firefox|FxiOS/],
  ['Chrome', /Chrome|CriOS/],
  ['Safari', /Safari/],
];

/** Enough for someone to tell their own devices apart, such as "Chrome on Windows". */
export function deviceName({ headers }: Pick<Request, 'headers'>): string {
  const agent = headers['user-agent'] ?? '';
  const names = [BROWSERS, SYSTEMS].map((clues) => clues.find(([, clue]) => clue.test(agent))?.[0]);
  return names.filter(Boolean).join(' on ') || 'Unknown device';
}
