import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ChipGroup, DateField, Field, TimeField } from '~/components/ui';
import {
  getEndDayOffset,
  createSchedule,
  type Schedule,
  type ScheduleChanges,
  TIME_PRESETS,
  updateSchedule,
} from '~/domain/shifts/schedule';
import type { ShiftForm } from '~/utils/forms/shiftFormValues';

interface ScheduleFieldsProps {
  form: ShiftForm;
  schedule: Schedule;
  dateLabel: string;
  hasPresets: boolean;
  hint?: string;
  error?: string;
  onChange(schedule: Schedule): void;
}

export function ScheduleFields({
  form: { control },
  schedule,
  dateLabel,
  hasPresets,
  hint,
  error,
  onChange,
}: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const dayOffset = getEndDayOffset(schedule);
  const [isEndDateRequested, setIsEndDateRequested] = useState(false);
  const hasEndDate = isEndDateRequested || dayOffset !== 0;
  const selectedPreset = TIME_PRESETS.find(
    (preset) =>
      preset.startTime === schedule.startTime &&
      preset.endTime === schedule.endTime &&
      createSchedule(schedule.date, preset).endDate === schedule.endDate
  );
  const change = (changes: ScheduleChanges) => onChange(updateSchedule(schedule, changes));

  function selectPreset(key: string) {
    const preset = TIME_PRESETS.find((entry) => entry.key === key);
    if (preset) onChange(createSchedule(schedule.date, preset));
  }

  return (
    <>
      <DateField
        control={control}
        name="date"
        label={dateLabel}
        onValueChange={(date) => change({ date })}
      />
      {hasPresets && (
        <Field label={t('shifts.form.times')}>
          <ChipGroup
            isScrollable
            label={t('shifts.form.times')}
            options={TIME_PRESETS.map(({ key }) => ({
              value: key,
              label: t(`shifts.presets.${key}`),
            }))}
            value={selectedPreset?.key}
            onChange={selectPreset}
          />
        </Field>
      )}
      <Field hint={hint} error={error}>
        <View className="flex-row gap-3">
          <TimeField
            control={control}
            name="startTime"
            label={t('shifts.form.start')}
            className="flex-1"
            onValueChange={(startTime) => change({ startTime })}
          />
          <TimeField
            control={control}
            name="endTime"
            label={t('shifts.form.end')}
            placeholder={t('shifts.form.stillOpen')}
            suffix={dayOffset > 0 ? `+${dayOffset}` : undefined}
            className="flex-1"
            onValueChange={(endTime) => change({ endTime })}
          />
        </View>
        {schedule.endTime !== null &&
          (hasEndDate ? (
            <DateField
              control={control}
              name="endDate"
              label={t('shifts.form.endDate')}
              className="mt-2.5"
            />
          ) : (
            <Button
              variant="text"
              size="small"
              label={t('shifts.form.endsLater')}
              className="-my-1.5 self-end"
              onPress={() => setIsEndDateRequested(true)}
            />
          ))}
      </Field>
    </>
  );
}
