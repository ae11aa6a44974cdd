import { useTranslation } from 'react-i18next';

import { Badge } from '~/components/ui';
import { countDaysBetween } from '~/domain/dates';
import type { MonthBalance } from '~/domain/ledger/monthBalance';
import { toCents } from '~/domain/money';
import { useFormatter } from '~/hooks/useFormatter';
import { useToday } from '~/hooks/useToday';

export function BalanceStatusBadge({ balance }: { balance: MonthBalance }) {
  const { t } = useTranslation();
  const { formatCompactAmount, formatShortDate } = useFormatter();
  const today = useToday();
  const { status, dueDate, pendingCents } = balance;

  if (status === 'overdue') {
    const label = t('money.status.overdue', { count: countDaysBetween(dueDate, today) });
    return <Badge tone="danger" icon="alert-circle" label={label} />;
  }
  if (status === 'settled') {
    return <Badge tone="success" icon="check" label={t('money.status.settled')} />;
  }
  if (status === 'overpaid') {
    const amount = formatCompactAmount(toCents(-pendingCents));
    return <Badge tone="warning" label={t('money.status.overpaid', { amount })} />;
  }
  if (status === 'empty' && balance.forecastCents === 0) return null;
  if (dueDate === today) return <Badge tone="warning" label={t('money.status.dueToday')} />;
  return <Badge label={t('money.status.due', { date: formatShortDate(dueDate) })} />;
}
