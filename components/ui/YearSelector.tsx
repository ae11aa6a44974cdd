import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

export function YearSelector({ year, onChange }: { year: number; onChange(year: number): void }) {
  const { t } = useTranslation();
  return (
    <View className="-mx-2.5 flex-row items-center justify-between">
      <IconButton
        icon="chevron-left"
        variant="plain"
        label={t('common.month.previousYear')}
        onPress={() => onChange(year - 1)}
      />
      <Text weight="semibold" aria-live="polite">
        {year}
      </Text>
      <IconButton
        icon="chevron-right"
        variant="plain"
        label={t('common.month.nextYear')}
        onPress={() => onChange(year + 1)}
      />
    </View>
  );
}
