import { listWorkplaces } from '~/database/queries/workplaces';
import { openAccountStore } from '~/services/accountStore';
import { createDatabaseContext } from '~/services/databaseContext';
import { createTestAdapters } from '~/test/createTestAdapters';
import { insertWorkplace } from '~/test/factories';

test('concurrent opens share one connection', async () => {
  const adapters = await createTestAdapters();

  const stores = await Promise.all([
    openAccountStore(adapters, 'a'),
    openAccountStore(adapters, 'a'),
  ]);

  expect(stores[0]).toBe(stores[1]);
});

test("an account does not see another account's data", async () => {
  const adapters = await createTestAdapters();
  const firstStore = await openAccountStore(adapters, 'a');
  insertWorkplace(createDatabaseContext(firstStore.database, adapters));

  const secondStore = await openAccountStore(adapters, 'b');

  expect(listWorkplaces(secondStore.database)).toEqual([]);
});

test('a migration that fails at any statement succeeds on the next open', async () => {
  const adapters = await createTestAdapters();
  let statementCount = 0;
  const stopCounting = adapters.databases.onStatement(() => statementCount++);
  await openAccountStore(adapters, 'reference');
  stopCounting();
  expect(statementCount).toBeGreaterThan(20);

  for (let failingIndex = 0; failingIndex < statementCount; failingIndex++) {
    const accountId = `account-${failingIndex}`;
    let index = 0;
    const stopFailing = adapters.databases.onStatement(() => {
      if (index++ === failingIndex) throw new Error('injected failure');
    });
    await expect(openAccountStore(adapters, accountId)).rejects.toThrow();
    stopFailing();

    const { database } = await openAccountStore(adapters, accountId);
    expect(listWorkplaces(database)).toEqual([]);
  }
});
