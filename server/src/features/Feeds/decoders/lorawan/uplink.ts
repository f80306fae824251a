import { fieldsOf } from '../fields';
import { NotUnderstood, type Finding } from '../finding';
import { decodeDragino } from './dragino';
import { decodeElsys } from './elsys';
import { decodeMilesight } from './milesight';

/** What tells one transmission from another. */
export interface Frame {
  /** Changes at each join, where the network server names it. */
  session: string | null | undefined;
  count: number;
}

/** Whatever a network server reports about one device. */
export interface NetworkEvent {
  device: string;
  time: number | null | undefined;
  findings: Finding[];
  frame?: Frame;
}

/** A join starts the count again, just as a first frame does. */
export const JOIN: Frame = { session: null, count: 0 };

/** Goes by field names, since they belong to the formatter in use rather than to the device. */
export function decodeUplink(
  device: string,
  decoded: unknown,
  port: number | null | undefined,
): Finding[] {
  const fields = fieldsOf(decoded);
  const names = Object.keys(fields);
  if (names.length === 0) {
    // Port 0 carries only the network's own commands.
    if (port === 0) return [];
    throw new NotUnderstood(
      "the uplink was not decoded: add the maker's payload formatter on the network server",
    );
  }

  const findings =
    decodeDragino(device, fields) ?? decodeElsys(device, fields) ?? decodeMilesight(device, fields);
  if (findings) return findings;
  throw new NotUnderstood(
    `none of these fields is from a Dragino, Milesight or Elsys formatter: ${names.slice(0, 8).join(', ')}`,
  );
}
