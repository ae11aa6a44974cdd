import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup, ListRow } from '~/components/ui';
import { MonthPromptSheet } from '~/components/workplaces/MonthPromptSheet';
import { useDialog } from '~/contexts/DialogContext';
import type { Month } from '~/domain/dates';
import { selectTerms } from '~/domain/workplaces/payTerms';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';
import { useCommitChange } from '~/hooks/useCommitChange';
import { useGoBack } from '~/hooks/useGoBack';
import { useCurrentMonth } from '~/hooks/useToday';
import { useWorkplaceUsage } from '~/hooks/workplaces/useWorkplace';
import { archiveWorkplace } from '~/services/workplaces/archiveWorkplace';
import { deleteWorkplace } from '~/services/workplaces/saveWorkplace';

/** Archiving, and deletion while nothing is recorded. */
export function RemovalActions({ workplace }: { workplace: WorkplaceWithTerms }) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { confirm } = useDialog();
  const { commit, commitWithUndo } = useCommitChange();
  const { hasRecords, hasOpenShift, upcomingShiftCount } = useWorkplaceUsage(workplace.id);
  const currentMonth = useCurrentMonth();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const canArchive = !workplace.archived || workplace.archivedByDowngrade;
  if (!canArchive && hasRecords) return null;

  const minMonth = selectTerms(workplace.terms, currentMonth).validFromMonth;
  const archiveLabel = workplace.archived
    ? t('workplaces.archive.endJob')
    : t('workplaces.archive.action');
  const upcomingShiftsWarning =
    upcomingShiftCount > 0
      ? t('workplaces.archive.upcomingShifts', { count: upcomingShiftCount })
      : '';

  function archive(lastMonth: Month) {
    const isArchived = commitWithUndo(
      (context) => archiveWorkplace(context, workplace.id, lastMonth),
      t('workplaces.archive.done')
    );
    if (isArchived && hasOpenShift) router.push('/review');
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('workplaces.delete.title', { name: workplace.name }),
      message: t('workplaces.delete.message'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (
      isConfirmed &&
      commit((context) => deleteWorkplace(context, workplace.id), t('workplaces.delete.done'))
    )
      goBack();
  }

  return (
    <View className="mt-2">
      <ListGroup>
        {canArchive && (
          <ListRow
            icon="archive-outline"
            title={archiveLabel}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {!hasRecords && (
          <ListRow
            icon="trash-can-outline"
            isDestructive
            title={t('workplaces.delete.action')}
            onPress={confirmDeletion}
          />
        )}
      </ListGroup>
      {isSheetOpen && (
        <MonthPromptSheet
          title={archiveLabel}
          message={`${t('workplaces.archive.message')} ${upcomingShiftsWarning}`.trim()}
          label={t('workplaces.archive.lastMonth')}
          confirmLabel={t('workplaces.archive.confirm')}
          initialMonth={minMonth > currentMonth ? minMonth : currentMonth}
          minMonth={minMonth}
          onConfirm={archive}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
