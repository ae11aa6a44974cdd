import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField, MoreOptions, TextField } from '~/components/ui';
import type { ShiftFormState } from '~/hooks/shifts/useShiftForm';

interface OptionalShiftFieldsProps {
  state: ShiftFormState;
  isInitiallyOpen: boolean;
}

/** Subscribes to the errors itself, so that validation does not render the whole form again. */
export function OptionalShiftFields({ state, isInitiallyOpen }: OptionalShiftFieldsProps) {
  const { t } = useTranslation();
  const { control } = state.form;
  const { errors } = useFormState({ control });

  return (
    <MoreOptions
      label={t('shifts.form.moreOptions')}
      isInitiallyOpen={isInitiallyOpen}
      hasError={Boolean(errors.amountOverride ?? errors.notes)}>
      <AmountField
        control={control}
        name="amountOverride"
        label={t(state.isRepeating ? 'shifts.form.overrideEach' : 'shifts.form.override')}
        hint={t('shifts.form.overrideHint')}
        placeholder={t('shifts.form.overridePlaceholder')}
      />
      <TextField control={control} name="notes" label={t('shifts.form.notes')} multiline />
    </MoreOptions>
  );
}
