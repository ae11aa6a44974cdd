import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '~/components/ui';

/** Decorative: each day's label already states what the chips show. */
export function CalendarLegend({ hasHoliday }: { hasHoliday: boolean }) {
  const { t } = useTranslation();
  const renderLabel = (label: string, className?: string) => (
    <Text variant="caption" color="textMuted" className={className}>
      {label}
    </Text>
  );

  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3">
      <View className="flex-row items-center gap-1">
        <View className="h-2 w-2 rounded-full bg-textMuted" />
        {renderLabel(t('shifts.state.worked'))}
      </View>
      <View className="flex-row items-center gap-1">
        <View className="h-2 w-2 rounded-full border border-textMuted" />
        {renderLabel(t('shifts.state.planned'))}
      </View>
      {renderLabel(t('shifts.state.transferred'), 'line-through')}
      {hasHoliday && (
        <Text variant="caption" weight="medium" color="primaryText" className="underline">
          {t('calendar.legend.holiday')}
        </Text>
      )}
    </View>
  );
}
