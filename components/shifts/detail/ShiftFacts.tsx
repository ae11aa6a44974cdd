import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ShiftTimeRange } from '~/components/shifts/ShiftTimeRange';
import { ListGroup, ListRow, Text, WorkplaceTile } from '~/components/ui';
import { getYear } from '~/domain/dates';
import { useFormatter } from '~/hooks/useFormatter';
import { useToday } from '~/hooks/useToday';
import type { ShiftDetail } from '~/services/shifts/readShiftDetail';
import { formatRecurrenceRule } from '~/utils/formatRecurrenceRule';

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

export function ShiftFacts({ detail: { shift, workplace, recurrence } }: { detail: ShiftDetail }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isPlanned = shift.status === 'planned';

  return (
    <ListGroup>
      <ListRow
        icon="briefcase-outline"
        title={t('shifts.kind.label')}
        value={t(`shifts.kind.${shift.kind}`)}
      />
      {!isPlanned && (
        <ListRow
          icon={shift.source === 'geofence' ? 'map-marker-check-outline' : 'pencil-outline'}
          title={t('shifts.detail.source')}
          value={t(shift.source === 'geofence' ? 'shifts.detail.detected' : 'shifts.detail.typed')}
        />
      )}
      {!isPlanned && shift.plannedStart !== null && (
        <ListRow
          icon="calendar-clock-outline"
          title={t('shifts.detail.plannedTimes')}
          trailing={
            <ShiftTimeRange
              shift={{ start: shift.plannedStart, end: shift.plannedEnd }}
              timeZone={workplace.timeZone}
              variant="label"
              color="textMuted"
            />
          }
        />
      )}
      {isPlanned && recurrence && (
        <ListRow
          icon="repeat"
          title={formatRecurrenceRule(recurrence.rule, t, formatter)}
          subtitle={
            shift.detachedFromSeries
              ? t('shifts.recurrence.detached')
              : t('shifts.recurrence.until', {
                  date: formatter.formatLongDate(recurrence.untilDate),
                })
          }
        />
      )}
      {shift.notes !== '' && (
        <ListRow icon="note-text-outline" title={t('shifts.form.notes')} subtitle={shift.notes} />
      )}
    </ListGroup>
  );
}
