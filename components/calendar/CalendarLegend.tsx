import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '~/components/ui';

function LegendItem({ label, markerClass }: { label: string; markerClass: string }) {
  return (
    <View className="flex-row items-center gap-1">
      <View className={`rounded-full ${markerClass}`} />
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

/** Decorative: each day's label already states what the chips show. */
export function CalendarLegend({ hasHoliday }: { hasHoliday: boolean }) {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3">
      <LegendItem label={t('shifts.state.worked')} markerClass="h-2 w-2 bg-textMuted" />
      <LegendItem label={t('shifts.state.planned')} markerClass="h-2 w-2 border border-textMuted" />
      <Text variant="caption" color="textMuted" className="line-through">
        {t('shifts.state.transferred')}
      </Text>
      {hasHoliday && (
        <LegendItem
          label={t('calendar.legend.holiday')}
          markerClass="h-2.5 w-2.5 border border-primary"
        />
      )}
    </View>
  );
}
