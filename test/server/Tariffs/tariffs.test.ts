import { createBusiness, standInPerTest } from '~test/support';

const standIn = standInPerTest();

const getTariffHistory = async ({ owner, site }) =>
  (await owner.get(`/sites/${site.id}/tariffs`)).tariffs.map((tariff) => [
    tariff.validFrom,
    tariff.unitRatePence,
  ]);

test("a tariff starts on the site's today, with 5% VAT, unless it says otherwise", async () => {
  const { owner, site } = await createBusiness(standIn);
  await owner.put(`/sites/${site.id}`, { name: site.name, timezone: 'Pacific/Honolulu' });

  const tariff = await owner.put(`/sites/${site.id}/tariff`, {
    unitRatePence: '28,62p',
    standingChargePencePerDay: 0,
  });

  expect(tariff).toEqual({
    siteId: site.id,
    unitRatePence: 28.62,
    standingChargePencePerDay: 0,
    vatPercent: 5,
    validFrom: '2027-01-06',
    nightRatePence: null,
    nightStart: null,
    nightEnd: null,
    levyPence: null,
  });
  expect(await owner.get(`/sites/${site.id}/tariffs`)).toEqual({ tariffs: [tariff] });
});

test('history is kept in date order, and an entry can be corrected, moved or removed', async () => {
  const business = await createBusiness(standIn);
  const { owner, site, setTariff } = business;
  const path = `/sites/${site.id}/tariff`;
  expect(await getTariffHistory(business)).toEqual([]);

  await setTariff({ unitRatePence: 3 });
  await setTariff({ unitRatePence: 25, validFrom: '1/10/2026' });
  const corrected = await setTariff({ unitRatePence: 31 });
  expect(await getTariffHistory(business)).toEqual([
    ['2026-10-01', 25],
    ['2027-01-07', 31],
  ]);

  await owner.put(`${path}?replaces=2027-01-07`, { ...corrected, validFrom: '2027-01-01' });
  await owner.put(`${path}?replaces=2027-01-01`, {
    ...corrected,
    validFrom: '2027-01-01',
    unitRatePence: 32,
  });
  await owner.delete(`${path}?validFrom=2026-10-01`);
  expect(await getTariffHistory(business)).toEqual([['2027-01-01', 32]]);
  expect((await owner.send('DELETE', `${path}?validFrom=2026-10-01`)).status).toBe(404);
});
