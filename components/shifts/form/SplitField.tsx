import { useTranslation } from 'react-i18next';

import { ListGroup, SwitchField } from '~/components/ui';
import { getMonthOfDate } from '~/domain/dates';
import { getWindowHours, selectTerms } from '~/domain/workplaces/payTerms';
import type { ShiftFormState } from '~/hooks/shifts/useShiftForm';

export function SplitField({
  state: { form, values, workplace, preview },
}: {
  state: ShiftFormState;
}) {
  const { t } = useTranslation();
  if (!workplace || !preview || preview.splitCount < 2) return null;
  const hours = getWindowHours(selectTerms(workplace.terms, getMonthOfDate(values.date)));
  return (
    <ListGroup>
      <SwitchField
        control={form.control}
        name="shouldSplit"
        icon="call-split"
        label={t('shifts.split.offer', { count: preview.splitCount })}
        hint={t('shifts.split.hint', { hours })}
      />
    </ListGroup>
  );
}
