import { standInPerTest } from '~test/support';

const standIn = standInPerTest();

afterEach(() => jest.restoreAllMocks());

test('a query is prepared once per connection', async () => {
  const { database } = standIn.services;

  const statements = await database.transaction(async (transaction) => {
    for (const value of [1, 2])
      await database.query('SELECT $value::int AS sample', { value }, transaction);
    return database.query(
      `SELECT name FROM pg_prepared_statements WHERE statement LIKE '%AS sample'`,
      {},
      transaction,
    );
  });

  expect(statements).toHaveLength(1);
});

test('a plan cached for an empty table is replaced once it is 5 seconds old', async () => {
  const { database } = standIn.services;

  const [{ indexScanCount }] = await database.transaction(async (transaction) => {
    const runQuery = (sql) => database.query(sql, {}, transaction);
    await runQuery('CREATE TABLE samples (id int PRIMARY KEY)');
    await runQuery('ANALYZE samples');
    await runQuery('SELECT id FROM samples WHERE id = 1');
    await runQuery('INSERT INTO samples SELECT generate_series(1, 10000)');

    jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 5000);
    await runQuery('SELECT id FROM samples WHERE id = 1');
    return runQuery(
      `SELECT idx_scan::int AS "indexScanCount" FROM pg_stat_xact_user_tables WHERE relname = 'samples'`,
    );
  });

  expect(indexScanCount).toBe(1);
});
