import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BalanceStatusBadge } from '~/components/money/BalanceStatusBadge';
import { Card, ProgressBar, Text, WorkplaceTile } from '~/components/ui';
import type { MonthBalance } from '~/domain/ledger/monthBalance';
import { ZERO_CENTS } from '~/domain/money';
import type { BalanceWithNet } from '~/hooks/money/useBalances';
import { useFormatter } from '~/hooks/useFormatter';
import { useTitleWidth } from '~/hooks/useTitleWidth';

interface BalanceCardProps extends BalanceWithNet {
  showMonth?: boolean;
}

const SHORT_NAME_WIDTH = 120;

/** The pending amount; or else the amount received, or the forecast of a month yet to be worked. */
function getHeadlineAmount({ status, pendingCents, receivedCents, forecastCents }: MonthBalance) {
  if (pendingCents > 0) return { cents: pendingCents, color: 'text' } as const;
  if (receivedCents > 0) return { cents: receivedCents, color: 'success' } as const;
  return { cents: status === 'empty' ? forecastCents : ZERO_CENTS, color: 'textMuted' } as const;
}

/** One workplace's month: its amount, how much arrived, and when the rest is due. */
export const BalanceCard = memo(function BalanceCard({
  balance,
  estimatedNetCents,
  showMonth,
}: BalanceCardProps) {
  const { t } = useTranslation();
  const { formatAmount, formatCompactAmount, formatMonthTitle } = useFormatter();
  const router = useRouter();
  const { workplace, month, expectedCents, receivedCents, pendingCents } = balance;
  const nameWidth = useTitleWidth(workplace.name, SHORT_NAME_WIDTH);
  const headline = getHeadlineAmount(balance);
  const isForecast = balance.status === 'empty' && balance.forecastCents > 0;
  const { shiftCount } = isForecast ? balance.forecast : balance.counted;
  const detail =
    estimatedNetCents === null || pendingCents <= 0
      ? t('money.shiftCount', { count: shiftCount })
      : t('money.balance.estimatedNet', { amount: formatAmount(estimatedNetCents) });
  const progressText = t('money.partOfTotal', {
    part: formatCompactAmount(receivedCents),
    total: formatCompactAmount(expectedCents),
  });

  function openDetail() {
    router.push({ pathname: '/balance', params: { workplaceId: workplace.id, month } });
  }

  return (
    <Card onPress={openDetail} className="gap-3">
      <View className="flex-row items-center gap-3">
        <WorkplaceTile workplace={workplace} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <View className="shrink grow" style={{ flexBasis: nameWidth }}>
            <Text weight="medium" numberOfLines={2}>
              {workplace.name}
            </Text>
            <Text variant="caption" color="textMuted">
              {showMonth ? `${formatMonthTitle(month)}\n${detail}` : detail}
            </Text>
          </View>
          <Text weight="bold" color={headline.color}>
            {formatAmount(headline.cents)}
          </Text>
        </View>
      </View>
      {/* The line below states the same figures, so screen readers skip the bar. */}
      {!isForecast && (
        <View aria-hidden>
          <ProgressBar
            label={t('money.received')}
            value={expectedCents - pendingCents}
            max={expectedCents}
          />
        </View>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="caption" color="textMuted" className="shrink">
          {isForecast ? t('money.forecast.title') : progressText}
        </Text>
        <BalanceStatusBadge balance={balance} />
      </View>
    </Card>
  );
});
