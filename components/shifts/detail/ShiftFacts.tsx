import { useTranslation } from 'react-i18next';

import { ShiftTimeRange } from '~/components/shifts/ShiftTimeRange';
import { ListGroup, ListRow } from '~/components/ui';
import { useFormatter } from '~/hooks/useFormatter';
import type { ShiftDetail } from '~/services/shifts/readShiftDetail';
import { formatRecurrenceRule } from '~/utils/formatRecurrenceRule';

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
