import { listOpenShifts } from '~/database/queries/shifts';
import { getWorkplace } from '~/database/queries/workplaces';
import { MAX_OPEN_MS } from '~/domain/detection/thresholds';
import { getTranslator, type Language } from '~/locales/i18n';
import type { DatabaseContext } from '~/services/databaseContext';
import type { ScheduledNotification } from '~/types/notifier';

/** Returns one notification per open shift, for the moment when it has been open for 40 h. */
export function listOpenShiftNotifications(
  { database, now }: DatabaseContext,
  language: Language
): ScheduledNotification[] {
  const t = getTranslator(language);
  return listOpenShifts(database)
    .filter((shift) => shift.start + MAX_OPEN_MS > now)
    .map((shift) => ({
      id: `open-shift-${shift.id}`,
      title: t('detection.notifications.openTooLong.title'),
      body: t('detection.notifications.openTooLong.body', {
        workplace: getWorkplace(database, shift.workplaceId).name,
      }),
      deliverAt: shift.start + MAX_OPEN_MS,
      path: '/review',
    }));
}
