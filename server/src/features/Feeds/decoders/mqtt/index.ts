import { z } from 'zod';

import { zonedTime } from '~server/common/zonedTime';
import { timeFault } from '~server/features/Readings';

import { NotUnderstood, type DatedFinding, type Finding } from '../finding';
import { decodeShellyGen1 } from './shellyGen1';
import { decodeShellyGen2 } from './shellyGen2';
import { decodeTasmota } from './tasmota';
import { decodeZigbee2Mqtt } from './zigbee2mqtt';

export const mqttMessageSchema = z.object(
  {
    topic: z.string('must be text').trim().min(1, 'must not be empty').max(500, 'is too long'),
    payload: z.string('must be text').trim(),
    retained: z.boolean('must be true or false').nullish(),
    receivedAt: zonedTime,
  },
  'a message must be a JSON object',
);
type MqttMessage = z.output<typeof mqttMessageSchema>;

/** A device's clock is believed only if it is set, and not ahead of the message's arrival. */
function timeOf({ statedAt }: Finding, { retained, receivedAt }: MqttMessage): number {
  if (statedAt !== undefined && !timeFault(statedAt, receivedAt)) return statedAt;
  if (!retained) return receivedAt;
  throw new NotUnderstood(
    'the broker replayed an old message with no time on it, so it was skipped',
  );
}

export function decodeMqtt(message: MqttMessage): DatedFinding[] {
  const { topic, payload } = message;
  // This is how a retained message is withdrawn.
  if (payload === '') return [];

  const findings =
    decodeZigbee2Mqtt(topic, payload) ??
    decodeShellyGen2(topic, payload) ??
    decodeShellyGen1(topic, payload) ??
    decodeTasmota(topic, payload);
  if (!findings)
    throw new NotUnderstood('the topic is not one that Zigbee2MQTT, Tasmota or Shelly uses');
  return findings.map((finding) => ({ ...finding, ts: timeOf(finding, message) }));
}
