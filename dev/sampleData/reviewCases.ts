import { saveShifts } from '~/database/queries/shifts';
import { workplaces } from '~/database/schema';
import { LONG_VALUE_WORKPLACES } from '~/dev/sampleData/physician';
import { createPlannedShift } from '~/dev/sampleData/sampleShifts';
import { insertWorkplaces } from '~/dev/sampleData/sampleWorkplaces';
import { addDaysToDate, getMonthOfDate, HOUR_MS, type LocalTime } from '~/domain/dates';
import type { ReviewReason } from '~/domain/detection/reviewReason';
import { createShiftData } from '~/domain/shifts/shift';
import type { DatabaseContext } from '~/services/databaseContext';

interface DetectedShift {
  workplaceId: string;
  daysAgo: number;
  time: LocalTime;
  /** Null for an open shift. */
  hours: number | null;
  reviewReason: ReviewReason | null;
}

const DETECTED_SHIFTS: DetectedShift[] = [
  { workplaceId: 'upa', daysAgo: 16, time: '14:10', hours: 0.5, reviewReason: 'shortDuration' },
  { workplaceId: 'upa', daysAgo: 15, time: '07:00', hours: 12, reviewReason: null },
  {
    workplaceId: 'upa',
    daysAgo: 15,
    time: '19:45',
    hours: 3,
    reviewReason: 'followsPreviousShift',
  },
  { workplaceId: 'hm', daysAgo: 15, time: '09:00', hours: 4, reviewReason: 'overlap' },
  { workplaceId: 'upa', daysAgo: 13, time: '06:52', hours: 24.5, reviewReason: 'lateExit' },
  { workplaceId: 'upa', daysAgo: 11, time: '19:00', hours: 17, reviewReason: 'lateExit' },
  { workplaceId: 'hsl', daysAgo: 9, time: '07:00', hours: 12, reviewReason: 'missingArrival' },
  { workplaceId: 'upa', daysAgo: 3, time: '19:00', hours: null, reviewReason: null },
  { workplaceId: 'hsl', daysAgo: 1, time: '07:00', hours: null, reviewReason: 'missingExit' },
  { workplaceId: 'hm', daysAgo: 1, time: '19:00', hours: null, reviewReason: 'detectionStopped' },
];

/** One shift for each review card. Detection is off, so that no replayed exit closes a shift. */
export function insertReviewCases({ database, today }: DatabaseContext): void {
  const getDate = (daysAgo: number) => addDaysToDate(today, -daysAgo);
  insertWorkplaces(database, LONG_VALUE_WORKPLACES, getMonthOfDate(getDate(20)));
  database.update(workplaces).set({ detectionEnabled: false }).run();

  const detectedShifts = DETECTED_SHIFTS.map((sample, index) => {
    const { workplaceId, daysAgo, time, hours, reviewReason } = sample;
    const { start } = createPlannedShift(workplaceId, getDate(daysAgo), time);
    return createShiftData({
      id: `review-${index}`,
      workplaceId,
      source: 'geofence',
      status: hours === null ? 'open' : 'closed',
      start,
      end: hours === null ? null : start + hours * HOUR_MS,
      reviewReason,
      needsConfirmation: hours !== null && reviewReason !== null && reviewReason !== 'lateExit',
    });
  });
  const missedShifts = [7, 6].map((daysAgo) =>
    createPlannedShift('upa', getDate(daysAgo), '07:00')
  );
  saveShifts(database, [...detectedShifts, ...missedShifts]);
}
