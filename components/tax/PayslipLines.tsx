import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '~/components/money/AmountRow';
import { PayItemRow } from '~/components/money/PayItemRow';
import { ContributionRow, IncomeTaxRow } from '~/components/tax/WithholdingRows';
import { ListGroup } from '~/components/ui';
import type { PayItem } from '~/domain/ledger/payItem';
import { ZERO_CENTS } from '~/domain/money';
import type { Payslip, Taxation } from '~/domain/tax/payslip';
import { isPublicScheme } from '~/domain/tax/socialSecurity';

export function PayslipLines({ payslip }: { payslip: Payslip }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { balance, scheme, thirteenthSalaryContribution } = payslip;
  const contributionName = t(`tax.contribution.${isPublicScheme(scheme) ? 'public' : 'general'}`);
  const balanceParams = { workplaceId: balance.workplace.id, month: balance.month };

  const formatTitle = (name: string, taxation: Taxation) =>
    taxation === 'monthly' ? name : t(`tax.part.${taxation}`, { name });
  const renderItems = (kind: PayItem['kind']) =>
    balance.payItems
      .filter((item) => item.kind === kind)
      .map((item) => <PayItemRow key={item.id} item={item} balance={balance} />);

  return (
    <ListGroup footer={t('tax.payslip.tapHint')}>
      {balance.salaryCents > 0 && (
        <AmountRow title={t('money.salary')} cents={balance.salaryCents} />
      )}
      {balance.counted.amountCents > 0 && (
        <AmountRow
          title={t('tax.payslip.shifts')}
          cents={balance.counted.amountCents}
          onPress={() => router.push({ pathname: '/balance', params: balanceParams })}
        />
      )}
      {renderItems('earning')}
      <AmountRow title={t('tax.payslip.gross')} cents={payslip.grossCents} isBold />
      <ContributionRow
        title={contributionName}
        tableDate={payslip.socialTableDate}
        contribution={payslip.contribution}
      />
      {thirteenthSalaryContribution && (
        <ContributionRow
          title={formatTitle(contributionName, 'thirteenthSalary')}
          tableDate={payslip.socialTableDate}
          contribution={thirteenthSalaryContribution}
        />
      )}
      {payslip.incomeTaxes.map((incomeTax) => (
        <IncomeTaxRow
          key={incomeTax.taxation}
          title={formatTitle(t('tax.incomeTax.name'), incomeTax.taxation)}
          tableDate={payslip.incomeTableDate}
          incomeTax={incomeTax}
        />
      ))}
      {scheme.kind === 'resident' && (
        <AmountRow
          title={t('tax.incomeTax.name')}
          subtitle={t('tax.incomeTax.residentExempt')}
          cents={ZERO_CENTS}
        />
      )}
      {renderItems('deduction')}
      <AmountRow title={t('tax.payslip.netShare')} cents={payslip.netCents} isBold />
    </ListGroup>
  );
}
