import { createBusiness, createClient, standInPerTest, START, temp } from '~test/support';

const standIn = standInPerTest();

test('a key is given once, stored hashed, and stops working when revoked', async () => {
  const { owner, site, gateway } = await createBusiness(standIn);
  const path = `/sites/${site.id}/feed-keys`;
  const { key, ...listed } = await owner.post(path, { name: 'Cellar hub' });
  const hub = createClient(standIn.url, async () => key);
  const postReading = async (sender) =>
    (await sender.send('POST', '/readings', temp('probe', START, 3))).status;

  expect((await owner.get(path)).feedKeys[0]).toEqual(listed);
  expect(JSON.stringify(await standIn.services.database.query('TABLE feed_keys'))).not.toContain(
    key,
  );
  expect(await postReading(hub)).toBe(200);
  expect((await hub.send('GET', `/sites/${site.id}/appliances`)).status).toBe(401);

  await owner.delete(`/feed-keys/${listed.id}`);

  expect([await postReading(hub), await postReading(gateway)]).toEqual([401, 200]);
  expect((await owner.get(path)).feedKeys).toMatchObject([{ name: 'Gateway' }]);
});
