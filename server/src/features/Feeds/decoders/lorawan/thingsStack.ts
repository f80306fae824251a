import { z } from 'zod';

import { zonedTime } from '~server/common/zonedTime';

import { NotUnderstood } from '../finding';
import { counter, deviceId, label, NEEDS_OBJECT } from './envelopeFields';
import { decodeUplink, JOIN, type NetworkEvent } from './uplink';

export const thingsStackSchema = z.object(
  {
    end_device_ids: z.object(
      { dev_eui: deviceId.nullish(), device_id: deviceId.nullish(), dev_addr: label },
      'is missing',
    ),
    received_at: zonedTime.nullish(),
    join_accept: z.unknown().optional(),
    uplink_message: z
      .object(
        {
          received_at: zonedTime.nullish(),
          session_key_id: label,
          f_cnt: counter,
          f_port: counter,
          frm_payload: label,
          decoded_payload: z.unknown().optional(),
        },
        NEEDS_OBJECT,
      )
      .nullish(),
  },
  `an event ${NEEDS_OBJECT}`,
);

export function decodeThingsStack(event: z.output<typeof thingsStackSchema>): NetworkEvent {
  const { end_device_ids: ids, uplink_message: uplink } = event;
  const device = ids.dev_eui ?? ids.device_id;
  if (!device) throw new NotUnderstood('end_device_ids names no device');

  const time = uplink?.received_at ?? event.received_at;
  if (!uplink) return { device, time, findings: [], frame: event.join_accept ? JOIN : undefined };

  // The Things Stack leaves out any field that is zero.
  const port = uplink.f_port ?? (uplink.frm_payload ? null : 0);
  return {
    device,
    time,
    findings: decodeUplink(device, uplink.decoded_payload, port),
    frame: { session: uplink.session_key_id ?? ids.dev_addr, count: uplink.f_cnt ?? 0 },
  };
}
