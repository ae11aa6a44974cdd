import { useWindowDimensions, View } from 'react-native';

import { Chip, Field } from '~/components/ui';
import { WEEKDAYS } from '~/domain/shifts/recurrence';
import { useFormatter } from '~/hooks/useFormatter';
import { useHasLargeText } from '~/hooks/useHasLargeText';

/** Below this width, seven 44-point targets need part of the screen's padding. */
const MIN_PADDED_WIDTH = 348;

interface WeekdayFieldProps {
  label: string;
  role: 'radio' | 'checkbox';
  selectedWeekdays: readonly number[];
  onPress(weekday: number): void;
}

/** The whole week in one row, which wraps only with large text. */
export function WeekdayField({ label, role, selectedWeekdays, onPress }: WeekdayFieldProps) {
  const { formatShortWeekday, formatWeekday } = useFormatter();
  const isCompact = !useHasLargeText();
  const marginClass = useWindowDimensions().width < MIN_PADDED_WIDTH ? '-mx-3.5' : '-mx-0.5';

  return (
    <Field label={label}>
      <View
        role={role === 'radio' ? 'radiogroup' : 'group'}
        aria-label={label}
        className={`flex-row flex-wrap ${isCompact ? marginClass : 'gap-x-2'}`}>
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            isCompact={isCompact}
            role={role}
            label={formatShortWeekday(weekday)}
            accessibilityLabel={formatWeekday(weekday)}
            isSelected={selectedWeekdays.includes(weekday)}
            onPress={() => onPress(weekday)}
          />
        ))}
      </View>
    </Field>
  );
}
