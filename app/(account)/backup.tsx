import { useTranslation } from 'react-i18next';

import { ExportCard } from '~/components/backup/ExportCard';
import { RestoreCard } from '~/components/backup/RestoreCard';
import { UndoRestoreCard } from '~/components/backup/UndoRestoreCard';
import { Note, Screen } from '~/components/ui';
import { useWorkplaces } from '~/hooks/useWorkplaces';

export default function BackupRoute() {
  const { t } = useTranslation();
  const hasRecords = useWorkplaces().length > 0;
  return (
    <Screen title={t('backup.title')} leading="back">
      <UndoRestoreCard />
      {hasRecords && <ExportCard isPrimary />}
      <RestoreCard isPrimary={!hasRecords} />
      {!hasRecords && <ExportCard isPrimary={false} />}
      <Note icon="shield-lock-outline" text={t('backup.systemBackup')} />
    </Screen>
  );
}
