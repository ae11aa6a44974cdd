import { useTranslation } from 'react-i18next';

import { useAccountStore } from '~/contexts/AccountStoreContext';
import { useDialog } from '~/contexts/DialogContext';
import type { ReviewAnswer, ReviewCase } from '~/domain/detection/reviewCases';
import { useCommitChange } from '~/hooks/useCommitChange';
import { useDatabaseQuery } from '~/hooks/useDatabaseQuery';
import {
  answerReview,
  deletesUserData,
  markMissedShiftsWorked,
} from '~/services/detection/answerReview';
import { countReviewCases, listReviewCases } from '~/services/detection/reviewCases';

export function useReviewCount(): number {
  return useDatabaseQuery(['reviewCount'], countReviewCases);
}

export function useReviewCases(): ReviewCase[] {
  return useDatabaseQuery(['reviewCases'], listReviewCases);
}

export function useReviewActions() {
  const { t } = useTranslation();
  const { database } = useAccountStore();
  const { confirm } = useDialog();
  const { commitWithUndo } = useCommitChange();

  function confirmDeletion() {
    return confirm({
      title: t('review.deletion.title'),
      message: t('review.deletion.message'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
  }

  async function submitAnswer({ shift }: ReviewCase, answer: ReviewAnswer) {
    if (deletesUserData(database, shift, answer) && !(await confirmDeletion())) return;
    commitWithUndo(
      (context) => answerReview(context, shift.id, answer),
      t(`review.results.${answer}`)
    );
  }

  function markAllWorked() {
    commitWithUndo(markMissedShiftsWorked, t('review.allWorked.result'));
  }

  return { submitAnswer, markAllWorked };
}
