import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NetPayCard } from '~/components/tax/NetPayCard';
import { NoPayslipJobState } from '~/components/tax/NoPayslipJobState';
import { PayslipLines } from '~/components/tax/PayslipLines';
import { PayslipWarnings } from '~/components/tax/PayslipWarnings';
import { Button, ChipGroup, EmptyState, Text } from '~/components/ui';
import type { Month } from '~/domain/dates';
import { useMonthPayslips } from '~/hooks/tax/useMonthPayslips';
import { useFormatter } from '~/hooks/useFormatter';

interface PayslipSegmentProps {
  month: Month;
  /** Defaults to the first workplace that has a payslip. */
  workplaceId: string | undefined;
  onWorkplaceChange(workplaceId: string): void;
}

export function PayslipSegment({ month, workplaceId, onWorkplaceChange }: PayslipSegmentProps) {
  const { t } = useTranslation();
  const { formatMonth, formatNumericDate } = useFormatter();
  const router = useRouter();
  const { balances, payslips, isProjection, firstTableMonth, ceilingExcessCents } =
    useMonthPayslips(month);
  const workplaces = balances.map((balance) => balance.workplace);
  const workplace =
    workplaces.find(({ id }) => id === workplaceId) ??
    payslips[0]?.balance.workplace ??
    workplaces[0];

  if (!workplace) return <NoPayslipJobState />;
  if (firstTableMonth) {
    return (
      <EmptyState
        icon="table-off"
        title={t('tax.payslip.noTableTitle')}
        message={t('tax.payslip.noTableMessage', { month: formatMonth(firstTableMonth) })}
      />
    );
  }

  const payslip = payslips.find(({ balance }) => balance.workplace.id === workplace.id);
  const addAction = {
    label: t('tax.payItem.add'),
    icon: 'plus',
    onPress: () =>
      router.push({ pathname: '/pay-items/new', params: { workplaceId: workplace.id, month } }),
  } as const;

  return (
    <>
      <ChipGroup
        isScrollable
        label={t('money.workplace')}
        options={workplaces.map(({ id, name }) => ({ value: id, label: name }))}
        value={workplace.id}
        onChange={onWorkplaceChange}
      />
      {payslip ? (
        <>
          <NetPayCard
            payslip={payslip}
            label={t(isProjection ? 'tax.payslip.projectedNet' : 'tax.payslip.net')}
          />
          <PayslipLines payslip={payslip} />
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            {!workplace.archived && <Button {...addAction} variant="text" size="small" />}
            <Text variant="caption" color="textMuted">
              {t('tax.payslip.tableDate', { date: formatNumericDate(payslip.socialTableDate) })}
            </Text>
          </View>
          <PayslipWarnings payslip={payslip} ceilingExcessCents={ceilingExcessCents} />
        </>
      ) : (
        <EmptyState
          icon="file-document-outline"
          title={t('tax.payslip.noPayTitle')}
          message={t('tax.payslip.noPayMessage')}
          action={addAction}
        />
      )}
    </>
  );
}
