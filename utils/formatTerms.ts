import type { PayTerms } from '~/domain/workplaces/payTerms';
import type { Translator } from '~/locales/i18n';
import type { Formatter } from '~/utils/format';

/** `R$ 1.500 por plantão` */
export function formatRate(terms: PayTerms, t: Translator, formatter: Formatter): string {
  return t(`workplaces.rates.${terms.payType}`, {
    amount: formatter.formatCompactAmount(terms.rateCents),
  });
}

export function formatPaymentDelay(monthCount: number, t: Translator): string {
  return monthCount === 0
    ? t('workplaces.terms.sameMonth')
    : t('workplaces.terms.delayMonths', { count: monthCount });
}
