import { useTranslation } from 'react-i18next';

import { AmountRow } from '~/components/money/AmountRow';
import { ListGroup } from '~/components/ui';
import type { BalanceTotals } from '~/domain/ledger/monthBalance';

interface SettlementListProps {
  totals: BalanceTotals;
  title?: string;
}

/** The steps from the expected amount to the pending amount. */
export function SettlementList({ totals, title }: SettlementListProps) {
  const { t } = useTranslation();
  const { withheldCents, writtenOffCents, overpaidCents } = totals;
  return (
    <ListGroup title={title} footer={overpaidCents > 0 ? t('money.month.overpaidNote') : undefined}>
      <AmountRow title={t('money.expected')} cents={totals.expectedCents} />
      <AmountRow title={t('money.received')} cents={totals.receivedCents} sign="−" />
      {withheldCents > 0 && (
        <AmountRow title={t('money.withheld')} cents={withheldCents} sign="−" />
      )}
      {writtenOffCents > 0 && (
        <AmountRow title={t('money.writtenOff')} cents={writtenOffCents} sign="−" />
      )}
      {overpaidCents > 0 && (
        <AmountRow title={t('money.overpaid')} cents={overpaidCents} sign="+" />
      )}
      <AmountRow title={t('money.pending')} cents={totals.pendingCents} isBold />
    </ListGroup>
  );
}
