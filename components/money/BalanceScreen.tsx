import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountRow } from '~/components/money/AmountRow';
import { BalanceStatusBadge } from '~/components/money/BalanceStatusBadge';
import { KeyAmountCard } from '~/components/money/KeyAmountCard';
import { PayItemRow } from '~/components/money/PayItemRow';
import { PaymentRow } from '~/components/money/PaymentRow';
import { SettlementList } from '~/components/money/SettlementList';
import { ShiftAmountRow } from '~/components/money/ShiftAmountRow';
import { NotFoundScreen } from '~/components/NotFoundScreen';
import {
  Button,
  EstimateDisclaimer,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  Text,
} from '~/components/ui';
import type { Month } from '~/domain/dates';
import { sumBalances } from '~/domain/ledger/monthBalance';
import { clampToZero, subtractCents } from '~/domain/money';
import { getStatusGroup } from '~/domain/shifts/shift';
import { useBalanceDetail } from '~/hooks/money/useBalances';
import { useFormatter } from '~/hooks/useFormatter';

interface BalanceScreenProps {
  workplaceId: string | undefined;
  month: Month;
}

/** Every shift, pay item and payment behind one workplace's month. */
export function BalanceScreen({ workplaceId, month }: BalanceScreenProps) {
  const { t } = useTranslation();
  const { formatMonthTitle, formatShortDateWithYear } = useFormatter();
  const router = useRouter();
  const detail = useBalanceDetail(workplaceId, month);
  if (!detail) return <NotFoundScreen />;

  const { balance, payslip, shifts, payments } = detail;
  const params = { workplaceId, month };
  const earnings = balance.payItems.filter((item) => item.kind === 'earning');
  const futureFixedPayCents = subtractCents(balance.forecastCents, balance.forecast.amountCents);
  const renderShifts = (group: ReturnType<typeof getStatusGroup>) =>
    shifts
      .filter((shift) => getStatusGroup(shift) === group)
      .map((shift) => (
        <ShiftAmountRow key={shift.id} shift={shift} workplace={balance.workplace} />
      ));

  return (
    <Screen
      leading="back"
      overline={formatMonthTitle(month)}
      title={balance.workplace.name}
      actions={
        <IconButton
          icon="file-pdf-box"
          label={t('money.statementPdf')}
          onPress={() => router.push({ pathname: '/statement', params })}
        />
      }
      footer={
        <Button
          label={t('money.payment.add')}
          onPress={() => router.push({ pathname: '/payments/new', params })}
        />
      }>
      <KeyAmountCard label={t('money.pending')} cents={clampToZero(balance.pendingCents)}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="caption" color="textMuted" className="shrink">
            {t('money.balance.dueOn', { date: formatShortDateWithYear(balance.dueDate) })}
          </Text>
          {balance.status !== 'pending' && <BalanceStatusBadge balance={balance} />}
        </View>
      </KeyAmountCard>

      {payments.length > 0 && (
        <>
          <ListGroup title={t('money.balance.payments')}>
            {payments.map((payment) => (
              <PaymentRow
                key={payment.id}
                title={formatShortDateWithYear(payment.receivedOn)}
                payment={payment}
                detail={payment.shiftId === null ? undefined : t('money.payment.linked')}
                onPress={() => router.push(`/payments/${payment.id}`)}
              />
            ))}
          </ListGroup>
          <SettlementList title={t('money.balance.settlement')} totals={sumBalances([balance])} />
        </>
      )}

      <ListGroup title={t('money.balance.earnings')}>
        {balance.salaryCents > 0 && (
          <AmountRow title={t('money.salary')} cents={balance.salaryCents} />
        )}
        {earnings.map((item) => (
          <PayItemRow key={item.id} item={item} balance={balance} />
        ))}
        {renderShifts('counted')}
        {balance.expectedCents === 0 && balance.counted.shiftCount === 0 && (
          <ListRow title={t('money.balance.noEarnings')} />
        )}
        <AmountRow title={t('money.expected')} cents={balance.expectedCents} isBold />
        {payslip && (
          <AmountRow
            title={t('tax.payslip.net')}
            cents={payslip.netCents}
            onPress={() =>
              router.dismissTo({ pathname: '/money', params: { ...params, segment: 'payslip' } })
            }
          />
        )}
      </ListGroup>

      {balance.unconfirmed.shiftCount > 0 && (
        <ListGroup title={t('money.balance.unconfirmed')} footer={t('money.month.unconfirmedNote')}>
          {renderShifts('unconfirmed')}
        </ListGroup>
      )}
      {balance.forecastCents > 0 && (
        <ListGroup title={t('money.forecast.title')} footer={t('money.forecast.note')}>
          {futureFixedPayCents > 0 && (
            <AmountRow title={t('money.forecast.fixedPay')} cents={futureFixedPayCents} />
          )}
          {renderShifts('forecast')}
          <AmountRow title={t('money.total')} cents={balance.forecastCents} isBold />
        </ListGroup>
      )}
      <EstimateDisclaimer />
    </Screen>
  );
}
