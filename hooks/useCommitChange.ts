import { useTranslation } from 'react-i18next';

import { useAccountStore } from '~/contexts/AccountStoreContext';
import { useToast } from '~/contexts/ToastContext';
import { isDiskFullError } from '~/database/errors';
import { commitChange } from '~/services/commitChange';
import type { DatabaseContext, Undo } from '~/services/databaseContext';

type ApplyChange<Result> = (context: DatabaseContext) => Result;

/** Runs use cases from screens. A failed change is rolled back, reported and shown as a toast. */
export function useCommitChange() {
  const store = useAccountStore();
  const { t } = useTranslation();
  const { showToast } = useToast();

  /** Returns null when the change failed. */
  function commit<Result>(applyChange: ApplyChange<Result>, successMessage?: string) {
    try {
      const { result } = commitChange(store, applyChange);
      store.adapters.device.playSuccessHaptic();
      if (successMessage) showToast({ message: successMessage });
      return { result };
    } catch (error) {
      store.adapters.crashReporter.reportError(error);
      const messageKey = isDiskFullError(error) ? 'common.diskFull' : 'common.saveFailed';
      showToast({ message: t(messageKey), tone: 'error' });
      return null;
    }
  }

  /** Returns whether the change was committed. */
  function commitWithUndo(applyChange: ApplyChange<Undo>, message: string): boolean {
    const committed = commit(applyChange);
    if (committed) showToast({ message, onUndo: () => commit(committed.result) });
    return committed !== null;
  }

  return { commit, commitWithUndo };
}
