import { useAccountStore } from '~/contexts/AccountStoreContext';
import { toLocalDateTime } from '~/domain/timeZones';
import { useDatabaseQuery } from '~/hooks/useDatabaseQuery';
import {
  readCurrentShifts,
  readMonthSummary,
  readReceivablesSummary,
} from '~/services/homeSummary';

export function useMonthSummary() {
  return useDatabaseQuery(['home', 'month'], readMonthSummary);
}

export function useReceivablesSummary() {
  return useDatabaseQuery(['home', 'receivables'], readReceivablesSummary);
}

export function useCurrentShifts() {
  return useDatabaseQuery(['home', 'currentShifts'], readCurrentShifts);
}

export function useDayPeriod() {
  const { clock } = useAccountStore().adapters;
  return useDatabaseQuery(['home', 'dayPeriod'], ({ now }) => {
    const { time } = toLocalDateTime(now, clock.getTimeZone());
    if (time < '05:00' || time >= '18:00') return 'evening';
    return time < '12:00' ? 'morning' : 'afternoon';
  });
}
