import { eachLimit } from 'async';

import { MINUTE, SECOND } from '@pennyfrost/domain/time';

import { feedTo, signedInAs } from '~dev/client';
import { retryUntilSuccess } from '~dev/harness';
import { createClient } from '~test/support';

import type { Deployment } from './deployment';
import { DEVICES, createSite, OWNER, UNITS } from './site';
import { createHealthyReadings, getBaselineUsage, createBatches } from './readings';

export const UNIT_NAMES = UNITS.map(({ appliance }) => appliance.name);

const extractUnitNames = (titles: string[]) =>
  titles.flatMap((title) => title.match(/Counter \w/) ?? []).sort();

/** Creates a site on `deployment`, starting a server if none is running, and prepares a backlog to post. */
export async function startScenario(deployment: Deployment) {
  const { database, outbox, pushServer, listRunningServers } = deployment;
  if (listRunningServers().length === 0) await deployment.startServer();

  let requestCount = 0;
  const balancer = {
    outbox,
    get url() {
      return listRunningServers()[requestCount++ % listRunningServers().length].url;
    },
  };
  const phones = DEVICES.map(() => signedInAs(balancer, OWNER));
  for (const [index, phone] of phones.entries()) {
    phone.interceptors.request.use((request) => ({ ...request, baseURL: balancer.url }));
    await phone.put('/me/devices', { pushToken: DEVICES[index] });
  }
  const site = await createSite(phones[0]);

  let acknowledgedCount = 0;
  /** Retries until the server acknowledges the batch, as a gateway does. */
  async function postReadings(readings) {
    await retryUntilSuccess(() => feedTo(balancer.url, site.feedKey)(readings));
    acknowledgedCount += readings.length;
  }
  await postReadings(createHealthyReadings(deployment.now() - MINUTE));
  const unsent = createBatches(deployment.now());
  const postCount = unsent.length;

  const listMailedUnits = () => extractUnitNames(outbox.mail.map(({ subject }) => subject));
  const listPushedUnits = (device: string) =>
    extractUnitNames(
      pushServer.pushes.filter(({ token }) => token === device).map(({ title }) => title),
    );
  const listNotifiedUnits = () => [listMailedUnits(), ...DEVICES.map(listPushedUnits)];

  async function expectAllDelivered() {
    const distinctUnits = listNotifiedUnits().map((units) => [...new Set(units)]);
    expect(distinctUnits).toEqual([UNIT_NAMES, UNIT_NAMES, UNIT_NAMES]);
    expect(await database.query('SELECT id FROM deliveries')).toEqual([]);
  }

  return {
    ...site,
    expectAllDelivered,
    postReadings,
    listMailedUnits,
    listPushedUnits,
    /** Returns the response for any status code, without retrying. */
    postOnce: (body, feedKey = site.feedKey) =>
      createClient(balancer.url, async () => feedKey).send('POST', '/readings', body),

    /** Posts `fraction` of the backlog, or all that remains. */
    postBacklog: (fraction = 1) =>
      eachLimit(unsent.splice(0, fraction * postCount), 4, postReadings),

    /** Asserts that readings, usage and alerts equal a fault-free run, and that every notification arrived. */
    async verifyOutcome() {
      await retryUntilSuccess(async () => {
        await deployment.advanceClock();
        // Send timeouts use real time, so the clock advances at most one step per second.
        await retryUntilSuccess(expectAllDelivered, SECOND);
      });
      await deployment.advanceClock(MINUTE);

      expect(await database.query('SELECT count(*)::int FROM readings')).toEqual([
        { count: acknowledgedCount },
      ]);
      const usage = await site.getUsage();
      expect(usage.kwh).toBeGreaterThan(1);
      expect(usage).toEqual(await getBaselineUsage());

      const alerts = [...(await site.listAlerts()), ...(await site.listAlerts('cleared'))];
      expect(alerts.map(({ applianceName, kind }) => [applianceName, kind]).sort()).toEqual(
        UNIT_NAMES.map((name) => [name, 'power_off']),
      );
      const unitsByChannel = listNotifiedUnits();
      return {
        duplicateNotificationCount:
          unitsByChannel.flat().length - unitsByChannel.length * UNITS.length,
      };
    },
  };
}
