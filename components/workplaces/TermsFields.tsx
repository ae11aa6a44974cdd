import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountField, ChoiceField, Note, PickerField } from '~/components/ui';
import { SchemeFields } from '~/components/workplaces/SchemeFields';
import { MAX_PAYMENT_DELAY_MONTHS } from '~/domain/limits';
import {
  type Employment,
  EMPLOYMENT_TYPES,
  getDueDate,
  PAY_TYPES,
} from '~/domain/workplaces/payTerms';
import { useFormatter } from '~/hooks/useFormatter';
import { useFormSection } from '~/hooks/workplaces/useFormSection';
import { formatPaymentDelay } from '~/utils/formatTerms';

const PAY_DAYS = Array.from({ length: 31 }, (_, index) => index + 1);
const DELAYS = Array.from({ length: MAX_PAYMENT_DELAY_MONTHS + 1 }, (_, index) => index);

/** The pay terms that every workplace needs. */
export function TermsFields() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { control, setValue, values } = useFormSection('terms');
  const dueDate = getDueDate(values, values.validFromMonth);

  function resetScheme(employment: Employment) {
    setValue('terms.schemeKind', employment === 'employee' ? 'general' : null);
  }

  return (
    <>
      <PickerField
        control={control}
        name="terms.payType"
        label={t('workplaces.terms.payType')}
        options={PAY_TYPES.map((value) => ({ value, label: t(`workplaces.payTypes.${value}`) }))}
      />
      <AmountField
        control={control}
        name="terms.rate"
        label={t(`workplaces.rateLabels.${values.payType}`)}
      />
      <PickerField
        control={control}
        name="terms.employment"
        label={t('workplaces.terms.employment')}
        options={EMPLOYMENT_TYPES.map((value) => ({
          value,
          label: t(`workplaces.employments.${value}`),
        }))}
        onValueChange={resetScheme}
      />
      <SchemeFields />
      <ChoiceField
        control={control}
        name="terms.fixedWindowH"
        variant="segments"
        label={t('workplaces.terms.fixedWindow')}
        hint={
          values.fixedWindowH
            ? t('workplaces.terms.fixedWindowHint', { hours: values.fixedWindowH })
            : t('workplaces.terms.actualTimeHint')
        }
        options={[
          { value: null, label: t('workplaces.terms.actualTime') },
          { value: 6, label: '6 h' },
          { value: 12, label: '12 h' },
        ]}
      />
      <View className="gap-1.5">
        <View className="flex-row flex-wrap gap-3">
          <PickerField
            control={control}
            name="terms.payDay"
            label={t('workplaces.terms.payDay')}
            options={PAY_DAYS.map((value) => ({
              value,
              label: t('workplaces.terms.day', { day: value }),
            }))}
            className="grow basis-[130px]"
          />
          <PickerField
            control={control}
            name="terms.paymentDelayMonths"
            label={t('workplaces.terms.delay')}
            options={DELAYS.map((count) => ({ value: count, label: formatPaymentDelay(count, t) }))}
            className="grow basis-[190px]"
          />
        </View>
        <Note
          icon="calendar-check-outline"
          text={t('workplaces.terms.dueExample', {
            month: formatter.formatMonth(values.validFromMonth),
            date: formatter.formatLongDate(dueDate),
          })}
        />
      </View>
    </>
  );
}
