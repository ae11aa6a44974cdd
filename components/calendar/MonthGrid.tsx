import { useWindowDimensions, View } from 'react-native';

import { DayCell } from '~/components/calendar/DayCell';
import { Text } from '~/components/ui';
import type { LocalDate } from '~/domain/dates';
import { WEEKDAYS } from '~/domain/shifts/recurrence';
import { useFormatter } from '~/hooks/useFormatter';
import type { CalendarDay } from '~/services/shifts/readCalendarMonth';

const NARROW_SCREEN_WIDTH = 360;

interface MonthGridProps {
  weeks: (CalendarDay | null)[][];
  selectedDate: LocalDate | null;
  onDayPress(date: LocalDate): void;
  onDayLongPress(date: LocalDate): void;
}

export function MonthGrid({ weeks, selectedDate, onDayPress, onDayLongPress }: MonthGridProps) {
  const { formatShortWeekday } = useFormatter();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const rowClass = isNarrow ? 'flex-row px-0.5' : 'flex-row gap-0.5 px-2';

  return (
    <View>
      <View aria-hidden className={`${rowClass} py-1`}>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="micro"
            weight="medium"
            color="textMuted"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center uppercase">
            {formatShortWeekday(weekday)}
          </Text>
        ))}
      </View>
      {/* Keyed by position, so that a month change updates the cells instead of remounting them. */}
      {weeks.map((days, weekIndex) => (
        <View key={weekIndex} className={rowClass}>
          {days.map((day, weekday) =>
            day ? (
              <DayCell
                key={weekday}
                day={day}
                isSelected={day.date === selectedDate}
                chipFontSize={isNarrow ? 9 : 10.5}
                onPress={onDayPress}
                onLongPress={onDayLongPress}
              />
            ) : (
              <View key={weekday} className="flex-1 px-px" />
            )
          )}
        </View>
      ))}
    </View>
  );
}
