import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BalanceStatusBadge } from '~/components/money/BalanceStatusBadge';
import { Card, ProgressBar, Text, WorkplaceTile } from '~/components/ui';
import { clampToZero } from '~/domain/money';
import type { BalanceWithNet } from '~/hooks/money/useBalances';
import { useFormatter } from '~/hooks/useFormatter';

interface BalanceCardProps extends BalanceWithNet {
  showMonth?: boolean;
}

/** One workplace's month: the pending amount, how much arrived, and when the rest is due. */
export function BalanceCard({ balance, estimatedNetCents, showMonth }: BalanceCardProps) {
  const { t } = useTranslation();
  const { formatAmount, formatCompactAmount, formatMonthTitle } = useFormatter();
  const router = useRouter();
  const { workplace, month, expectedCents, receivedCents, pendingCents } = balance;
  const detail =
    estimatedNetCents === null
      ? t('money.shiftCount', { count: balance.counted.shiftCount })
      : t('money.balance.estimatedNet', { amount: formatAmount(estimatedNetCents) });

  function openDetail() {
    router.push({ pathname: '/balance', params: { workplaceId: workplace.id, month } });
  }

  return (
    <Card onPress={openDetail} className="gap-3">
      <View className="flex-row items-center gap-3">
        <WorkplaceTile workplace={workplace} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <View className="grow basis-[120px]">
            <Text weight="medium" numberOfLines={2}>
              {workplace.name}
            </Text>
            <Text variant="caption" color="textMuted">
              {showMonth ? `${formatMonthTitle(month)}\n${detail}` : detail}
            </Text>
          </View>
          <Text weight="bold" color={pendingCents > 0 ? 'text' : 'textMuted'}>
            {formatAmount(clampToZero(pendingCents))}
          </Text>
        </View>
      </View>
      {/* The line below states the same figures, so screen readers skip the bar. */}
      <View aria-hidden>
        <ProgressBar
          label={t('money.received')}
          value={expectedCents - pendingCents}
          max={expectedCents}
        />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="caption" color="textMuted" className="shrink">
          {t('money.partOfTotal', {
            part: formatCompactAmount(receivedCents),
            total: formatCompactAmount(expectedCents),
          })}
        </Text>
        <BalanceStatusBadge balance={balance} />
      </View>
    </Card>
  );
}
