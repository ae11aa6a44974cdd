import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner, Note } from '~/components/ui';
import type { ShiftData } from '~/domain/shifts/shift';
import { toShiftInput } from '~/domain/shifts/shiftInput';
import { useFormatter } from '~/hooks/useFormatter';
import { useWorkplaces } from '~/hooks/useWorkplaces';
import type { ShiftPreview } from '~/services/shifts/previewShift';

const MAX_LISTED_COUNT = 3;

export function ShiftConflicts({ preview }: { preview: ShiftPreview }) {
  const { t } = useTranslation();
  const router = useRouter();
  const workplaces = useWorkplaces();
  const { formatShortDate } = useFormatter();
  const { error, overlaps, duplicates } = preview;
  const [duplicate] = duplicates;

  function describeShift(shift: ShiftData) {
    const workplace = workplaces.find(({ id }) => id === shift.workplaceId);
    if (!workplace) return '';
    const { start, end } = toShiftInput(shift, workplace.timeZone);
    const times = end ? `${start.time} – ${end.time}` : t('shifts.since', { time: start.time });
    const workplaceLabel = overlaps.length > 1 ? workplace.code : workplace.name;
    return `${formatShortDate(start.date)} · ${times} · ${workplaceLabel}`;
  }

  if (error === 'duplicate' && duplicate) {
    return (
      <Banner
        tone="neutral"
        icon="calendar-check-outline"
        message={describeShift(duplicate)}
        actionLabel={t('shifts.overlap.open')}
        onPress={() => router.push(`/shifts/${duplicate.id}`)}
      />
    );
  }
  return (
    <>
      {overlaps.length > 0 && (
        <Banner
          title={t('shifts.overlap.title', { count: overlaps.length })}
          message={[
            ...overlaps.slice(0, MAX_LISTED_COUNT).map(describeShift),
            t('shifts.overlap.message'),
          ].join('\n')}
        />
      )}
      {duplicate && <Note text={t('shifts.recurrence.skipped', { count: duplicates.length })} />}
    </>
  );
}
