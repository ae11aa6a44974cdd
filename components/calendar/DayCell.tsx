import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ShiftChip } from '~/components/calendar/ShiftChip';
import { Text } from '~/components/ui';
import { useTheme } from '~/contexts/ThemeContext';
import type { LocalDate } from '~/domain/dates';
import { useFormatter } from '~/hooks/useFormatter';
import type { CalendarDay } from '~/services/shifts/readCalendarMonth';

const MAX_CHIP_COUNT = 2;

interface DayCellProps {
  day: CalendarDay;
  isSelected: boolean;
  chipFontSize: number;
  onPress(date: LocalDate): void;
  onLongPress(date: LocalDate): void;
}

export const DayCell = memo(function DayCell({
  day: { date, isToday, holiday, entries },
  isSelected,
  chipFontSize,
  onPress,
  onLongPress,
}: DayCellProps) {
  const { t } = useTranslation();
  const { workplaceHues } = useTheme();
  const { formatLongDateWithWeekday } = useFormatter();
  const label = [
    formatLongDateWithWeekday(date),
    isToday && t('calendar.day.today'),
    holiday && t('calendar.day.holiday', { name: t(`calendar.holidays.${holiday}`) }),
    entries.length === 0 && t('calendar.day.noShifts'),
    ...entries.map(
      ({ workplace, period, state }) =>
        `${workplace.name}, ${t(`calendar.period.${period}`)}, ${t(`shifts.state.${state}`)}`
    ),
  ].filter(Boolean);

  return (
    <Pressable
      role="button"
      aria-label={label.join('; ')}
      accessibilityHint={t('calendar.day.hint')}
      onPress={() => onPress(date)}
      onLongPress={() => onLongPress(date)}
      className={`min-h-[72px] flex-1 items-center gap-0.5 rounded-control px-px pb-0.5 active:opacity-50 ${isSelected ? 'bg-track' : ''}`}>
      <View
        className={`h-[28px] min-w-[28px] items-center justify-center rounded-full ${isToday ? 'bg-primary' : holiday ? 'border border-primary' : ''}`}>
        <Text
          variant="label"
          weight={isToday || holiday ? 'bold' : 'medium'}
          color={isToday ? 'onPrimary' : holiday ? 'primaryText' : 'text'}
          maxFontSizeMultiplier={1.3}>
          {Number(date.slice(8))}
        </Text>
      </View>
      {entries.slice(0, MAX_CHIP_COUNT).map(({ workplace, period, state }, index) => (
        <ShiftChip
          key={index}
          code={workplace.code}
          periodCode={t(`calendar.periodCode.${period}`)}
          state={state}
          hue={workplaceHues[workplace.color]}
          fontSize={chipFontSize}
        />
      ))}
      {entries.length > MAX_CHIP_COUNT && (
        <Text variant="micro" color="textMuted" maxFontSizeMultiplier={1.3}>
          {`+${entries.length - MAX_CHIP_COUNT}`}
        </Text>
      )}
    </Pressable>
  );
});
