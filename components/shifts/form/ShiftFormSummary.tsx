import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '~/components/ui';
import { useFormatter } from '~/hooks/useFormatter';
import type { ShiftPreview } from '~/services/shifts/previewShift';
import { formatPriceReason } from '~/utils/formatPriceReason';

interface ShiftFormSummaryProps {
  preview: ShiftPreview;
  /** True while an extra shift cannot be priced. */
  lacksHours: boolean;
}

/** The live amount and its reason. */
export function ShiftFormSummary({ preview, lacksHours }: ShiftFormSummaryProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { error, status, firstPrice, totals } = preview;

  function describePrice(): { reason: string; amount?: string } {
    if (error || !firstPrice) return { reason: t('shifts.price.invalid') };
    if (status === 'open') return { reason: t('shifts.price.open') };
    if (lacksHours) return { reason: t('shifts.price.needsContractHours') };
    const isSalaried = firstPrice.reason.kind === 'includedInSalary' && totals.amountCents === 0;
    const amount = isSalaried ? undefined : formatter.formatAmount(totals.amountCents);
    if (totals.shiftCount === 1) {
      return { reason: formatPriceReason(firstPrice, t, formatter), amount };
    }
    const duration = formatter.formatDuration(totals.countedMinutes);
    const count = t('calendar.totals.shifts', { count: totals.shiftCount, duration });
    return {
      reason: isSalaried ? `${count} · ${t('shifts.price.includedInSalary')}` : count,
      amount,
    };
  }

  const { reason, amount } = describePrice();
  return (
    <View accessible aria-live="polite" className="min-h-[24px] flex-row items-center gap-3">
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4} className="flex-1">
        {reason}
      </Text>
      {amount && (
        <Text variant="section" weight="bold" maxFontSizeMultiplier={1.4}>
          {amount}
        </Text>
      )}
    </View>
  );
}
