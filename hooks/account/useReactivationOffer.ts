import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountStore } from '~/contexts/AccountStoreContext';
import { useDialog } from '~/contexts/DialogContext';
import { useHasProAccess } from '~/hooks/account/usePlan';
import { useCommitChange } from '~/hooks/useCommitChange';
import {
  listReactivatableWorkplaces,
  reactivateWorkplaces,
} from '~/services/account/reactivateWorkplaces';
import { createDatabaseContext } from '~/services/databaseContext';
import { formatWorkplaceList } from '~/utils/formatWorkplaceList';

/** Offers the workplaces that a downgrade archived when Pro access returns, from any source. */
export function useReactivationOffer(): void {
  const { t } = useTranslation();
  const { database, adapters } = useAccountStore();
  const { confirm } = useDialog();
  const { commit } = useCommitChange();
  const hasProAccess = useHasProAccess();
  const hadProAccessRef = useRef(hasProAccess);

  const offerReactivation = useEffectEvent(async () => {
    const workplaces = listReactivatableWorkplaces(createDatabaseContext(database, adapters));
    if (workplaces.length === 0) return;
    const isConfirmed = await confirm({
      title: t('plans.reactivation.title'),
      message: t('plans.reactivation.message', { names: formatWorkplaceList(workplaces) }),
      confirmLabel: t('plans.reactivation.confirm'),
      cancelLabel: t('plans.reactivation.decline'),
    });
    if (isConfirmed) commit(reactivateWorkplaces, t('plans.reactivation.done'));
  });

  useEffect(() => {
    if (hasProAccess && !hadProAccessRef.current) offerReactivation();
    hadProAccessRef.current = hasProAccess;
  }, [hasProAccess]);
}
