import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackupCard } from '~/components/backup/BackupCard';
import { Button } from '~/components/ui';
import { useDialog } from '~/contexts/DialogContext';
import { useUndoRestore } from '~/hooks/backup/useRestore';
import { useInstantFormatter } from '~/hooks/useInstantFormatter';

/** Shown while the copy from before the latest restore exists. */
export function UndoRestoreCard() {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { formatDateTime } = useInstantFormatter();
  const { restoredAt, isUndoing, undo, discardUndoCopy } = useUndoRestore();
  if (restoredAt === null) return null;

  async function confirmAction(action: 'revert' | 'discard', runAction: () => void) {
    const isConfirmed = await confirm({
      title: t(`backup.undo.${action}.title`),
      message: t(`backup.undo.${action}.message`),
      confirmLabel: t(`backup.undo.${action}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) runAction();
  }

  return (
    <BackupCard
      icon="check-circle-outline"
      tone="success"
      title={t('backup.undo.title')}
      subtitle={formatDateTime(restoredAt)}
      message={t('backup.undo.message')}>
      <View className="-mb-2">
        <Button
          label={t('backup.undo.revert.action')}
          variant="secondary"
          icon="undo-variant"
          isLoading={isUndoing}
          onPress={() => confirmAction('revert', undo)}
        />
        <Button
          label={t('backup.undo.discard.action')}
          variant="text"
          size="small"
          disabled={isUndoing}
          onPress={() => confirmAction('discard', discardUndoCopy)}
        />
      </View>
    </BackupCard>
  );
}
