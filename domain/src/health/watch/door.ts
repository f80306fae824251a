import { DOOR, WARM } from '../thresholds';
import { staleAfter, type Unit } from '../unit';

export interface DoorWatch {
  isOpen: boolean;
  since: number;
  heardAt: number;
  /** Its last change from open to closed. */
  closedAt: number | null;
  /** Both of these last until the contact next reports closed. */
  wentOffline: boolean;
  isStuck: boolean;
}

const isOffline = (door: DoorWatch, unit: Unit, time: number) =>
  door.wentOffline || time - door.heardAt > staleAfter(unit, 'door');

export function observeDoor(
  door: DoorWatch | null,
  unit: Unit,
  ts: number,
  reported: boolean | null,
) {
  const isOpen = reported ?? door?.isOpen;
  if (isOpen === undefined) return null;
  const doubted = reported === false ? null : door;
  return {
    isOpen,
    since: door?.isOpen === isOpen ? door.since : ts,
    heardAt: ts,
    closedAt: door?.isOpen && !isOpen ? ts : (door?.closedAt ?? null),
    wentOffline: doubted !== null && isOffline(doubted, unit, ts),
    isStuck: doubted?.isStuck ?? false,
  } satisfies DoorWatch;
}

/** With no contact, or one that cannot be believed, the door counts as shut. */
export function wasOpenBetween(
  door: DoorWatch | null,
  unit: Unit,
  from: number,
  to: number,
): boolean {
  if (!door) return false;
  if (door.closedAt !== null && door.closedAt > from) return true;
  return door.isOpen && !door.isStuck && !isOffline(door, unit, to);
}

/** Whether the air at this time says more about the door than about the appliance. */
export const isMasking = (door: DoorWatch | null, unit: Unit, time: number): boolean =>
  wasOpenBetween(door, unit, time - WARM.maskedAfterClosing, time);

/** When a door that reads open, with the air still in range, must be taken for a stuck contact. */
export const stuckAt = (door: DoorWatch, inRangeSince: number | null): number =>
  door.isOpen ? Math.max(door.since, inRangeSince ?? Infinity) + DOOR.stuckAfter : Infinity;
