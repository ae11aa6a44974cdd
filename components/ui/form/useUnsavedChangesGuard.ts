import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { useDialog } from '~/contexts/DialogContext';

/** Asks before the back button, the back gesture or Android's back key removes a changed form. */
export function useUnsavedChangesGuard(isDirty: boolean, isSaved: () => boolean) {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const navigation = useNavigation();

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isSaved() ||
      (await confirm({
        title: t('common.unsavedChanges.title'),
        message: t('common.unsavedChanges.message'),
        confirmLabel: t('common.unsavedChanges.discard'),
        cancelLabel: t('common.unsavedChanges.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });
}
