import { useTranslation } from 'react-i18next';

import type { useShiftForm } from '~/components/shifts/form/useShiftForm';
import { ChoiceField, ListGroup, SwitchField, TextField } from '~/components/ui';
import { getMonthOfDate } from '~/domain/dates';
import { SHIFT_KINDS } from '~/domain/shifts/shift';
import { getWindowHours, selectTerms } from '~/domain/workplaces/payTerms';

/** The choices that change a shift's amount: the split, extra or workload, and contracted hours. */
export function PayFields({ state }: { state: ReturnType<typeof useShiftForm> }) {
  const { t } = useTranslation();
  const { form, values, workplace, preview, needsContractHours } = state;
  return (
    <>
      {workplace && preview && preview.splitCount > 1 && (
        <ListGroup>
          <SwitchField
            control={form.control}
            name="shouldSplit"
            icon="call-split"
            label={t('shifts.split.offer', { count: preview.splitCount })}
            hint={t('shifts.split.hint', {
              hours: getWindowHours(selectTerms(workplace.terms, getMonthOfDate(values.date))),
            })}
          />
        </ListGroup>
      )}
      <ChoiceField
        control={form.control}
        name="kind"
        variant="segments"
        label={t('shifts.kind.label')}
        options={SHIFT_KINDS.map((value) => ({ value, label: t(`shifts.kind.${value}`) }))}
      />
      {needsContractHours && (
        <TextField
          control={form.control}
          name="contractHours"
          label={t('shifts.form.contractHours')}
          hint={t('shifts.form.contractHoursHint')}
          inputMode="numeric"
          suffix="h"
        />
      )}
    </>
  );
}
