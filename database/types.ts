import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';

/** Synchronous, on one connection: statements inside `transaction` all join it. */
export type AppDatabase = ExpoSQLiteDatabase;
