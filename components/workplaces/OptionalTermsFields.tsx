import { useTranslation } from 'react-i18next';

import { AmountField, ListGroup, MoreOptions, SwitchField, TextField } from '~/components/ui';
import { useFormSection } from '~/hooks/workplaces/useFormSection';

const SPECIAL_RATES = ['nightRate', 'weekendRate', 'weekendNightRate'] as const;

/** Contracted hours, and for hourly or per-shift pay also the night and weekend rates. */
export function OptionalTermsFields() {
  const { t } = useTranslation();
  const { control, values, errors } = useFormSection('terms');
  const isMonthly = values.payType === 'monthly';

  const contractHoursField = (
    <TextField
      control={control}
      name="terms.contractHours"
      label={t('workplaces.terms.contractHours')}
      hint={isMonthly ? t('workplaces.terms.contractHoursHint') : undefined}
      inputMode="numeric"
      suffix="h"
    />
  );
  if (isMonthly) return contractHoursField;

  const optionalNames = [...SPECIAL_RATES, 'contractHours'] as const;
  return (
    <MoreOptions
      label={t('workplaces.terms.specialRates')}
      isInitiallyOpen={optionalNames.some((name) => values[name] !== '')}
      hasError={optionalNames.some((name) => errors?.[name])}>
      {SPECIAL_RATES.map((name) => (
        <AmountField
          key={name}
          control={control}
          name={`terms.${name}`}
          label={t(`workplaces.terms.${name}`)}
          hint={t(`workplaces.terms.${name}Hint`)}
          placeholder={t('workplaces.optional')}
        />
      ))}
      <ListGroup>
        <SwitchField
          control={control}
          name="terms.fridayNightIsWeekend"
          label={t('workplaces.terms.fridayNight')}
        />
      </ListGroup>
      {contractHoursField}
    </MoreOptions>
  );
}
