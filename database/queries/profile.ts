import { type Profile, profile } from '~/database/schema';
import type { AppDatabase } from '~/database/types';

const DEFAULT_PROFILE: Profile = {
  id: 1,
  name: '',
  crm: '',
  dependents: 0,
  lastExportAt: null,
};

export function getProfile(database: AppDatabase): Profile {
  return database.select().from(profile).get() ?? DEFAULT_PROFILE;
}

export function updateProfile(database: AppDatabase, changes: Partial<Omit<Profile, 'id'>>): void {
  database
    .insert(profile)
    .values({ ...DEFAULT_PROFILE, ...changes })
    .onConflictDoUpdate({ target: profile.id, set: changes })
    .run();
}
