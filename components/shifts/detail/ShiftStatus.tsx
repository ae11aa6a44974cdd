import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { OpenShiftCard } from '~/components/detection/OpenShiftCard';
import { StartNowButton } from '~/components/detection/StartNowButton';
import { MarkPaidButton } from '~/components/money/MarkPaidButton';
import { ShiftAmountCard } from '~/components/shifts/detail/ShiftAmountCard';
import { Banner, Button } from '~/components/ui';
import { useCommitChange } from '~/hooks/useCommitChange';
import { answerReview } from '~/services/detection/answerReview';
import type { ShiftDetail } from '~/services/shifts/readShiftDetail';
import { revertTransfer } from '~/services/shifts/transferShift';

function TransferStatus({ detail }: { detail: ShiftDetail }) {
  const { t } = useTranslation();
  const { commitWithUndo } = useCommitChange();
  const { shift, workplace, hasDuplicate } = detail;
  return (
    <>
      <Banner
        tone="neutral"
        icon="account-arrow-right-outline"
        title={t('shifts.transfer.to', { name: shift.transferredTo })}
        message={t(hasDuplicate ? 'shifts.transfer.replaced' : 'shifts.transfer.notCounted')}
      />
      {!hasDuplicate && !workplace.archived && (
        <Button
          variant="secondary"
          icon="undo"
          label={t('shifts.transfer.revert')}
          onPress={() =>
            commitWithUndo(
              (context) => revertTransfer(context, shift.id),
              t('shifts.transfer.reverted')
            )
          }
        />
      )}
    </>
  );
}

function ReviewPrompt({ detail }: { detail: ShiftDetail }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { commitWithUndo } = useCommitChange();
  const { shift, workplace, reviewKind, hasDuplicate } = detail;
  if (reviewKind === null) return null;

  if (reviewKind !== 'missedPlannedShift' || hasDuplicate) {
    return (
      <Banner
        icon="help-circle-outline"
        message={t(
          shift.needsConfirmation ? 'shifts.detail.unconfirmed' : 'shifts.detail.doubtful'
        )}
        actionLabel={t('shifts.detail.review')}
        onPress={() => router.navigate('/review')}
      />
    );
  }
  if (workplace.archivedByDowngrade) return null;
  return (
    <>
      <Banner icon="help-circle-outline" message={t('shifts.detail.notDetected')} />
      <Button
        icon="check"
        label={t('shifts.detail.markWorked')}
        onPress={() =>
          commitWithUndo(
            (context) => answerReview(context, shift.id, 'worked'),
            t('shifts.detail.markedWorked')
          )
        }
      />
    </>
  );
}

/** The shift's amount or timer, and the action that its state calls for. */
export function ShiftStatus({ detail }: { detail: ShiftDetail }) {
  const { shift, workplace, canStartNow } = detail;
  return (
    <>
      {shift.transferredTo !== null && <TransferStatus detail={detail} />}
      {shift.status === 'open' && <OpenShiftCard shift={shift} workplace={workplace} />}
      {shift.status !== 'open' && shift.transferredTo === null && (
        <ShiftAmountCard detail={detail} />
      )}
      <ReviewPrompt detail={detail} />
      {canStartNow && !workplace.archived && (
        <StartNowButton workplaceId={workplace.id} plannedShiftId={shift.id} />
      )}
      <MarkPaidButton shift={shift} />
    </>
  );
}
