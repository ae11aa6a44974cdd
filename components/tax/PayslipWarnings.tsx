import { useTranslation } from 'react-i18next';

import { Banner, Note } from '~/components/ui';
import type { Cents } from '~/domain/money';
import type { Payslip } from '~/domain/tax/payslip';
import { isPublicScheme } from '~/domain/tax/socialSecurity';
import { useFormatter } from '~/hooks/useFormatter';

interface PayslipWarningsProps {
  payslip: Payslip;
  ceilingExcessCents: Cents;
}

export function PayslipWarnings({ payslip, ceilingExcessCents }: PayslipWarningsProps) {
  const { t } = useTranslation();
  const { formatAmount, formatNumericDate } = useFormatter();
  const socialDate = formatNumericDate(payslip.socialTableDate);
  const incomeDate = formatNumericDate(payslip.incomeTableDate);

  return (
    <>
      {ceilingExcessCents > 0 && !isPublicScheme(payslip.scheme) && (
        <Banner
          icon="cash-refund"
          title={t('tax.payslip.excessTitle', { amount: formatAmount(ceilingExcessCents) })}
          message={t('tax.payslip.excessMessage')}
        />
      )}
      {payslip.isTableOutdated && (
        <Banner
          tone="neutral"
          title={t('tax.payslip.outdatedTitle', { year: payslip.balance.month.slice(0, 4) })}
          message={t('tax.payslip.outdatedMessage', { date: socialDate })}
        />
      )}
      {payslip.contribution.hasApproximateBrackets && (
        <Banner tone="neutral" message={t('tax.payslip.approximateBrackets')} />
      )}
      {socialDate !== incomeDate && (
        <Note text={t('tax.payslip.tableDates', { socialDate, incomeDate })} />
      )}
    </>
  );
}
