import { StartNowButton } from '~/components/detection/StartNowButton';
import type { useShiftForm } from '~/components/shifts/form/useShiftForm';
import { listOpenShifts } from '~/database/queries/shifts';
import { useDatabaseQuery, useToday } from '~/hooks/useDatabaseQuery';
import { useGoBack } from '~/hooks/useGoBack';

/** Starting leaves the form, so it is offered only while the form holds nothing to lose. */
export function StartNowShortcut({ state }: { state: ReturnType<typeof useShiftForm> }) {
  const goBack = useGoBack();
  const today = useToday();
  const openShifts = useDatabaseQuery(['openShifts'], ({ database }) => listOpenShifts(database));
  const { form, values, isRepeating } = state;
  const hasDetails =
    values.kind === 'extra' ||
    values.notes !== '' ||
    values.amountOverride !== '' ||
    values.procedures.length > 0;
  const isOpen = openShifts.some(({ workplaceId }) => workplaceId === values.workplaceId);
  if (values.date !== today || isRepeating || hasDetails || isOpen) return null;

  function leaveForm() {
    form.reset(undefined, { keepDirtyValues: false });
    goBack();
  }

  return (
    <StartNowButton workplaceId={values.workplaceId} variant="secondary" onStarted={leaveForm} />
  );
}
