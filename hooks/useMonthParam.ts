import { useLocalSearchParams } from 'expo-router';

import type { Month } from '~/domain/dates';
import { useCurrentMonth } from '~/hooks/useToday';

const MONTH_PATTERN = /^[12]\d{3}-(0[1-9]|1[0-2])$/;

/** Returns the route's `month` parameter, or the current month when it is absent or malformed. */
export function useMonthParam(): Month {
  const { month } = useLocalSearchParams<{ month?: string }>();
  const currentMonth = useCurrentMonth();
  return month && MONTH_PATTERN.test(month) ? month : currentMonth;
}
