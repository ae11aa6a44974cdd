import { useEffect, useEffectEvent, useState } from 'react';

import { StartNowButton } from '~/components/detection/StartNowButton';
import type { ShiftFormState } from '~/hooks/shifts/useShiftForm';
import { useGoBack } from '~/hooks/useGoBack';
import { useToday } from '~/hooks/useToday';
import { useWorkplaceUsage } from '~/hooks/workplaces/useWorkplace';

/** Starting leaves the form, so it is offered only while the form holds nothing to lose. */
export function StartNowShortcut({ state }: { state: ShiftFormState }) {
  const goBack = useEffectEvent(useGoBack());
  const today = useToday();
  const { form, values, isRepeating } = state;
  const { hasOpenShift } = useWorkplaceUsage(values.workplaceId);
  const [isStarted, setIsStarted] = useState(false);
  // Leaves after the reset has rendered; before that, the form would ask about unsaved changes.
  useEffect(() => {
    if (isStarted) goBack();
  }, [isStarted]);

  const hasDetails =
    values.kind === 'extra' ||
    values.notes !== '' ||
    values.amountOverride !== '' ||
    values.procedures.length > 0;
  if (values.date !== today || isRepeating || hasDetails || hasOpenShift) return null;

  function leaveForm() {
    form.reset(undefined, { keepDirtyValues: false });
    setIsStarted(true);
  }

  return (
    <StartNowButton workplaceId={values.workplaceId} variant="secondary" onStarted={leaveForm} />
  );
}
