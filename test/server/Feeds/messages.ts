import { isoTime } from '@pennyfrost/domain/time';

import { START } from '~test/support';

export const EUI = 'AA00BB11CC220001';

export const mqtt = (topic, payload, time = START, retained = false) => ({
  topic,
  payload: typeof payload === 'string' ? payload : JSON.stringify(payload),
  retained,
  receivedAt: isoTime(time),
});

export const shelly = (components, time = START) =>
  mqtt(
    'plug/events/rpc',
    {
      src: 'shellyplugsg3-aa00',
      method: 'NotifyStatus',
      params: { ts: time / 1000, ...components },
    },
    time,
  );

export const thingsStack = (fields, time = START, more = {}) => ({
  end_device_ids: { device_id: 'walk-in', dev_eui: EUI },
  received_at: isoTime(time + 200),
  uplink_message: {
    f_port: 2,
    received_at: isoTime(time).replace('Z', '114872Z'),
    decoded_payload: fields,
    ...more,
  },
});

export const chirpStack = (object, time = START, more = {}) => ({
  time: isoTime(time).replace('Z', '+00:00'),
  deviceInfo: { deviceName: 'prep counter', devEui: EUI.toLowerCase() },
  fPort: 85,
  object,
  ...more,
});

export const monnitMessage = (fields = {}) => ({
  sensorID: '700042',
  applicationID: '2',
  messageDate: '2027-01-07 08:20:00',
  dataType: 'TemperatureData',
  dataValue: '-20',
  plotValues: '-4',
  plotLabels: 'Fahrenheit',
  batteryLevel: '77',
  ...fields,
});

export const monnit = (...sensorMessages) => ({
  gatewayMessage: { gatewayID: '900001' },
  sensorMessages,
});

/** A site's sensors as `{ 'kind id': { …settings, …latest } }`. */
export async function heard({ owner, site }) {
  const { sensors } = await owner.get(`/sites/${site.id}/sensors`);
  return Object.fromEntries(
    sensors.map(({ latest, ...sensor }) => [
      `${sensor.kind} ${sensor.sensorId}`,
      { ...sensor, ...latest },
    ]),
  );
}

/** Findings as `{ 'kind device:channel': values }`. */
export const summarise = (findings) =>
  Object.fromEntries(
    findings.map(({ kind, device, channel, values }) => [
      `${kind} ${device}${channel ? `:${channel}` : ''}`,
      values,
    ]),
  );

export const storedReadings = (standIn, columns = '*') =>
  standIn.services.database.query(`SELECT ${columns} FROM readings ORDER BY sensor_key, ts`);
