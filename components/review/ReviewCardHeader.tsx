import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { ShiftTimeRange } from '~/components/shifts/ShiftTimeRange';
import { Text, WorkplaceTile } from '~/components/ui';
import type { ReviewCase } from '~/domain/detection/reviewCases';
import { isCountedShift } from '~/domain/shifts/shift';
import { toLocalDate } from '~/domain/timeZones';
import { useFormatter } from '~/hooks/useFormatter';

/** Below this width, in points at the default text size, the amount moves under the name. */
const MIN_ROW_WIDTH = 375;

/** Names the shift and its amount, and opens its detail. */
export function ReviewCardHeader({ reviewCase }: { reviewCase: ReviewCase }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatCompactAmount, formatShortDateWithWeekday } = useFormatter();
  const { shift, workplace, amountCents } = reviewCase;
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_ROW_WIDTH;
  const isCounted = isCountedShift(shift);

  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/shifts/${shift.id}`)}
      className="min-h-[44px] flex-row items-center gap-3 active:opacity-60">
      <WorkplaceTile workplace={workplace} />
      <View className={isNarrow ? 'flex-1' : 'flex-1 flex-row items-center gap-2'}>
        <View className={isNarrow ? '' : 'flex-1'}>
          <Text weight="medium" numberOfLines={2}>
            {workplace.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {`${formatShortDateWithWeekday(toLocalDate(shift.start, workplace.timeZone))} · `}
            <ShiftTimeRange
              shift={shift}
              timeZone={workplace.timeZone}
              variant="caption"
              color="textMuted"
            />
          </Text>
        </View>
        <View className={isNarrow ? 'flex-row flex-wrap items-baseline gap-x-2' : 'items-end'}>
          {amountCents > 0 && <Text weight="bold">{formatCompactAmount(amountCents)}</Text>}
          <Text variant="caption" color={isCounted ? 'success' : 'warning'}>
            {t(isCounted ? 'review.counted' : 'review.notCounted')}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
