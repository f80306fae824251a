import { z } from 'zod';

const FAULT = 'must be an ISO 8601 time with a zone';

/** Languages differ over the T, the seconds and the colon in the offset. */
const SPELLINGS = /^(\S{10})[T ](\d\d:\d\d)(:[\d.]+)?(?:Z|([+-]\d\d):?(\d\d)?)$/i;
const CANONICAL_UTC = /^\S{10}T\d\d:\d\d:[\d.]+Z$/;

function normaliseTimestamp(text: string): string {
  // Nearly every reading takes this path, which allocates nothing.
  if (CANONICAL_UTC.test(text)) return text;
  const [, date, clock, seconds = ':00', hours = '+00', minutes = '00'] =
    SPELLINGS.exec(text) ?? [];
  return date ? `${date}T${clock}${seconds}${hours}:${minutes}` : text;
}

/** Reads a time as epoch milliseconds. One with no zone is refused, since it could be anywhere's. */
export const zonedTime = z
  .string(FAULT)
  .trim()
  .overwrite(normaliseTimestamp)
  .check(z.iso.datetime({ offset: true, error: FAULT }))
  .transform(Date.parse);
