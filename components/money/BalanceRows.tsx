import { useRouter } from 'expo-router';

import { AmountRow } from '~/components/money/AmountRow';
import { ListGroup } from '~/components/ui';
import type { MonthBalance } from '~/domain/ledger/monthBalance';
import type { Cents } from '~/domain/money';

interface BalanceRowsProps {
  balances: readonly MonthBalance[];
  title?: string;
  describeBalance(balance: MonthBalance): { title: string; subtitle?: string; cents: Cents };
  /** Called before a balance's screen opens, to close the enclosing sheet. */
  onOpen(): void;
}

/** Lists the balances that add up to a total. Each opens its own breakdown. */
export function BalanceRows({ balances, title, describeBalance, onOpen }: BalanceRowsProps) {
  const router = useRouter();

  function openBalance({ workplace, month }: MonthBalance) {
    onOpen();
    router.push({ pathname: '/balance', params: { workplaceId: workplace.id, month } });
  }

  if (balances.length === 0) return null;
  return (
    <ListGroup title={title}>
      {balances.map((balance) => (
        <AmountRow
          key={`${balance.workplace.id}-${balance.month}`}
          {...describeBalance(balance)}
          hasChevron
          onPress={() => openBalance(balance)}
        />
      ))}
    </ListGroup>
  );
}
