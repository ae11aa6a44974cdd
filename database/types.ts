import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';

/** Synchronous, on one connection: every statement inside `runTransaction` joins it. */
export type AppDatabase = ExpoSQLiteDatabase;
