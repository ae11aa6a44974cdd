import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BalancesSegment } from '~/components/money/BalancesSegment';
import { NoWorkplaceState } from '~/components/shifts/NoWorkplaceState';
import { PayslipSegment } from '~/components/tax/PayslipSegment';
import { SelfEmployedSegment } from '~/components/tax/SelfEmployedSegment';
import {
  EstimateDisclaimer,
  IconButton,
  MonthSelector,
  Screen,
  SegmentedControl,
} from '~/components/ui';
import { useSelectedMonth } from '~/hooks/useMonthParam';
import { useWorkplaces } from '~/hooks/useWorkplaces';

const SEGMENTS = ['balances', 'payslip', 'selfEmployed'] as const;

const ADD_ACTIONS = {
  balances: { pathname: '/payments/new', labelKey: 'money.payment.add' },
  payslip: { pathname: '/pay-items/new', labelKey: 'tax.payItem.newTitle' },
  selfEmployed: { pathname: '/invoices/new', labelKey: 'tax.invoice.newTitle' },
} as const;

/** A link can set the month, the segment and the payslip's workplace through route parameters. */
export function MoneyScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { month, selectMonth } = useSelectedMonth();
  const params = useLocalSearchParams<{ segment?: string; workplaceId?: string }>();
  const hasWorkplaces = useWorkplaces().length > 0;
  const segment = SEGMENTS.find((value) => value === params.segment) ?? 'balances';
  const { pathname, labelKey } = ADD_ACTIONS[segment];
  const addParams = segment === 'payslip' ? { month, workplaceId: params.workplaceId } : { month };

  if (!hasWorkplaces) {
    return (
      <Screen title={t('money.title')}>
        <NoWorkplaceState />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('money.title')}
      actions={
        <>
          <IconButton
            icon="file-pdf-box"
            label={t('money.statementPdf')}
            onPress={() => router.push({ pathname: '/statement', params: { month } })}
          />
          <IconButton
            icon="plus"
            variant="primary"
            label={t(labelKey)}
            onPress={() => router.push({ pathname, params: addParams })}
          />
        </>
      }>
      <MonthSelector month={month} onChange={selectMonth} />
      <SegmentedControl
        label={t('money.segments.label')}
        options={SEGMENTS.map((value) => ({ value, label: t(`money.segments.${value}`) }))}
        value={segment}
        onChange={(value) => router.setParams({ segment: value })}
      />
      {segment === 'balances' && <BalancesSegment month={month} />}
      {segment === 'payslip' && (
        <PayslipSegment
          month={month}
          workplaceId={params.workplaceId}
          onWorkplaceChange={(workplaceId) => router.setParams({ workplaceId })}
        />
      )}
      {segment === 'selfEmployed' && <SelfEmployedSegment month={month} />}
      <EstimateDisclaimer />
    </Screen>
  );
}
