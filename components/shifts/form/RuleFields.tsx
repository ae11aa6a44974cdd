import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipGroup, Field, Stepper, Text } from '~/components/ui';
import {
  MAX_INTERVAL_DAYS,
  MAX_INTERVAL_WEEKS,
  ORDINALS,
  type RecurrenceRule,
  WEEKDAYS,
} from '~/domain/shifts/recurrence';
import { useFormatter } from '~/hooks/useFormatter';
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
  const { formatShortWeekday, formatWeekday } = useFormatter();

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
        <Field label={t('shifts.recurrence.weekday')}>
          <ChipGroup
            label={t('shifts.recurrence.weekday')}
            options={WEEKDAYS.map((value) => ({ value, label: formatShortWeekday(value) }))}
            value={rule.weekday}
            onChange={(weekday) => onChange({ ...rule, weekday })}
          />
        </Field>
      </>
    );
  }

  const toggleWeekday = (toggled: number) => {
    const weekdays = WEEKDAYS.filter((day) => rule.weekdays.includes(day) !== (day === toggled));
    if (weekdays.length > 0) onChange({ ...rule, weekdays });
  };

  return (
    <>
      <Field label={t('shifts.recurrence.weekdays')}>
        <View className="flex-row flex-wrap gap-x-2">
          {WEEKDAYS.map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              label={formatShortWeekday(weekday)}
              accessibilityLabel={formatWeekday(weekday)}
              isSelected={rule.weekdays.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          ))}
        </View>
      </Field>
      <IntervalRow
        text={t('shifts.recurrence.everyWeeks', { count: rule.intervalWeeks })}
        value={rule.intervalWeeks}
        max={MAX_INTERVAL_WEEKS}
        onChange={(intervalWeeks) => onChange({ ...rule, intervalWeeks })}
      />
    </>
  );
}
