import { DAY, MINUTE } from '@pennyfrost/domain/time';

import { EUI, mqtt, thingsStack } from '~test/server/Feeds/messages';
import { createClient, START, temp } from '~test/support';

import { expect, inspect, test } from './fixtures';
import { LONG_NAME } from './sampleData';

const pressLastButton = (page, name) => page.getByRole('button', { name }).last().click();

test('an installer connects a gateway and links what it hears', async ({
  page,
  standIn,
  business,
  openApp,
}) => {
  await business.addAppliance({ name: 'Walk-in freezer', type: 'freezer' });
  await openApp('sensors');
  await expect(page.getByText('No sensors heard yet')).toBeVisible();
  await inspect(page, 'sensors-empty');

  await pressLastButton(page, 'Connect sensors');
  await pressLastButton(page, /MQTT broker/);
  await page.getByRole('radio', { name: /The Things Stack/ }).click();
  await pressLastButton(page, /Make a key/);
  await page.getByRole('textbox').fill('Roof gateway');
  await page.keyboard.press('Enter');
  const authorization = await page.getByText(/^Bearer /).textContent();
  const address = await page.getByText(/\/feeds\/things-stack$/).textContent();

  const uplink = thingsStack({ BatV: 2.98, TempC_SHT: 21.4, TempC_DS: -20.31 });
  await createClient(standIn.url).send('POST', new URL(address).pathname, uplink, {
    authorization,
  });
  await expect(page.getByText('2 sensors heard')).toBeVisible();
  await inspect(page, 'connect');

  await pressLastButton(page, /2 sensors heard/);
  await pressLastButton(page, `${EUI}:probe`);
  await expect(page.getByText(/15-minute warm spell/)).toBeVisible();
  await inspect(page, 'sensor');
  await pressLastButton(page, /Link to an appliance/);
  await pressLastButton(page, /Walk-in freezer/);
  await expect.poll(business.live).toMatchObject([{ tempC: -20.31 }]);

  await pressLastButton(page, /Reporting interval/);
  await page.getByRole('textbox').fill('10');
  await inspect(page, 'interval');
  await pressLastButton(page, 'Save');
  await expect(page.getByText(/15-minute warm spell/)).toBeHidden();
});

test('a door is picked, watched and inverted from the appliance form', async ({
  page,
  standIn,
  business,
  openApp,
}) => {
  const { id } = await business.addAppliance({
    name: 'Gelato case',
    tempSensorId: 'gelato-probe',
    plugSensorId: 'gelato-plug',
  });
  const publishState = (name, state) =>
    business.gateway.post('/feeds/mqtt', [mqtt(`zigbee2mqtt/${name}`, state, standIn.clock.now())]);
  await publishState('gelato-probe', { temperature: -13.2 });
  await publishState('counter/gelato door', { contact: true });
  await publishState('cellar door', { contact: true });
  await openApp(`appliances/edit/${id}`);
  await expect(page.getByText('gelato-probe · −13.2 °C, just now')).toBeVisible();

  await pressLastButton(page, /Door\s*Not linked/);
  await inspect(page, 'pick-sensor');
  await page.getByRole('radio', { name: /gelato door/ }).click();
  await expect(page.getByText('The door reads closed')).toBeVisible();

  await standIn.advance(MINUTE);
  await publishState('counter/gelato door', { contact: false });
  await expect(page.getByText('The door reads open')).toBeVisible();
  await page.getByRole('switch', { name: /Swap open and closed/ }).click();
  await expect(page.getByText('The door reads closed')).toBeVisible();
  await inspect(page, 'link-rows');

  await pressLastButton(page, 'Save');
  await expect.poll(business.live).toMatchObject([{ doorOpen: false }]);
});

test('a busy site shows every sensor, and why messages were rejected', async ({
  page,
  business,
  openApp,
}) => {
  await business.addAppliance({ tempSensorId: 'dairy probe', doorSensorId: 'dairy door' });
  await business.addAppliance({
    name: LONG_NAME,
    plugSensorId: 'shellyplugsg3-aa00bb11cc22',
    doorSensorId: 'A84041000181C4F2',
  });
  await business.gateway.post('/feeds/mqtt', [
    mqtt('zigbee2mqtt/dairy probe', { temperature: 3.4, battery: 64 }, START - 4 * MINUTE),
    mqtt('zigbee2mqtt/dairy door', { contact: true, battery: 9 }, START - 3 * DAY),
    mqtt('shellyplugsg3-aa00bb11cc22/status/switch:0', { apower: 412, voltage: 239 }),
    mqtt('tele/cellar/SENSOR', { DS18B20: { Id: '0000CC33DD44', Temperature: 85 } }),
    mqtt('office/a_very_long_topic_name_with_no_spaces_in_it_at_all/state', '12'),
  ]);
  await business.gateway.post('/feeds/things-stack', thingsStack(undefined));
  await openApp('sensors');

  await expect(page.getByRole('button', { name: /dairy probe/ })).toContainText(
    '4 min ago · Battery 64%',
  );
  await expect(page.getByRole('button', { name: /dairy door/ })).toContainText('Offline');
  await inspect(page, 'sensors');

  await page.getByRole('tab', { name: 'Rejected (2)' }).click();
  await expect(page.getByText(/payload formatter/)).toBeVisible();
  await inspect(page, 'rejected');
});

test('a long list of sensors shows a page at a time', async ({ page, business, openApp }) => {
  await business.feed(Array.from({ length: 60 }, (_, index) => temp(`probe-${index}`, START, 3)));
  await openApp('sensors');
  await expect(page.getByText(/^probe-/)).toHaveCount(45);
  await inspect(page, 'sensors-60');

  await pressLastButton(page, /Show more/);

  await expect(page.getByText(/^probe-/)).toHaveCount(60);
});
