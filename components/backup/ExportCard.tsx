import { useTranslation } from 'react-i18next';

import { BackupCard } from '~/components/backup/BackupCard';
import { Button } from '~/components/ui';
import { useExportBackup } from '~/hooks/backup/useExportBackup';
import { useInstantFormatter } from '~/hooks/useInstantFormatter';

export function ExportCard({ isPrimary }: { isPrimary: boolean }) {
  const { t } = useTranslation();
  const { formatDateTime } = useInstantFormatter();
  const { lastExportAt, isExporting, exportBackup } = useExportBackup();
  return (
    <BackupCard
      icon="tray-arrow-up"
      title={t('backup.export.title')}
      subtitle={
        lastExportAt === null
          ? t('backup.export.never')
          : t('backup.export.last', { date: formatDateTime(lastExportAt) })
      }
      message={t('backup.export.message')}>
      <Button
        label={t(isExporting ? 'backup.export.busy' : 'backup.export.action')}
        variant={isPrimary ? 'primary' : 'secondary'}
        isLoading={isExporting}
        onPress={exportBackup}
      />
    </BackupCard>
  );
}
