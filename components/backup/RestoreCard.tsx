import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BackupCard } from '~/components/backup/BackupCard';
import { RestorePreviewSheet } from '~/components/backup/RestorePreviewSheet';
import { Banner, Button } from '~/components/ui';
import { useBackupFile } from '~/hooks/backup/useBackupFile';

export function RestoreCard({ isPrimary }: { isPrimary: boolean }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { preview, errorMessage, isChecking, pickFile, closePreview } = useBackupFile();

  /** Restoring into an empty account ends onboarding, so its screen leaves the history. */
  function finishRestore() {
    closePreview();
    if (preview?.summary.replacesRecords) return;
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
  }

  return (
    <BackupCard
      icon="tray-arrow-down"
      title={t('backup.restore.title')}
      message={t('backup.restore.message')}>
      {errorMessage ? (
        <Banner tone="danger" title={t('backup.refused')} message={errorMessage} />
      ) : null}
      <Button
        label={t(isChecking ? 'backup.restore.busy' : 'backup.restore.action')}
        variant={isPrimary ? 'primary' : 'secondary'}
        isLoading={isChecking}
        onPress={pickFile}
      />
      {preview && (
        <RestorePreviewSheet preview={preview} onRestored={finishRestore} onClose={closePreview} />
      )}
    </BackupCard>
  );
}
