import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '~/components/money/AmountRow';
import { ContributionSheet } from '~/components/tax/ContributionSheet';
import { IncomeTaxSheet } from '~/components/tax/IncomeTaxSheet';
import type { LocalDate } from '~/domain/dates';
import type { IncomeTax } from '~/domain/tax/incomeTax';
import type { Contribution } from '~/domain/tax/socialSecurity';
import { useFormatter } from '~/hooks/useFormatter';

interface WithholdingRowProps {
  title: string;
  tableDate: LocalDate;
}

/** A payslip line that opens the contribution's brackets. */
export function ContributionRow({
  title,
  tableDate,
  contribution,
}: WithholdingRowProps & { contribution: Contribution }) {
  const { t } = useTranslation();
  const { formatAmount, formatNumericDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const { baseCents, ceilingCents, amountCents } = contribution;
  const subtitle =
    ceilingCents !== null && baseCents >= ceilingCents
      ? t('tax.contribution.atCeiling', { amount: formatAmount(ceilingCents) })
      : t('tax.contribution.onBase', { amount: formatAmount(baseCents) });

  return (
    <>
      <AmountRow
        title={title}
        subtitle={subtitle}
        cents={amountCents}
        sign="−"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ContributionSheet
          title={title}
          subtitle={t('tax.payslip.tableDate', { date: formatNumericDate(tableDate) })}
          contribution={contribution}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A payslip line that opens the income tax calculation. */
export function IncomeTaxRow({
  title,
  tableDate,
  incomeTax,
}: WithholdingRowProps & { incomeTax: IncomeTax }) {
  const { t } = useTranslation();
  const { formatNumericDate, formatPercent } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const { amountCents, bracket, dependentCount } = incomeTax;
  const details = [
    amountCents === 0
      ? t('tax.incomeTax.exempt')
      : t('tax.incomeTax.bracket', { rate: formatPercent(bracket.ratePct) }),
    dependentCount > 0 && t('tax.incomeTax.dependents', { count: dependentCount }),
  ];

  return (
    <>
      <AmountRow
        title={title}
        subtitle={details.filter(Boolean).join(' · ')}
        cents={amountCents}
        sign="−"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <IncomeTaxSheet
          title={title}
          subtitle={t('tax.payslip.tableDate', { date: formatNumericDate(tableDate) })}
          incomeTax={incomeTax}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
