import { useTranslation } from 'react-i18next';

import { useDialog } from '~/contexts/DialogContext';

/** Returns a function that asks whether to discard unsaved changes. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  return () =>
    confirm({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.unsavedChanges.discard'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      isDestructive: true,
    });
}
