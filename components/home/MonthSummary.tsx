import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MonthAmountsCard } from '~/components/home/MonthAmountsCard';
import { Button, SectionHeader, StatCard } from '~/components/ui';
import { sumShiftTotals } from '~/domain/ledger/monthBalance';
import { useMonthSummary } from '~/hooks/home/useHomeSummary';
import { useFormatter } from '~/hooks/useFormatter';

export function MonthSummary() {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDuration, formatMonthName, formatNumber } = useFormatter();
  const { month, totals, netCents } = useMonthSummary();
  const { counted, forecast } = totals;
  const projected = sumShiftTotals([counted, forecast]);
  const hasPlannedShifts = forecast.countedMinutes > 0;
  const formatNote = (total: string) =>
    hasPlannedShifts ? t('home.month.of', { total }) : undefined;
  const openCalendar = () => router.navigate('/calendar');

  return (
    <>
      <SectionHeader
        title={formatMonthName(month)}
        trailing={
          <Button
            variant="text"
            size="small"
            icon="medical-bag"
            label={t('home.portfolio')}
            onPress={() => router.push('/portfolio')}
            className="-my-2.5"
          />
        }
      />
      <View className="flex-row gap-3">
        <StatCard
          icon="clock-outline"
          value={formatDuration(counted.countedMinutes)}
          label={t('home.month.worked')}
          note={formatNote(`${formatNumber(Math.round(projected.countedMinutes / 60))} h`)}
          onPress={openCalendar}
        />
        <StatCard
          icon="stethoscope"
          value={formatNumber(counted.shiftCount)}
          label={t('home.month.shifts', { count: counted.shiftCount })}
          note={formatNote(formatNumber(projected.shiftCount))}
          onPress={openCalendar}
        />
      </View>
      <MonthAmountsCard
        totals={totals}
        netCents={netCents}
        onPress={() => router.navigate(`/money?month=${month}`)}
      />
    </>
  );
}
