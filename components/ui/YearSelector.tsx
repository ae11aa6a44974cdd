import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '~/components/ui/IconButton';
import { Text } from '~/components/ui/Text';

interface YearSelectorProps {
  year: number;
  minYear?: number;
  maxYear?: number;
  onChange(year: number): void;
}

export function YearSelector({
  year,
  minYear = 2000,
  maxYear = 2099,
  onChange,
}: YearSelectorProps) {
  const { t } = useTranslation();
  return (
    <View className="-mx-2.5 flex-row items-center justify-between">
      <IconButton
        icon="chevron-left"
        variant="plain"
        label={t('common.month.previousYear')}
        disabled={year <= minYear}
        onPress={() => onChange(year - 1)}
      />
      <Text weight="semibold" aria-live="polite">
        {year}
      </Text>
      <IconButton
        icon="chevron-right"
        variant="plain"
        label={t('common.month.nextYear')}
        disabled={year >= maxYear}
        onPress={() => onChange(year + 1)}
      />
    </View>
  );
}
