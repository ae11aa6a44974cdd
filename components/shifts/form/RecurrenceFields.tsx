import { useTranslation } from 'react-i18next';

import { RuleFields } from '~/components/shifts/form/RuleFields';
import { ChipGroup, DateField, Field, SegmentedControl } from '~/components/ui';
import {
  createRule,
  findDurationPreset,
  getUntilDate,
  RECURRENCE_MONTH_PRESETS,
  RECURRENCE_PRESETS,
} from '~/domain/shifts/recurrence';
import { setScheduleHours } from '~/domain/shifts/schedule';
import { setFormValues, type ShiftForm, type ShiftFormValues } from '~/utils/forms/shiftFormValues';

const RULE_KINDS = ['weekly', 'everyNDays', 'nthWeekday'] as const;

interface RecurrenceFieldsProps {
  form: ShiftForm;
  values: ShiftFormValues;
  error?: string;
}

export function RecurrenceFields({ form, values, error }: RecurrenceFieldsProps) {
  const { t } = useTranslation();
  const { date, rule, untilDate } = values;
  const selectedPreset = RECURRENCE_PRESETS.find(({ shiftHours, intervalDays }) => {
    const { endDate, endTime } = setScheduleHours(values, shiftHours);
    const hasInterval = rule.kind === 'everyNDays' && rule.intervalDays === intervalDays;
    return hasInterval && endDate === values.endDate && endTime === values.endTime;
  });

  function selectPreset(name: string) {
    const preset = RECURRENCE_PRESETS.find((entry) => entry.name === name);
    if (!preset) return;
    setFormValues(form, {
      ...setScheduleHours(values, preset.shiftHours),
      rule: { kind: 'everyNDays', intervalDays: preset.intervalDays },
    });
  }

  return (
    <>
      <Field label={t('shifts.recurrence.presets')}>
        <ChipGroup
          label={t('shifts.recurrence.presets')}
          options={RECURRENCE_PRESETS.map(({ name }) => ({ value: name, label: name }))}
          value={selectedPreset?.name}
          onChange={selectPreset}
        />
      </Field>
      <SegmentedControl
        label={t('shifts.recurrence.pattern')}
        options={RULE_KINDS.map((value) => ({
          value,
          label: t(`shifts.recurrence.kind.${value}`),
        }))}
        value={rule.kind}
        onChange={(kind) =>
          kind !== rule.kind && setFormValues(form, { rule: createRule(kind, date) })
        }
      />
      <RuleFields rule={rule} onChange={(newRule) => setFormValues(form, { rule: newRule })} />
      <Field label={t('shifts.recurrence.duration')}>
        <ChipGroup
          isScrollable
          label={t('shifts.recurrence.duration')}
          options={RECURRENCE_MONTH_PRESETS.map((count) => ({
            value: count,
            label:
              count < 12
                ? t('shifts.recurrence.months', { count })
                : t('shifts.recurrence.years', { count: count / 12 }),
          }))}
          value={findDurationPreset(date, untilDate)}
          onChange={(monthCount) =>
            setFormValues(form, { untilDate: getUntilDate(date, monthCount) })
          }
        />
      </Field>
      <Field error={error}>
        <DateField
          control={form.control}
          name="untilDate"
          label={t('shifts.recurrence.untilDate')}
        />
      </Field>
    </>
  );
}
