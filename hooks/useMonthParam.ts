import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';

import type { Month } from '~/domain/dates';
import { useCurrentMonth } from '~/hooks/useToday';

const MONTH_PATTERN = /^[12]\d{3}-(0[1-9]|1[0-2])$/;

function useValidMonthParam(): Month | undefined {
  const { month } = useLocalSearchParams<{ month?: string }>();
  return month && MONTH_PATTERN.test(month) ? month : undefined;
}

/** Returns the route's `month` parameter, or the current month when it is absent or malformed. */
export function useMonthParam(): Month {
  const currentMonth = useCurrentMonth();
  return useValidMonthParam() ?? currentMonth;
}

/**
 * Returns the month that a link or the user chose last. The user's choice is state, because
 * setting a route parameter renders every navigator again.
 */
export function useSelectedMonth() {
  const router = useRouter();
  const currentMonth = useCurrentMonth();
  const linkedMonth = useValidMonthParam();
  const [selectedMonth, setSelectedMonth] = useState<Month>();

  function selectMonth(month: Month) {
    setSelectedMonth(month);
    if (linkedMonth) router.setParams({ month: undefined });
  }

  return { month: linkedMonth ?? selectedMonth ?? currentMonth, selectMonth };
}
