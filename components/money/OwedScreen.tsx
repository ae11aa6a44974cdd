import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BalanceCard } from '~/components/money/BalanceCard';
import { KeyAmountCard } from '~/components/money/KeyAmountCard';
import {
  Badge,
  Banner,
  EmptyState,
  EstimateDisclaimer,
  IconButton,
  Screen,
  SectionHeader,
} from '~/components/ui';
import { type BalanceWithNet, useReceivables } from '~/hooks/money/useBalances';
import { useReminderPermission } from '~/hooks/money/useReminderPermission';
import { useFormatter } from '~/hooks/useFormatter';

/** Every unpaid month of every workplace, by due date, which puts the overdue ones first. */
export function OwedScreen() {
  const { t } = useTranslation();
  const { formatCompactAmount } = useFormatter();
  const router = useRouter();
  const { rows, receivableCents, overdueCents } = useReceivables();
  const { hasPermission, requestPermission } = useReminderPermission();
  const oldestDebt = rows[0]?.balance;

  if (!oldestDebt) {
    return (
      <Screen leading="back" title={t('money.owed.title')}>
        <EmptyState
          icon="check-all"
          tone="success"
          title={t('money.owed.emptyTitle')}
          message={t('money.owed.emptyMessage')}
          action={{ label: t('money.addShift'), onPress: () => router.push('/shifts/new') }}
        />
      </Screen>
    );
  }

  const paymentParams = { workplaceId: oldestDebt.workplace.id, month: oldestDebt.month };

  function renderBalance({ item, index }: { item: BalanceWithNet; index: number }) {
    const { status } = item.balance;
    const startsSection = status !== rows[index - 1]?.balance.status;
    const titleKey = status === 'overdue' ? 'money.owed.overdue' : 'money.owed.upcoming';
    return (
      <View className="gap-3 pt-3">
        {startsSection && <SectionHeader title={t(titleKey)} />}
        <BalanceCard {...item} showMonth />
      </View>
    );
  }

  const header = (
    <View className="gap-3 pt-1">
      <KeyAmountCard label={t('money.owed.total')} cents={receivableCents}>
        {overdueCents > 0 && (
          <Badge
            tone="danger"
            icon="alert-circle"
            label={t('money.owed.overdueAmount', { amount: formatCompactAmount(overdueCents) })}
          />
        )}
      </KeyAmountCard>
      {!hasPermission && (
        <Banner
          tone="neutral"
          icon="bell-outline"
          title={t('money.owed.enableReminders')}
          message={t('money.owed.remindersMessage')}
          onPress={requestPermission}
        />
      )}
    </View>
  );

  return (
    <Screen
      leading="back"
      title={t('money.owed.title')}
      isScrollable={false}
      actions={
        <IconButton
          icon="plus"
          variant="primary"
          label={t('money.payment.add')}
          onPress={() => router.push({ pathname: '/payments/new', params: paymentParams })}
        />
      }>
      <FlashList
        data={rows}
        keyExtractor={({ balance }) => `${balance.workplace.id}-${balance.month}`}
        renderItem={renderBalance}
        contentContainerStyle={{ paddingHorizontal: 20 }}
        ListHeaderComponent={header}
        ListFooterComponent={
          <View className="pb-6 pt-3">
            <EstimateDisclaimer />
          </View>
        }
      />
    </Screen>
  );
}
