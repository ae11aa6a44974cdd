import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BalanceRows } from '~/components/money/BalanceRows';
import { ListGroup, ListRow, SectionHeader, Sheet, WorkplaceTile } from '~/components/ui';
import type { ShiftTotals } from '~/domain/ledger/monthBalance';
import { useFormatter } from '~/hooks/useFormatter';
import type { WorkplaceYear } from '~/services/money/yearSummary';

/** Hours and pay per hour by workplace. Each row opens its months. */
export function HourlyPayList({ workplaces }: { workplaces: WorkplaceYear[] }) {
  const { t } = useTranslation();
  const { formatAmount, formatDuration, formatMonthName } = useFormatter();
  const [openRow, setOpenRow] = useState<WorkplaceYear | null>(null);
  const closeSheet = () => setOpenRow(null);
  const formatWork = ({ countedMinutes, shiftCount }: ShiftTotals) =>
    `${formatDuration(countedMinutes)} · ${t('money.shiftCount', { count: shiftCount })}`;

  if (workplaces.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('money.year.byWorkplace')} />
      <ListGroup footer={t('money.year.byWorkplaceNote')}>
        {workplaces.map((row) => (
          <ListRow
            key={row.workplace.id}
            leading={<WorkplaceTile workplace={row.workplace} />}
            title={row.workplace.name}
            subtitle={formatWork(row.totals.counted)}
            amount={
              row.hourlyPayCents === null
                ? undefined
                : t('money.year.perHour', { amount: formatAmount(row.hourlyPayCents) })
            }
            onPress={() => setOpenRow(row)}
          />
        ))}
      </ListGroup>
      {openRow && (
        <Sheet
          title={openRow.workplace.name}
          subtitle={`${t('money.expected')}: ${formatAmount(openRow.totals.expectedCents)}`}
          onClose={closeSheet}>
          <BalanceRows
            balances={openRow.balances}
            describeBalance={(balance) => ({
              title: formatMonthName(balance.month),
              subtitle: formatWork(balance.counted),
              cents: balance.expectedCents,
            })}
            onOpen={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}
