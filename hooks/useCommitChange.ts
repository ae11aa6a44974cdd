import { useTranslation } from 'react-i18next';

import { useAccountStore } from '~/contexts/AccountStoreContext';
import { useToast } from '~/contexts/ToastContext';
import { isDiskFullError } from '~/database/errors';
import { useDoubleTapGuard } from '~/hooks/useDoubleTapGuard';
import { commitChange } from '~/services/commitChange';
import { type DatabaseContext, StaleUndoError, type Undo } from '~/services/databaseContext';
import { waitForPaint } from '~/utils/waitForPaint';

type ApplyChange<Result> = (context: DatabaseContext) => Result;

/** Runs use cases from screens. A failed change is rolled back, reported and shown as a toast. */
export function useCommitChange() {
  const store = useAccountStore();
  const { t } = useTranslation();
  const { showToast, hideToast } = useToast();
  const { recordTap, isDoubleTap } = useDoubleTapGuard();

  /** Returns null when the change failed. */
  function commit<Result>(applyChange: ApplyChange<Result>, successMessage?: string) {
    try {
      const { result } = commitChange(store, applyChange, waitForPaint);
      recordTap();
      store.adapters.device.playSuccessHaptic();
      // Either call withdraws the undo of an earlier change, which would also revert this one.
      if (successMessage) showToast({ message: successMessage });
      else hideToast();
      return { result };
    } catch (error) {
      if (error instanceof StaleUndoError) {
        showToast({ message: t('common.staleUndo'), tone: 'error' });
        return null;
      }
      store.adapters.crashReporter.reportError(error);
      const messageKey = isDiskFullError(error) ? 'common.diskFull' : 'common.saveFailed';
      showToast({ message: t(messageKey), tone: 'error' });
      return null;
    }
  }

  /** Returns whether the change was committed. The second tap of a double tap is ignored. */
  function commitWithUndo(applyChange: ApplyChange<Undo>, message: string): boolean {
    if (isDoubleTap()) return false;
    const committed = commit(applyChange);
    if (committed) showToast({ message, onUndo: () => commit(committed.result) });
    return committed !== null;
  }

  return { commit, commitWithUndo };
}
