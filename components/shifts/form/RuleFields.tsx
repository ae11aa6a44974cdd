import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WeekdayField } from '~/components/shifts/form/WeekdayField';
import { ChipGroup, Field, Stepper, Text } from '~/components/ui';
import {
  MAX_INTERVAL_DAYS,
  MAX_INTERVAL_WEEKS,
  ORDINALS,
  type RecurrenceRule,
  WEEKDAYS,
} from '~/domain/shifts/recurrence';
import { formatOrdinal } from '~/utils/formatRecurrenceRule';

interface IntervalRowProps {
  text: string;
  value: number;
  max: number;
  onChange(value: number): void;
}

function IntervalRow({ text, ...stepperProps }: IntervalRowProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-between gap-2">
      <Text className="flex-1">{text}</Text>
      <Stepper label={t('shifts.recurrence.interval')} min={1} {...stepperProps} />
    </View>
  );
}

interface RuleFieldsProps {
  rule: RecurrenceRule;
  onChange(rule: RecurrenceRule): void;
}

/** The parameters of the rule's kind. */
export function RuleFields({ rule, onChange }: RuleFieldsProps) {
  const { t } = useTranslation();

  if (rule.kind === 'everyNDays') {
    return (
      <IntervalRow
        text={t('shifts.recurrence.everyDays', { count: rule.intervalDays })}
        value={rule.intervalDays}
        max={MAX_INTERVAL_DAYS}
        onChange={(intervalDays) => onChange({ ...rule, intervalDays })}
      />
    );
  }

  if (rule.kind === 'nthWeekday') {
    return (
      <>
        <Field label={t('shifts.recurrence.ordinal')}>
          <ChipGroup<number>
            label={t('shifts.recurrence.ordinal')}
            options={ORDINALS.map((value) => ({
              value,
              label: formatOrdinal(value, rule.weekday, t),
            }))}
            value={rule.ordinal}
            onChange={(ordinal) => onChange({ ...rule, ordinal })}
          />
        </Field>
        <WeekdayField
          label={t('shifts.recurrence.weekday')}
          role="radio"
          selectedWeekdays={[rule.weekday]}
          onPress={(weekday) => onChange({ ...rule, weekday })}
        />
      </>
    );
  }

  const toggleWeekday = (toggled: number) => {
    const weekdays = WEEKDAYS.filter((day) => rule.weekdays.includes(day) !== (day === toggled));
    if (weekdays.length > 0) onChange({ ...rule, weekdays });
  };

  return (
    <>
      <WeekdayField
        label={t('shifts.recurrence.weekdays')}
        role="checkbox"
        selectedWeekdays={rule.weekdays}
        onPress={toggleWeekday}
      />
      <IntervalRow
        text={t('shifts.recurrence.everyWeeks', { count: rule.intervalWeeks })}
        value={rule.intervalWeeks}
        max={MAX_INTERVAL_WEEKS}
        onChange={(intervalWeeks) => onChange({ ...rule, intervalWeeks })}
      />
    </>
  );
}
