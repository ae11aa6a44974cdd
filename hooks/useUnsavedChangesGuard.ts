import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useConfirmDiscard } from '~/hooks/useConfirmDiscard';

/** Asks before the back button, the back gesture or Android's back key removes a changed form. */
export function useUnsavedChangesGuard(isDirty: boolean, isSaved: () => boolean) {
  const confirmDiscard = useConfirmDiscard();
  const navigation = useNavigation();

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave = isSaved() || (await confirmDiscard());
    if (canLeave) navigation.dispatch(data.action);
  });
}
