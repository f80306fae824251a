import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { connectAsync } from 'mqtt';

import { retryUntilSuccess } from '~dev/harness';
import { listen } from '~server/common/http';
import { createBusiness, standInPerTest } from '~test/support';

import { buildForwarder, findFreePort, startBuiltForwarder, startMosquitto } from './processes';

// The forwarder stamps messages by the real clock.
const standIn = standInPerTest({ startAt: undefined });
let business, brokerPort, stopBroker, server, settings, devices;

beforeAll(() => void buildForwarder());

beforeEach(async () => {
  business = await createBusiness(standIn);
  brokerPort = await findFreePort();
  stopBroker = await startMosquitto(brokerPort);
  // A second listener, so that a test can disconnect the forwarder without stopping the stand-in.
  server = await listen(standIn.app, '127.0.0.1', 0);
  settings = {
    SERVER_URL: `http://127.0.0.1:${server.port}`,
    FEED_KEY: business.feedKey,
    MQTT_URL: `mqtt://127.0.0.1:${brokerPort}`,
    SPOOL_DIR: mkdtempSync(join(tmpdir(), 'spool-')),
  };
  devices = await connectAsync(settings.MQTT_URL);
});

afterEach(async () => {
  await Promise.all([devices.endAsync(true), server.close()]);
  rmSync(settings.SPOOL_DIR, { recursive: true });
});

const expectTile = (values) =>
  retryUntilSuccess(async () => {
    await standIn.advanceTo(Date.now());
    expect(await business.live()).toMatchObject([values]);
  });

test('messages from three families reach a Live tile, across a restart of the broker', async () => {
  await business.addAppliance({
    tempSensorId: '0000AA11BB22',
    doorSensorId: 'kitchen/dairy door',
    plugSensorId: 'shellyplug-s-0A0B0C',
  });
  await devices.publishAsync('zigbee2mqtt/old probe', '{"temperature":3}', {
    retain: true,
    qos: 1,
  });
  const stopForwarder = await startBuiltForwarder(settings);

  devices.publish(
    'tele/cellar/SENSOR',
    '{"DS18B20":{"Id":"0000AA11BB22","Temperature":38.3},"TempUnit":"F"}',
  );
  devices.publish('zigbee2mqtt/kitchen/dairy door', '{"contact":false}');
  devices.publish('shellies/shellyplug-s-0A0B0C/relay/0/power', '127.5');
  devices.publish('alarm/code', 'private');
  await expectTile({ tempC: 3.5, doorOpen: true, watts: 127.5 });

  const { problems } = await business.owner.get(`/sites/${business.site.id}/feed-problems`);
  expect(problems).toMatchObject([
    { sender: 'zigbee2mqtt/old probe', reason: expect.stringContaining('replayed') },
  ]);

  await stopBroker('SIGTERM');
  await startMosquitto(brokerPort);
  const publishTimer = setInterval(
    () => devices.publish('zigbee2mqtt/kitchen/dairy door', '{"contact":true}'),
    300,
  );
  await expectTile({ doorOpen: false }).finally(() => clearInterval(publishTimer));

  expect(await stopForwarder('SIGTERM')).toBe(0);
});

test('nothing is lost when the server is unreachable for a minute and the forwarder is killed', async () => {
  await business.addAppliance({ plugSensorId: 'plug' });
  const stopForwarder = await startBuiltForwarder(settings);
  const sent = [];
  async function publishFor(seconds) {
    for (let messageIndex = 0; messageIndex < seconds * 10; messageIndex++) {
      await devices.publishAsync('shellies/plug/relay/0/power', String(sent.length), { qos: 1 });
      sent.push(sent.length);
      await sleep(100);
    }
  }

  await publishFor(2);
  await server.close();
  await publishFor(30);
  await stopForwarder('SIGKILL');
  await publishFor(5);
  await startBuiltForwarder(settings);
  await publishFor(25);
  server = await listen(standIn.app, '127.0.0.1', server.port);

  await expectTile({ watts: sent.at(-1) });
  const stored = await standIn.services.database.query('SELECT watts FROM readings ORDER BY ts');
  // The broker sends a message again if the forwarder died before acknowledging it.
  expect([...new Set(stored.map(({ watts }) => watts))]).toEqual(sent);
  await retryUntilSuccess(() => expect(readdirSync(settings.SPOOL_DIR)).toEqual([]));
}, 180_000);
