import { useRouter } from 'expo-router';

import { AmountRow } from '~/components/money/AmountRow';
import type { MonthBalance } from '~/domain/ledger/monthBalance';
import type { PayItem } from '~/domain/ledger/payItem';

/** Opens the item's form, unless its workplace is archived and therefore read-only. */
export function PayItemRow({ item, balance }: { item: PayItem; balance: MonthBalance }) {
  const router = useRouter();
  const isEditable = !balance.workplace.archived;

  function openForm() {
    router.push({ pathname: `/pay-items/${item.id}`, params: { month: balance.month } });
  }

  return (
    <AmountRow
      title={item.name}
      cents={item.amountCents}
      sign={item.kind === 'deduction' ? '−' : undefined}
      onPress={isEditable ? openForm : undefined}
    />
  );
}
