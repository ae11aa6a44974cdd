import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAccountStore } from '~/contexts/AccountStoreContext';
import { useSession } from '~/contexts/SessionContext';
import { listWorkplaces } from '~/database/queries/workplaces';

/** Opens onboarding after a sign-in to an account that has no workplace. */
export function useOnboardingRedirect(): void {
  const router = useRouter();
  const { database } = useAccountStore();
  const { isNew = false } = useSession();
  const [needsOnboarding] = useState(() => isNew && listWorkplaces(database).length === 0);

  useEffect(() => {
    if (needsOnboarding) router.replace('/onboarding');
  }, [needsOnboarding, router]);
}
