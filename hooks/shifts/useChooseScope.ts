import { useTranslation } from 'react-i18next';

import { useDialog } from '~/contexts/DialogContext';
import type { RecurrenceScope } from '~/domain/shifts/recurrence';

/** Returns a function that asks how far an edit or deletion reaches; null means cancelled. */
export function useChooseScope() {
  const { t } = useTranslation();
  const { choose } = useDialog();
  return (action: 'edit' | 'delete') => {
    const variant = action === 'delete' ? 'danger' : 'secondary';
    return choose<RecurrenceScope>({
      title: t(`shifts.scope.${action}Title`),
      message: t('shifts.scope.message'),
      choices: [
        { value: 'single', label: t('shifts.scope.single'), variant },
        { value: 'following', label: t('shifts.scope.following'), variant },
      ],
    });
  };
}
