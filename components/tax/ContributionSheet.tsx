import { useTranslation } from 'react-i18next';

import { AmountRow } from '~/components/money/AmountRow';
import { EstimateDisclaimer, ListGroup, Sheet } from '~/components/ui';
import type { Contribution } from '~/domain/tax/socialSecurity';
import { useFormatter } from '~/hooks/useFormatter';

interface ContributionSheetProps {
  title: string;
  subtitle: string;
  contribution: Contribution;
  onClose(): void;
}

/** The base, the ceiling and the amount in each bracket. */
export function ContributionSheet({ contribution, ...sheetProps }: ContributionSheetProps) {
  const { t } = useTranslation();
  const { formatAmount, formatPercent } = useFormatter();
  const { baseCents, ceilingCents, lines, amountCents } = contribution;
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        <AmountRow title={t('tax.contribution.base')} cents={baseCents} />
        {ceilingCents !== null && (
          <AmountRow title={t('tax.contribution.ceiling')} cents={ceilingCents} />
        )}
      </ListGroup>
      <ListGroup
        title={t('tax.contribution.brackets')}
        footer={lines.length > 1 ? t('tax.contribution.roundingNote') : undefined}>
        {lines.map((line) => (
          <AmountRow
            key={line.fromCents}
            title={formatPercent(line.ratePct)}
            subtitle={t('tax.contribution.range', {
              from: formatAmount(line.fromCents),
              to: formatAmount(line.toCents),
            })}
            cents={line.amountCents}
          />
        ))}
        <AmountRow title={t('money.total')} cents={amountCents} isBold />
      </ListGroup>
      <EstimateDisclaimer />
    </Sheet>
  );
}
