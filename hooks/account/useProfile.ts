import { getProfile } from '~/database/queries/profile';
import type { Profile } from '~/database/schema';
import { useDatabaseQuery } from '~/hooks/useDatabaseQuery';

export function useProfile(): Profile {
  return useDatabaseQuery(['profile'], ({ database }) => getProfile(database));
}
