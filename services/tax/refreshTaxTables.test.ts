import { readdirSync } from 'node:fs';

import { DAY_MS } from '~/domain/dates';
import { taxTableFileSchema } from '~/domain/tax/taxTableFile';
import { refreshTaxTables } from '~/services/tax/refreshTaxTables';
import { BUNDLED_TAX_TABLES, listTaxTables, readTaxTableDate } from '~/services/tax/taxTables';
import { createTestStore } from '~/test/createTestStore';

const createTable = (validFrom, overrides) => ({
  ...BUNDLED_TAX_TABLES[3],
  version: validFrom,
  validFrom,
  ...overrides,
});

/** `server.tables` can be replaced between refreshes. */
async function createStoreWithServer(tables) {
  const server = { tables, paths: [] };
  const store = await createTestStore({
    async fetch(request) {
      const { pathname } = new URL(request.url);
      server.paths.push(pathname);
      if (typeof server.tables === 'string') return new Response(server.tables);
      return Response.json(pathname === '/tax-tables' ? server.tables : server.tables.at(-1));
    },
  });
  return { store, server };
}

const listDates = (store) => listTaxTables(store.database).map((table) => table.validFrom);

test('the app bundles every table that the server ships, and each is valid', () => {
  const fileNames = readdirSync('server/taxtables').filter((name) => name.endsWith('.json'));
  const bundledTables = taxTableFileSchema.array().parse(BUNDLED_TAX_TABLES);
  expect(bundledTables.map((table) => `${table.validFrom}.json`)).toEqual(fileNames);
});

test('without a cache or a network the bundled table is in force', async () => {
  const store = await createTestStore();
  await expect(refreshTaxTables(store)).rejects.toMatchObject({ code: 'network_unreachable' });
  expect(readTaxTableDate(store.database, '2026-10-21')).toBe('2026-01-01');
});

test('every published table is kept beside the bundled ones', async () => {
  const { store } = await createStoreWithServer([
    createTable('2026-05-01'),
    createTable('2026-09-01'),
  ]);
  await refreshTaxTables(store);
  expect(listDates(store).slice(3)).toEqual(['2026-01-01', '2026-05-01', '2026-09-01']);
});

test('a corrected table replaces the one of its date', async () => {
  const correctedTable = createTable('2026-01-01', { dependentDeduction: 200 });
  const { store } = await createStoreWithServer([correctedTable]);
  await refreshTaxTables(store);
  expect(listTaxTables(store.database).slice(3)).toMatchObject([
    { dependentDeductionCents: 20_000 },
  ]);
});

test('a table published in advance is not in force before its date', async () => {
  const { store } = await createStoreWithServer([createTable('2026-12-01')]);
  await refreshTaxTables(store);
  expect(readTaxTableDate(store.database, '2026-11-30')).toBe('2026-01-01');
});

test('the tables are fetched once a day', async () => {
  const { store, server } = await createStoreWithServer([createTable('2026-09-01')]);
  await refreshTaxTables(store);
  await refreshTaxTables(store);
  expect(server.paths).toEqual(['/tax-tables/latest', '/tax-tables']);

  store.adapters.clock.advance(DAY_MS);
  await refreshTaxTables(store);
  expect(server.paths).toHaveLength(4);
});

const bracket = (upTo) => ({ upTo, ratePct: 9 });

test.each([
  ['an HTML page', '<html>Wi-Fi login</html>'],
  ['an empty body', ''],
  ['an empty object', [{}]],
  ['no brackets', [createTable('2026-09-01', { incomeBrackets: [] })]],
  ['descending limits', [createTable('2026-09-01', { socialBrackets: [9, 5].map(bracket) })]],
  ['an inner null limit', [createTable('2026-09-01', { socialBrackets: [null, 5].map(bracket) })]],
  ['a negative amount', [createTable('2026-09-01', { socialCeiling: -1 })]],
  ['an amount as text', [createTable('2026-09-01', { socialCeiling: '8475.55' })]],
  ['a fraction of a centavo', [createTable('2026-09-01', { socialCeiling: 8475.555 })]],
  ['an impossible date', [createTable('2026-02-30')]],
])('a reply with %s changes no table', async (_name, malformedTables) => {
  const { store, server } = await createStoreWithServer([createTable('2026-09-01')]);
  await refreshTaxTables(store);
  const tablesBefore = listTaxTables(store.database);

  server.tables = malformedTables;
  store.adapters.clock.advance(DAY_MS);
  await expect(refreshTaxTables(store)).rejects.toThrow();
  expect(listTaxTables(store.database)).toEqual(tablesBefore);
});
