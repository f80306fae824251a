import { z } from 'zod';

import { zonedTime } from '~server/common/zonedTime';

import { percentOf } from '../battery';
import { withBattery } from '../finding';
import { counter, deviceId, label, NEEDS_OBJECT } from './envelopeFields';
import { decodeUplink, JOIN, type NetworkEvent } from './uplink';

export const chirpStackSchema = z.object(
  {
    deviceInfo: z.object({ devEui: deviceId }, 'is missing'),
    time: zonedTime.nullish(),
    devAddr: label,
    fCnt: counter,
    fPort: counter,
    object: z.unknown().optional(),
    batteryLevel: z.unknown().optional(),
    batteryLevelUnavailable: z.unknown().optional(),
    externalPowerSource: z.unknown().optional(),
  },
  `an event ${NEEDS_OBJECT}`,
);

export function decodeChirpStack(
  type: string,
  event: z.output<typeof chirpStackSchema>,
): NetworkEvent {
  const device = event.deviceInfo.devEui;
  const nothing = { device, time: event.time, findings: [] };
  switch (type) {
    case 'up':
      return {
        ...nothing,
        findings: decodeUplink(device, event.object, event.fPort),
        frame: { session: event.devAddr, count: event.fCnt ?? 0 },
      };
    case 'join':
      return { ...nothing, frame: JOIN };
    case 'status':
      // In both cases the level is written as 0.
      if (event.batteryLevelUnavailable || event.externalPowerSource) return nothing;
      return { ...nothing, findings: withBattery(device, percentOf(event.batteryLevel)) };
    default:
      return nothing;
  }
}
