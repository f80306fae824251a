import { DAY, SECOND } from '@pennyfrost/domain/time';

import { createFeedKey, createOrganisation } from '~dev/client';
import { retryUntilSuccess } from '~dev/harness';
import { every, temp } from '~test/support';

import { createHealthyReadings, setUpDeploymentPerTest, startScenario } from './support';

const deployment = setUpDeploymentPerTest();

const FROM = Date.now() - DAY;
const FULL_BATCH = JSON.stringify(
  every(SECOND, FROM, FROM + 4999 * SECOND, (time) => temp('noisy', time, 3)),
);

async function createOtherSiteKey({ owner }) {
  const { site } = await createOrganisation(owner, 'Noisy', 'Noisy');
  return createFeedKey(owner, site.id);
}

/** Posts 300 full batches concurrently, appending each status to `responses`. */
function postConcurrentBatches(scenario, keys: string[]) {
  const responses = [];
  const posts = Array.from({ length: 300 }, async (_, index) => {
    const { status, headers } = await scenario.postOnce(FULL_BATCH, keys[index % keys.length]);
    responses.push(`${status}${headers.has('retry-after') ? ' with Retry-After' : ''}`);
  });
  return { responses, finished: Promise.all(posts) };
}

test('a site over its limit gets 429 while another site is served', async () => {
  const scenario = await startScenario(deployment);
  const key = await createOtherSiteKey(scenario);
  const lock = await deployment.lockTable('readings');

  const { responses, finished } = postConcurrentBatches(scenario, [key]);
  await retryUntilSuccess(() => expect(responses.length).toBeGreaterThan(250));
  expect(new Set(responses)).toEqual(new Set(['429 with Retry-After']));

  // An empty post is admitted like any other, but need not wait for the table.
  expect(await scenario.postOnce([])).toMatchObject({ status: 200 });
  const otherSitePost = scenario.postOnce(createHealthyReadings(deployment.now()));
  await lock.release();
  expect(await otherSitePost).toMatchObject({ status: 200, body: { accepted: 18 } });
  await finished;
});

test('load over the server limit gets 503 without waiting, in bounded memory', async () => {
  const scenario = await startScenario(deployment);
  const keys = await Promise.all(Array.from({ length: 15 }, () => createOtherSiteKey(scenario)));
  const lock = await deployment.lockTable('readings');

  const { responses, finished } = postConcurrentBatches(scenario, keys);
  await retryUntilSuccess(() => expect(responses.length).toBeGreaterThan(200));
  expect(new Set(responses)).toEqual(new Set(['503 with Retry-After']));
  expect(await scenario.listAlerts()).toEqual([]);

  await lock.release();
  await finished;
  expect(new Set(responses)).toEqual(new Set(['503 with Retry-After', '200']));
  expect(deployment.listRunningServers()[0].getPeakMegabytes()).toBeLessThan(400);
  expect(await scenario.postOnce(FULL_BATCH, keys[0])).toMatchObject({ status: 200 });
});

test('an oversized or deeply nested body is rejected, and the server keeps serving', async () => {
  const scenario = await startScenario(deployment);

  const oversized = await scenario.postOnce(`[${' '.repeat(20_000_000)}]`);
  const nested = await scenario.postOnce('['.repeat(1_000_000) + ']'.repeat(1_000_000));

  expect(oversized).toMatchObject({ status: 413, body: { error: 'too_large' } });
  expect(nested).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining('nested') },
  });
  expect(await scenario.postOnce(createHealthyReadings(deployment.now()))).toMatchObject({
    status: 200,
  });
});
