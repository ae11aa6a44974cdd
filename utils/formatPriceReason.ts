import type { ShiftPrice } from '~/domain/shifts/pricing';
import type { Translator } from '~/locales/i18n';
import type { Formatter } from '~/utils/format';

/** Explains a shift's amount, such as `12 h × R$ 120 · night rate`. */
export function formatPriceReason(
  { reason, countedMinutes }: Pick<ShiftPrice, 'reason' | 'countedMinutes'>,
  t: Translator,
  { formatCompactAmount, formatDuration }: Formatter
): string {
  const duration = formatDuration(countedMinutes);
  switch (reason.kind) {
    case 'perShift':
      return `${duration} · ${t(`shifts.price.${reason.rateKind}`)}`;
    case 'hourly': {
      const product = `${duration} × ${formatCompactAmount(reason.rateCents)}`;
      return reason.rateKind === 'base'
        ? product
        : `${product} · ${t(`shifts.price.${reason.rateKind}`)}`;
    }
    case 'salaryExtra':
      return t('shifts.price.salaryExtra', {
        duration,
        salary: formatCompactAmount(reason.salaryCents),
        hours: reason.contractHoursMonth,
      });
    default:
      return `${duration} · ${t(`shifts.price.${reason.kind}`)}`;
  }
}
