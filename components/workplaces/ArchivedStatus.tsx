import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '~/components/ui';
import { MonthPromptSheet } from '~/components/workplaces/MonthPromptSheet';
import type { Month } from '~/domain/dates';
import { getLatestTerms } from '~/domain/workplaces/termsHistory';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';
import { useCommitChange } from '~/hooks/useCommitChange';
import { useCurrentMonth } from '~/hooks/useToday';
import { useActiveLimit } from '~/hooks/workplaces/useActiveLimit';
import { reactivateWorkplace } from '~/services/workplaces/archiveWorkplace';

export function ArchivedStatus({ workplace }: { workplace: WorkplaceWithTerms }) {
  const { t } = useTranslation();
  const { commit } = useCommitChange();
  const { requestActivation } = useActiveLimit();
  const currentMonth = useCurrentMonth();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const endMonth = getLatestTerms(workplace.terms).validToMonth;

  function reactivate(fromMonth: Month) {
    commit(
      (context) => reactivateWorkplace(context, workplace.id, fromMonth),
      t('workplaces.reactivate.done')
    );
  }

  function startReactivation() {
    if (!requestActivation()) return;
    if (endMonth === null) reactivate(currentMonth);
    else setIsSheetOpen(true);
  }

  return (
    <>
      <Banner
        icon="archive-outline"
        title={t('workplaces.archive.status')}
        message={
          workplace.archivedByDowngrade
            ? t('workplaces.archive.downgradeMessage')
            : t('workplaces.archive.statusMessage')
        }
      />
      <Button
        icon="archive-arrow-up-outline"
        label={t('workplaces.reactivate.action')}
        onPress={startReactivation}
      />
      {isSheetOpen && endMonth && (
        <MonthPromptSheet
          title={t('workplaces.reactivate.action')}
          message={t('workplaces.reactivate.message')}
          label={t('workplaces.terms.fromMonth')}
          confirmLabel={t('workplaces.reactivate.confirm')}
          initialMonth={endMonth > currentMonth ? endMonth : currentMonth}
          minMonth={endMonth}
          onConfirm={reactivate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
