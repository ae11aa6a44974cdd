import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountColumns } from '~/components/money/AmountColumns';
import { PaymentRow } from '~/components/money/PaymentRow';
import {
  Card,
  Icon,
  ListGroup,
  Note,
  SectionHeader,
  Sheet,
  Text,
  WorkplaceTile,
} from '~/components/ui';
import { useFormatter } from '~/hooks/useFormatter';
import type { PayerIncome } from '~/services/money/yearSummary';

/** Gross, withheld and net per payer. Each card opens its payments. */
export function PayerList({ payers }: { payers: PayerIncome[] }) {
  const { t } = useTranslation();
  const { formatMonth, formatShortDate } = useFormatter();
  const router = useRouter();
  const [openPayer, setOpenPayer] = useState<PayerIncome | null>(null);

  function openPayment(id: string) {
    setOpenPayer(null);
    router.push(`/payments/${id}`);
  }

  if (payers.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('money.year.byPayer')} />
      {payers.map((payer) => (
        <Card key={payer.workplace.id} onPress={() => setOpenPayer(payer)} className="gap-3">
          <View className="flex-row items-center gap-3">
            <WorkplaceTile workplace={payer.workplace} />
            <Text weight="medium" numberOfLines={2} className="min-w-0 flex-1">
              {payer.workplace.name}
            </Text>
            <View className="-mr-1.5">
              <Icon name="chevron-right" color="textMuted" />
            </View>
          </View>
          <AmountColumns
            columns={[
              { label: t('money.year.gross'), cents: payer.grossCents },
              { label: t('money.withheld'), cents: payer.withheldCents },
              { label: t('money.year.net'), cents: payer.netCents, color: 'success' },
            ]}
          />
        </Card>
      ))}
      <Note text={t('money.year.byPayerNote')} />
      {openPayer && (
        <Sheet
          title={openPayer.workplace.name}
          subtitle={t('money.balance.payments')}
          onClose={() => setOpenPayer(null)}>
          <ListGroup>
            {openPayer.payments.map((payment) => (
              <PaymentRow
                key={payment.id}
                title={formatShortDate(payment.receivedOn)}
                detail={t('money.year.forMonth', { month: formatMonth(payment.month) })}
                payment={payment}
                onPress={() => openPayment(payment.id)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
