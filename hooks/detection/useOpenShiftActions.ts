import { useTranslation } from 'react-i18next';

import { useToast } from '~/contexts/ToastContext';
import { useCommitChange } from '~/hooks/useCommitChange';
import { useDoubleTapGuard } from '~/hooks/useDoubleTapGuard';
import { closeShiftNow } from '~/services/detection/closeShift';
import { type StartNowInput, startShiftNow } from '~/services/detection/startShiftNow';

export function useOpenShiftActions() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { commit } = useCommitChange();
  const { isDoubleTap } = useDoubleTapGuard();

  /** Returns whether a shift started. */
  function startNow(input: StartNowInput): boolean {
    if (isDoubleTap()) return false;
    const result = commit((context) => startShiftNow(context, input))?.result;
    if (!result) return false;
    const hasStarted = result === 'started';
    showToast({
      message: t(`detection.startNow.${result}`),
      tone: hasStarted ? undefined : 'error',
    });
    return hasStarted;
  }

  /** Returns whether `shiftId` ceased to exist. */
  function closeNow(shiftId: string): boolean {
    if (isDoubleTap()) return false;
    const closed = commit((context) => closeShiftNow(context, shiftId))?.result;
    if (!closed) return false;
    showToast({
      message: t(`detection.openShift.closeResult.${closed.result}`),
      onUndo: () => commit(closed.undo),
    });
    return closed.isShiftRemoved;
  }

  return { startNow, closeNow };
}
