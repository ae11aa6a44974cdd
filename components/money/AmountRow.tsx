import type { ComponentProps } from 'react';

import { ListRow } from '~/components/ui';
import type { Cents } from '~/domain/money';
import { useFormatter } from '~/hooks/useFormatter';

interface AmountRowProps extends Omit<ComponentProps<typeof ListRow>, 'amount'> {
  cents: Cents;
  /** The operation that this line has in a calculation. */
  sign?: '+' | '−';
}

/** One line of a calculation. It has no chevron by default, which keeps the amounts aligned. */
export function AmountRow({ cents, sign, hasChevron = false, ...rowProps }: AmountRowProps) {
  const amount = useFormatter().formatAmount(cents);
  const signedAmount = sign && cents > 0 ? `${sign}\u00a0${amount}` : amount;
  return <ListRow {...rowProps} amount={signedAmount} hasChevron={hasChevron} />;
}
