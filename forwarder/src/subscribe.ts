import { connect, type MqttClient } from 'mqtt';
import type { Logger } from 'pino';

import type { Settings } from './settings';
import type { Message } from './spool';

/** Nothing this large is a reading. Zigbee2MQTT's list of devices can run to megabytes. */
const MOST_PAYLOAD_BYTES = 32 * 1024;

/** Never gives one time twice, so that a door's "open" and "shut" in a burst keep their order. */
export function createStamper(now = Date.now) {
  let last = 0;
  return () => {
    const time = now();
    // Further behind than any burst explains, the clock has been put right.
    last = time <= last && last - time < 60_000 ? last + 1 : time;
    return new Date(last).toISOString();
  };
}

export function subscribe(
  settings: Settings,
  keep: (message: Message) => void,
  log: Logger,
): MqttClient {
  const stamp = createStamper();
  const client = connect(settings.MQTT_URL, {
    clientId: settings.MQTT_CLIENT_ID,
    username: settings.MQTT_USERNAME,
    password: settings.MQTT_PASSWORD,
    // A lasting session has the broker hold messages while this program is away.
    clean: false,
    resubscribe: false,
    reconnectOnConnackError: true,
  });

  return client
    .on('connect', () => {
      client.subscribeAsync(settings.MQTT_TOPICS, { qos: 1 }).then(
        () => log.info({ topics: settings.MQTT_TOPICS }, 'Listening to the broker'),
        (error: unknown) => log.error(`The broker refused MQTT_TOPICS: ${String(error)}`),
      );
    })
    .on('error', (error) => log.warn(`Cannot use the broker: ${error.message}`))
    .on('message', (topic, payload, { retain }) => {
      if (payload.length > MOST_PAYLOAD_BYTES) return;
      try {
        keep({ topic, payload: payload.toString(), retained: retain, receivedAt: stamp() });
      } catch (error) {
        log.error(`A message could not be written to SPOOL_DIR: ${String(error)}`);
      }
    });
}
