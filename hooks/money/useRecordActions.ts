import { useCommitChange } from '~/hooks/useCommitChange';
import { useGoBack, useLeaveSavedForm } from '~/hooks/useGoBack';
import type { DatabaseContext, Undo } from '~/services/databaseContext';

/** Commits a form's change and leaves the form. After a failure the form stays as it is. */
export function useRecordActions(form: { reset(): void }) {
  const { commit, commitWithUndo } = useCommitChange();
  const goBack = useGoBack();
  const leaveSavedForm = useLeaveSavedForm();

  /** Returns whether the change was committed. */
  function saveAndLeave(applyChange: (context: DatabaseContext) => void, message: string) {
    const isSaved = commit(applyChange, message) !== null;
    if (isSaved) leaveSavedForm();
    return isSaved;
  }

  function deleteAndLeave(applyChange: (context: DatabaseContext) => Undo, message: string) {
    if (!commitWithUndo(applyChange, message)) return;
    form.reset();
    goBack();
  }

  return { saveAndLeave, deleteAndLeave };
}
