import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ShiftTimeRange } from '~/components/shifts/ShiftTimeRange';
import { Text, WorkplaceTile } from '~/components/ui';
import type { ReviewCase } from '~/domain/detection/reviewCases';
import { isCountedShift } from '~/domain/shifts/shift';
import { toLocalDate } from '~/domain/timeZones';
import { useFormatter } from '~/hooks/useFormatter';

/** Names the shift and its amount, and opens its detail. */
export function ReviewCardHeader({ reviewCase }: { reviewCase: ReviewCase }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatCompactAmount, formatShortDateWithWeekday } = useFormatter();
  const { shift, workplace, amountCents } = reviewCase;
  const isCounted = isCountedShift(shift);

  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/shifts/${shift.id}`)}
      className="min-h-[44px] flex-row items-center gap-3 active:opacity-60">
      <WorkplaceTile workplace={workplace} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text weight="medium" numberOfLines={2} className="shrink">
            {workplace.name}
          </Text>
          {amountCents > 0 && <Text weight="bold">{formatCompactAmount(amountCents)}</Text>}
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="caption" color="textMuted" className="shrink">
            {`${formatShortDateWithWeekday(toLocalDate(shift.start, workplace.timeZone))} · `}
            <ShiftTimeRange
              shift={shift}
              timeZone={workplace.timeZone}
              variant="caption"
              color="textMuted"
            />
          </Text>
          <Text variant="caption" color={isCounted ? 'success' : 'warning'}>
            {t(isCounted ? 'review.counted' : 'review.notCounted')}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
