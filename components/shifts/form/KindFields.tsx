import { useTranslation } from 'react-i18next';

import { ChoiceField, TextField } from '~/components/ui';
import { SHIFT_KINDS } from '~/domain/shifts/shift';
import type { ShiftFormState } from '~/hooks/shifts/useShiftForm';

export function KindFields({ state: { form, needsContractHours } }: { state: ShiftFormState }) {
  const { t } = useTranslation();
  return (
    <>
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
