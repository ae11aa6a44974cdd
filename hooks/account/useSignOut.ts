import { useTranslation } from 'react-i18next';

import { useAccountStore } from '~/contexts/AccountStoreContext';
import { useDialog } from '~/contexts/DialogContext';
import { getDeletionStage, setDeletionStage } from '~/services/account/deletionState';
import { signOut } from '~/services/account/session';
import { wipeAccount } from '~/services/account/wipeAccount';

/** Returns a function that signs out after a confirmation. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { accountId, adapters } = useAccountStore();
  const { choose, confirm } = useDialog();

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
    });
    if (isConfirmed) await signOut(adapters, 'requested');
  }

  /** Signing out discards the only token that can learn the outcome of the deletion. */
  async function resolvePendingDeletion() {
    const choice = await choose({
      title: t('settings.signOut.pendingDeletion.title'),
      message: t('settings.signOut.pendingDeletion.message'),
      choices: [
        { value: 'erase', label: t('settings.signOut.pendingDeletion.erase'), variant: 'danger' },
        { value: 'keep', label: t('settings.signOut.pendingDeletion.keep'), variant: 'secondary' },
      ],
    });
    if (choice === 'erase') {
      await wipeAccount(adapters, accountId, 'requested');
    } else if (choice === 'keep') {
      setDeletionStage(adapters.deviceStore, accountId, null);
      await signOut(adapters, 'requested');
    }
  }

  return () =>
    getDeletionStage(adapters.deviceStore, accountId) === null
      ? confirmSignOut()
      : resolvePendingDeletion();
}
