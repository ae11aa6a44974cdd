import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '~/components/money/AmountRow';
import { KeyAmountCard } from '~/components/money/KeyAmountCard';
import { IncomeTaxSheet } from '~/components/tax/IncomeTaxSheet';
import { ListGroup, Note, SectionHeader, Text } from '~/components/ui';
import { toCents } from '~/domain/money';
import type { readAnnualReturn } from '~/services/tax/annualReturn';

interface AnnualReturnSectionProps {
  year: number;
  annualReturn: ReturnType<typeof readAnnualReturn>;
}

export function AnnualReturnSection({ year, annualReturn }: AnnualReturnSectionProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const header = <SectionHeader title={t('tax.annual.title')} />;

  if (typeof annualReturn === 'string') {
    return (
      <>
        {header}
        <Note text={t(`tax.annual.${annualReturn}`, { year })} />
      </>
    );
  }

  const { incomeTax, withheldCents, balanceDueCents } = annualReturn;
  const label = t(balanceDueCents < 0 ? 'tax.annual.refund' : 'tax.annual.due');
  const cents = toCents(Math.abs(balanceDueCents));
  return (
    <>
      {header}
      <KeyAmountCard
        tone="surface"
        label={label}
        cents={cents}
        onPress={() => setIsSheetOpen(true)}>
        <Text variant="label" color="textMuted">
          {t('tax.annual.explanation')}
        </Text>
      </KeyAmountCard>
      <Note text={t('tax.annual.scope', { year })} />
      {isSheetOpen && (
        <IncomeTaxSheet
          title={t('tax.annual.title')}
          subtitle={String(year)}
          incomeTax={incomeTax}
          onClose={() => setIsSheetOpen(false)}>
          <ListGroup>
            <AmountRow title={t('tax.annual.withheld')} cents={withheldCents} sign="−" />
            <AmountRow title={label} cents={cents} isBold />
          </ListGroup>
        </IncomeTaxSheet>
      )}
    </>
  );
}
