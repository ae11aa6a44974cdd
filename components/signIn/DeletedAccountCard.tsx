import { useTranslation } from 'react-i18next';

import { BackupCard } from '~/components/backup/BackupCard';
import { Button } from '~/components/ui';
import { useDialog } from '~/contexts/DialogContext';
import { usePlatform } from '~/contexts/PlatformContext';
import { useBlockingMutation } from '~/hooks/useBlockingMutation';
import { useShareErrorHandler } from '~/hooks/useShareErrorHandler';
import { wipeAccount } from '~/services/account/wipeAccount';
import { openAccountStore } from '~/services/accountStore';
import { shareBackup } from '~/services/backup/shareBackup';

/** Exports or erases the records of an account that was deleted on another phone. */
export function DeletedAccountCard({ accountId }: { accountId: string }) {
  const { t } = useTranslation();
  const { adapters } = usePlatform();
  const { confirm } = useDialog();
  const onError = useShareErrorHandler();
  const { mutate: exportRecords, isPending: isExporting } = useBlockingMutation(async () =>
    shareBackup(await openAccountStore(adapters, accountId))
  );

  async function confirmErasure() {
    const isConfirmed = await confirm({
      title: t('account.deletedElsewhere.eraseTitle'),
      message: t('account.deletedElsewhere.eraseMessage'),
      confirmLabel: t('account.deletedElsewhere.eraseConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await wipeAccount(adapters, accountId);
  }

  return (
    <BackupCard
      icon="account-off-outline"
      tone="warning"
      title={t('account.deletedElsewhere.title')}
      message={t('account.deletedElsewhere.message')}>
      <Button
        label={t(isExporting ? 'backup.export.busy' : 'backup.export.title')}
        isLoading={isExporting}
        onPress={() => exportRecords(undefined, { onError })}
      />
      <Button
        variant="text"
        label={t('account.deletedElsewhere.erase')}
        disabled={isExporting}
        onPress={confirmErasure}
      />
    </BackupCard>
  );
}
