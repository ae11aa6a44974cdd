import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useToast } from '~/contexts/ToastContext';
import { MAX_ACTIVE_WORKPLACE_COUNT } from '~/domain/limits';
import { findReachedLimit } from '~/domain/workplaces/activeLimit';
import { useHasProAccess } from '~/hooks/account/usePlan';
import { useWorkplaces } from '~/hooks/useWorkplaces';

export function useActiveLimit() {
  const { t } = useTranslation();
  const router = useRouter();
  const { showToast } = useToast();
  const reachedLimit = findReachedLimit(useWorkplaces(), useHasProAccess());

  /** Returns whether one more workplace can be active. Otherwise opens the paywall or explains. */
  function requestActivation(): boolean {
    if (reachedLimit === 'plan') router.push('/paywall');
    if (reachedLimit === 'device') {
      showToast({
        tone: 'error',
        message: t('workplaces.list.deviceLimit', { max: MAX_ACTIVE_WORKPLACE_COUNT }),
      });
    }
    return reachedLimit === null;
  }

  return { reachedLimit, requestActivation };
}
