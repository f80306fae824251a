import { z } from 'zod';

/** The factory topics of Zigbee2MQTT, Tasmota and Shelly. Other traffic never leaves the site. */
const USUAL_TOPICS =
  'zigbee2mqtt/#,tele/#,stat/#,+/tele/#,+/stat/#,shellies/#,+/events/rpc,+/status/+';

const schema = z.object({
  SERVER_URL: z.url({
    protocol: /^https?$/,
    error: 'must be an address such as https://pennyfrost.example',
  }),
  FEED_KEY: z
    .string("must be set to the site's feed key")
    .regex(/^[!-~]+$/, 'must be the key alone, with no spaces'),
  MQTT_URL: z
    .url({ protocol: /^(mqtts?|wss?)$/, error: 'must be an address such as mqtt://127.0.0.1:1883' })
    .default('mqtt://127.0.0.1:1883'),
  MQTT_USERNAME: z.string().optional(),
  MQTT_PASSWORD: z.string().optional(),
  MQTT_CLIENT_ID: z.string().default('pennyfrost-forwarder'),
  MQTT_TOPICS: z
    .string()
    .transform((list) => list.split(',').flatMap((topic) => topic.trim() || []))
    .prefault(USUAL_TOPICS),
  SPOOL_DIR: z.string().default('spool'),
  SPOOL_MAX_MB: z.coerce.number('must be a number').min(1, 'must be at least 1').default(1024),
});

export type Settings = z.output<typeof schema>;

/** Throws one error that names every setting at fault. A blank one counts as left out. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new Error(error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('\n'));
}
