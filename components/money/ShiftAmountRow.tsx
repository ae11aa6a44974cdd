import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '~/components/ui';
import { priceShift } from '~/domain/shifts/pricing';
import type { Shift } from '~/domain/shifts/shift';
import { toLocalDateTime } from '~/domain/timeZones';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';
import { useFormatter } from '~/hooks/useFormatter';
import { formatPriceReason } from '~/utils/formatPriceReason';

interface ShiftAmountRowProps {
  shift: Shift;
  workplace: WorkplaceWithTerms;
}

/** A shift as one line of a total, with the reason for its amount. */
export function ShiftAmountRow({ shift, workplace }: ShiftAmountRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const router = useRouter();
  const { date, time } = toLocalDateTime(shift.start, workplace.timeZone);
  const price = priceShift(shift, workplace);
  const hasOwnAmount = price.reason.kind !== 'includedInSalary';
  return (
    <ListRow
      title={`${formatter.formatShortDateWithWeekday(date)} · ${time}`}
      subtitle={
        shift.end === null ? t('money.balance.openShift') : formatPriceReason(price, t, formatter)
      }
      amount={hasOwnAmount ? formatter.formatAmount(shift.amountCents) : undefined}
      hasChevron={false}
      onPress={() => router.push(`/shifts/${shift.id}`)}
    />
  );
}
