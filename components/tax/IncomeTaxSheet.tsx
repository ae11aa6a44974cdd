import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '~/components/money/AmountRow';
import { Badge, EstimateDisclaimer, ListGroup, ListRow, Sheet } from '~/components/ui';
import type { Cents } from '~/domain/money';
import type { IncomeTax } from '~/domain/tax/incomeTax';
import { useFormatter } from '~/hooks/useFormatter';

interface IncomeTaxSheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  incomeTax: IncomeTax;
  onClose(): void;
}

/** The steps from taxable income to the tax, then `children`, then the table's brackets. */
export function IncomeTaxSheet({ incomeTax, children, ...sheetProps }: IncomeTaxSheetProps) {
  const { t } = useTranslation();
  const { formatAmount, formatPercent } = useFormatter();
  const { bracket, brackets, simplifiedDiscountCents } = incomeTax;

  const renderSubtraction = (title: string, cents: Cents, subtitle?: string) =>
    cents > 0 && <AmountRow key={title} title={title} subtitle={subtitle} cents={cents} sign="−" />;

  function formatLimit(upToCents: Cents | null, previousLimitCents: Cents | null | undefined) {
    if (upToCents !== null) return t('tax.incomeTax.upTo', { amount: formatAmount(upToCents) });
    return previousLimitCents
      ? t('tax.incomeTax.above', { amount: formatAmount(previousLimitCents) })
      : t('tax.incomeTax.anyBase');
  }

  return (
    <Sheet {...sheetProps}>
      <ListGroup footer={t('tax.incomeTax.dependentsNote')}>
        <AmountRow title={t('tax.incomeTax.taxableIncome')} cents={incomeTax.taxableIncomeCents} />
        {simplifiedDiscountCents === null
          ? [
              renderSubtraction(t('tax.incomeTax.socialSecurity'), incomeTax.socialSecurityCents),
              renderSubtraction(
                t('tax.incomeTax.dependents', { count: incomeTax.dependentCount }),
                incomeTax.dependentDeductionCents
              ),
              renderSubtraction(t('tax.incomeTax.alimony'), incomeTax.alimonyCents),
            ]
          : renderSubtraction(
              t('tax.incomeTax.simplifiedDiscount'),
              simplifiedDiscountCents,
              t('tax.incomeTax.simplifiedDiscountNote')
            )}
        <AmountRow title={t('tax.incomeTax.base')} cents={incomeTax.baseCents} isBold />
      </ListGroup>
      <ListGroup>
        <AmountRow
          title={t('tax.incomeTax.bracket', { rate: formatPercent(bracket.ratePct) })}
          subtitle={t('tax.incomeTax.formula', {
            rate: formatPercent(bracket.ratePct),
            deduction: formatAmount(bracket.deductionCents),
          })}
          cents={incomeTax.bracketTaxCents}
        />
        {renderSubtraction(t('tax.incomeTax.reduction'), incomeTax.reductionCents)}
        {renderSubtraction(t('tax.incomeTax.waived'), incomeTax.waivedCents)}
        <AmountRow title={t('tax.incomeTax.name')} cents={incomeTax.amountCents} isBold />
      </ListGroup>
      {children}
      <ListGroup title={t('tax.incomeTax.brackets')}>
        {brackets.map(({ upToCents, ratePct }, index) => (
          <ListRow
            key={String(upToCents)}
            title={formatPercent(ratePct)}
            subtitle={formatLimit(upToCents, brackets[index - 1]?.upToCents)}
            trailing={
              upToCents === bracket.upToCents && (
                <Badge tone="primary" label={t('tax.incomeTax.yourBracket')} />
              )
            }
          />
        ))}
      </ListGroup>
      <EstimateDisclaimer />
    </Sheet>
  );
}
