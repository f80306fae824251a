import { readSettings } from '~forwarder/settings';

test('needs only the address and key, however they were pasted', () => {
  const settings = readSettings({
    SERVER_URL: ' https://cold.example/\r',
    FEED_KEY: 'key\r',
    MQTT_URL: '',
  });

  expect(settings).toMatchObject({
    SERVER_URL: 'https://cold.example/',
    FEED_KEY: 'key',
    MQTT_URL: 'mqtt://127.0.0.1:1883',
  });
  expect(settings.MQTT_TOPICS).toContain('zigbee2mqtt/#');
});

test('names every setting at fault', () => {
  expect(() => readSettings({ FEED_KEY: 'Bearer key', MQTT_URL: '192.168.1.4' })).toThrow(
    /SERVER_URL must .*\nFEED_KEY must .*\nMQTT_URL must /,
  );
});
