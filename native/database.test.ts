import { sql } from 'drizzle-orm';

import { migrateDatabase } from '~/database/migrate';
import { getProfile, updateProfile } from '~/database/queries/profile';
import { deleteDatabase, openDatabase } from '~/native/database';
import { connections } from '~/test/fakeExpoSqlite';

const mockFilePaths = new Set();

jest.mock('expo-sqlite', () => require('~/test/fakeExpoSqlite'));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents' },
  File: function File(...segments) {
    const filePath = segments.join('/');
    return { exists: mockFilePaths.has(filePath), delete: () => mockFilePaths.delete(filePath) };
  },
}));

beforeEach(() => {
  connections.clear();
  mockFilePaths.clear();
});

async function openMigratedDatabase(accountId) {
  const { database } = await openDatabase(accountId);
  await migrateDatabase(database);
  return database;
}

test('each account has its own file', async () => {
  const firstDatabase = await openMigratedDatabase('first');
  const secondDatabase = await openMigratedDatabase('second');

  updateProfile(firstDatabase, { dependents: 2 });

  expect(getProfile(firstDatabase).dependents).toBe(2);
  expect(getProfile(secondDatabase).dependents).toBe(0);
});

test('the connection is exclusive to the caller, enforces foreign keys and waits for locks', async () => {
  const { database } = await openDatabase('first');

  expect(connections.get('account-first.db').options).toEqual({ useNewConnection: true });
  expect(database.get(sql`PRAGMA foreign_keys`)).toEqual({ foreign_keys: 1 });
  expect(database.get(sql`PRAGMA busy_timeout`)).toEqual({ timeout: 5000 });
});

test('no statement stays open after reads, writes and failures', async () => {
  const database = await openMigratedDatabase('first');

  updateProfile(database, { dependents: 2 });
  getProfile(database);
  expect(() => updateProfile(database, { dependents: -1 })).toThrow('CHECK constraint failed');

  expect(connections.get('account-first.db').openStatementCount).toBe(0);
});

test("deletion removes the account's file and write-ahead log, and no other file", async () => {
  ['account-first.db', 'account-first.db-wal', 'account-second.db'].forEach((fileName) =>
    mockFilePaths.add(`documents/SQLite/${fileName}`)
  );

  await deleteDatabase('first');

  expect([...mockFilePaths]).toEqual(['documents/SQLite/account-second.db']);
});
