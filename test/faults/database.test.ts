import { MINUTE } from '@pennyfrost/domain/time';

import { retryUntilSuccess } from '~dev/harness';

import { createHealthyReadings, setUpDeploymentPerTest, startScenario } from './support';

const deployment = setUpDeploymentPerTest();

const getHealthStatus = async () =>
  (await fetch(`${deployment.listRunningServers()[0].url}/health`)).status;

test.each([
  ['storing readings', 'readings'],
  ['raising an alert', 'notification_ledger'],
])(
  'connections dropped while %s give 503 until restored, and lose nothing',
  async (_work, table) => {
    const scenario = await startScenario(deployment);
    await scenario.postBacklog(0.1);

    const lock = await deployment.lockTable(table);
    const feeding = scenario.postBacklog();
    await lock.waitForBlockedQuery();
    deployment.databaseProxy.disconnectClients();
    await lock.release();

    const response = await scenario.postOnce(createHealthyReadings(deployment.now()));
    expect(response.status).toBe(503);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
    expect(await getHealthStatus()).toBe(503);

    deployment.databaseProxy.acceptClients();
    await feeding;
    expect(await scenario.verifyOutcome()).toEqual({ duplicateNotificationCount: 0 });
    expect(await getHealthStatus()).toBe(200);
  },
);

test('an hour without the database raises no sensor alert', async () => {
  const scenario = await startScenario(deployment);
  await deployment.advanceClock();
  deployment.databaseProxy.disconnectClients();
  await deployment.jumpClock(60 * MINUTE);
  deployment.databaseProxy.acceptClients();

  await deployment.advanceClock(6 * MINUTE);
  await retryUntilSuccess(async () => expect(await getHealthStatus()).toBe(200));
  expect(await scenario.listAlerts()).toEqual([]);
  expect(deployment.pushServer.pushes).toEqual([]);
});

test('two servers started together on one database do each thing once', async () => {
  await Promise.all([deployment.startServer(), deployment.startServer()]);
  const scenario = await startScenario(deployment);
  await scenario.postBacklog();
  // A clock jump during a send would expire its lease, and the other server would resend it.
  await retryUntilSuccess(scenario.expectAllDelivered);

  expect(await scenario.verifyOutcome()).toEqual({ duplicateNotificationCount: 0 });
  expect(deployment.servers.flatMap(({ log }) => log.filter(({ err }) => err))).toEqual([]);
});

test('one of two servers continues when the other is killed', async () => {
  const [first] = await Promise.all([deployment.startServer(), deployment.startServer()]);
  const scenario = await startScenario(deployment);
  await scenario.postBacklog(0.5);

  await Promise.all([
    scenario.postBacklog(),
    scenario.getUsage().then(() => first.stop('SIGKILL')),
  ]);

  await scenario.verifyOutcome();
});
