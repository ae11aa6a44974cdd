import { View } from 'react-native';

import { ShiftTimeRange } from '~/components/shifts/ShiftTimeRange';
import { Text, WorkplaceTile } from '~/components/ui';
import { getYear } from '~/domain/dates';
import { useFormatter } from '~/hooks/useFormatter';
import { useToday } from '~/hooks/useToday';
import type { ShiftDetail } from '~/services/shifts/readShiftDetail';

export function ShiftHeading({ detail: { shift, workplace } }: { detail: ShiftDetail }) {
  const { formatLongDate, formatLongDateWithWeekday } = useFormatter();
  const isCurrentYear = getYear(useToday()) === getYear(shift.startDate);
  return (
    <View accessible className="flex-row items-center gap-3 pb-1">
      <WorkplaceTile workplace={workplace} size={56} />
      <View className="flex-1">
        <Text variant="section">{workplace.name}</Text>
        <Text variant="label" color="textMuted">
          {(isCurrentYear ? formatLongDateWithWeekday : formatLongDate)(shift.startDate)}
        </Text>
        <ShiftTimeRange
          shift={shift}
          timeZone={workplace.timeZone}
          weight="medium"
          className={shift.transferredTo === null ? '' : 'line-through'}
        />
      </View>
    </View>
  );
}
