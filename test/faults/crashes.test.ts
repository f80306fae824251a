import { HOUR, MINUTE } from '@pennyfrost/domain/time';

import { retryUntilSuccess } from '~dev/harness';

import {
  createHealthyReadings,
  createRelayOffReading,
  setUpDeploymentPerTest,
  UNIT_NAMES,
  startScenario,
  UNITS,
} from './support';

const deployment = setUpDeploymentPerTest();

const killServer = () => deployment.listRunningServers()[0].stop('SIGKILL');

test.each([
  ['storing readings', 'readings'],
  ['raising an alert', 'notification_ledger'],
])('kill -9 while %s loses and duplicates nothing', async (_work, table) => {
  const scenario = await startScenario(deployment);
  await scenario.postBacklog(0.1);

  const lock = await deployment.lockTable(table);
  const feeding = scenario.postBacklog();
  await lock.waitForBlockedQuery();
  await killServer();
  await lock.release();
  await deployment.startServer();
  await feeding;

  expect(await scenario.verifyOutcome()).toEqual({ duplicateNotificationCount: 0 });
});

test('kill -9 in the middle of a roll-up leaves the usage correct', async () => {
  const scenario = await startScenario(deployment);
  const lock = await deployment.lockTable('daily_usage');
  await scenario.postBacklog();

  const reading = expect(scenario.getUsage()).rejects.toThrow('No answer');
  await lock.waitForBlockedQuery();
  await killServer();
  await reading;
  await lock.release();
  await deployment.startServer();

  await scenario.verifyOutcome();
});

test('kill -9 in a scheduled check does not stop the later ones', async () => {
  const scenario = await startScenario(deployment);
  await scenario.postReadings([createRelayOffReading(UNITS[0], deployment.now())]);
  await retryUntilSuccess(() => expect(scenario.listMailedUnits()).toEqual(['Counter A']));

  const lock = await deployment.lockTable('alerts');
  await scenario.postReadings(createHealthyReadings(deployment.now()));
  await deployment.jumpClock(5 * MINUTE);
  await lock.waitForBlockedQuery();
  await killServer();
  await lock.release();
  await deployment.startServer();

  for (let check = 0; check < 2; check++) {
    await scenario.postReadings(createHealthyReadings(deployment.now()));
    await deployment.advanceClock(5 * MINUTE);
  }
  expect(await scenario.listAlerts()).toEqual([]);
  expect(await scenario.listAlerts('cleared')).toMatchObject([
    { kind: 'power_off', clearedAs: 'fixed' },
  ]);
});

test('kill -9 between sending and recording repeats that notification once', async () => {
  const scenario = await startScenario(deployment);
  deployment.pushServer.failureModesByToken.set('phone', 'hangAfterDelivery');
  await scenario.postBacklog(1 / UNITS.length);
  await retryUntilSuccess(() => expect(scenario.listPushedUnits('phone')).toEqual(['Counter A']));

  await killServer();
  deployment.pushServer.failureModesByToken.clear();
  await deployment.startServer();
  await scenario.postBacklog();
  await deployment.advanceClock(2 * MINUTE);

  await scenario.verifyOutcome();
  await retryUntilSuccess(() =>
    expect(scenario.listPushedUnits('phone')).toEqual(['Counter A', ...UNIT_NAMES]),
  );
});

test('server downtime raises no sensor alert unless the silence continues after the restart', async () => {
  const scenario = await startScenario(deployment);
  await deployment.advanceClock();
  await killServer();
  await deployment.jumpClock(2 * HOUR);
  await deployment.startServer();

  await deployment.advanceClock(6 * MINUTE);
  expect(await scenario.listAlerts()).toEqual([]);
  expect(deployment.pushServer.pushes).toEqual([]);

  await deployment.advanceClock(6 * MINUTE);
  await retryUntilSuccess(async () =>
    expect((await scenario.listAlerts()).map(({ kind }) => kind)).toEqual(
      UNITS.map(() => 'power_off'),
    ),
  );
});

test('SIGTERM completes in-flight requests, closes the listener and exits with code 0', async () => {
  const scenario = await startScenario(deployment);
  const [server] = deployment.listRunningServers();
  const lock = await deployment.lockTable('readings');
  const posting = scenario.postOnce(createHealthyReadings(deployment.now()));
  await lock.waitForBlockedQuery();

  const stopping = server.stop('SIGTERM');
  await retryUntilSuccess(() => expect(fetch(server.url)).rejects.toThrow());
  await lock.release();

  expect(await posting).toMatchObject({ status: 200, body: { accepted: 18 } });
  expect(await stopping).toBe(0);
});

test('SIGTERM in mid-feed repeats no notification', async () => {
  const scenario = await startScenario(deployment);
  await scenario.postBacklog(0.5);
  const feeding = scenario.postBacklog();
  await retryUntilSuccess(() => expect(deployment.pushServer.pushes).not.toEqual([]));

  expect(await deployment.listRunningServers()[0].stop('SIGTERM')).toBe(0);
  await deployment.startServer();
  await feeding;

  expect(await scenario.verifyOutcome()).toEqual({ duplicateNotificationCount: 0 });
});
