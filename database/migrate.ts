import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import migrations from '~/database/migrations/migrations';
import type { AppDatabase } from '~/database/types';

/** Applies all pending migrations in one transaction. */
export function migrateDatabase(database: AppDatabase): Promise<void> {
  return migrate(database, migrations);
}
