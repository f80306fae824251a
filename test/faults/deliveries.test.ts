import { MINUTE } from '@pennyfrost/domain/time';

import { retryUntilSuccess } from '~dev/harness';

import {
  createHealthyReadings,
  setUpDeploymentPerTest,
  UNIT_NAMES,
  startScenario,
} from './support';

const deployment = setUpDeploymentPerTest();

test('with SMTP down for ten minutes, pushes go at once and each mail follows', async () => {
  const scenario = await startScenario(deployment);
  deployment.smtpProxy.disconnectClients();
  await scenario.postBacklog();
  await retryUntilSuccess(() => expect(scenario.listPushedUnits('phone')).toEqual(UNIT_NAMES));

  for (let step = 0; step < 2; step++) {
    await deployment.advanceClock(5 * MINUTE);
    await scenario.postReadings(
      createHealthyReadings(deployment.now()).filter(({ kind }) => kind !== 'power'),
    );
  }
  expect(scenario.listMailedUnits()).toEqual([]);
  deployment.smtpProxy.acceptClients();

  expect(await scenario.verifyOutcome()).toEqual({ duplicateNotificationCount: 0 });
});

test.each([
  ['throws', 'reject'],
  ['hangs', 'hang'],
] as const)(
  'a push sender that %s for one device holds up nobody else, and is tried again',
  async (_fault, failureMode) => {
    const scenario = await startScenario(deployment);
    deployment.pushServer.failureModesByToken.set('phone', failureMode);
    await scenario.postBacklog();

    await retryUntilSuccess(() => {
      expect([scenario.listPushedUnits('tablet'), scenario.listMailedUnits()]).toEqual([
        UNIT_NAMES,
        UNIT_NAMES,
      ]);
      expect(deployment.pushServer.attempts.map(({ token }) => token)).toContain('phone');
    });
    expect(scenario.listPushedUnits('phone')).toEqual([]);
    deployment.pushServer.failureModesByToken.clear();

    expect(await scenario.verifyOutcome()).toEqual({ duplicateNotificationCount: 0 });
  },
);
