import { useTranslation } from 'react-i18next';

import { Banner, Button, ListGroup, ListRow, Note, Sheet } from '~/components/ui';
import type { BackupPreview } from '~/hooks/backup/useBackupFile';
import { useRestoreBackup } from '~/hooks/backup/useRestore';
import { useFormatter } from '~/hooks/useFormatter';
import { useInstantFormatter } from '~/hooks/useInstantFormatter';

interface RestorePreviewSheetProps {
  preview: BackupPreview;
  onRestored(): void;
  onClose(): void;
}

export function RestorePreviewSheet({ preview, onRestored, onClose }: RestorePreviewSheetProps) {
  const { t } = useTranslation();
  const { formatNumber, formatShortDateWithYear } = useFormatter();
  const { formatDateTime } = useInstantFormatter();
  const { restore, isRestoring } = useRestoreBackup(preview.records, onRestored);
  const { tables, replacesRecords, shiftDateRange, overLimitWorkplaceCount } = preview.summary;

  return (
    <Sheet
      title={t('backup.preview.title')}
      subtitle={t('backup.preview.exportedAt', { date: formatDateTime(preview.exportedAt) })}
      onClose={onClose}
      footer={
        <Button
          label={t(isRestoring ? 'backup.preview.busy' : 'backup.preview.confirm')}
          isLoading={isRestoring}
          onPress={restore}
        />
      }>
      {replacesRecords && <Banner message={t('backup.preview.replaceWarning')} />}
      {overLimitWorkplaceCount > 0 && (
        <Banner
          tone="neutral"
          icon="archive-outline"
          message={t('backup.preview.planLimit', { count: overLimitWorkplaceCount })}
        />
      )}
      {shiftDateRange && (
        <Note
          icon="calendar-range"
          text={t('backup.preview.dateRange', {
            from: formatShortDateWithYear(shiftDateRange.fromDate),
            to: formatShortDateWithYear(shiftDateRange.toDate),
          })}
        />
      )}
      <ListGroup>
        {tables.map(({ tableKey, fileCount, currentCount }) => (
          <ListRow
            key={tableKey}
            title={t(`backup.tables.${tableKey}`)}
            subtitle={
              replacesRecords && currentCount !== fileCount
                ? t('backup.preview.currentCount', { total: formatNumber(currentCount) })
                : undefined
            }
            amount={formatNumber(fileCount)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
