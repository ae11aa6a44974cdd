import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '~/components/ui/IconButton';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { listMonths, type Month } from '~/domain/dates';
import { useFormatter } from '~/hooks/useFormatter';

export interface MonthRange {
  minMonth?: Month;
  maxMonth?: Month;
}

interface MonthSheetProps extends MonthRange {
  title: string;
  subtitle?: string;
  value: Month;
  onSelect(month: Month): void;
  onClose(): void;
}

export function MonthSheet({
  title,
  subtitle,
  value,
  minMonth = '2000-01',
  maxMonth = '2099-12',
  onSelect,
  onClose,
}: MonthSheetProps) {
  const { t } = useTranslation();
  const { formatMonthTitle, formatShortMonthName } = useFormatter();
  const [year, setYear] = useState(Number(value.slice(0, 4)));

  function selectMonth(month: Month) {
    onClose();
    onSelect(month);
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-left"
          variant="plain"
          label={t('common.month.previousYear')}
          disabled={`${year}-01` <= minMonth}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="section" aria-live="polite">
          {year}
        </Text>
        <IconButton
          icon="chevron-right"
          variant="plain"
          label={t('common.month.nextYear')}
          disabled={`${year}-12` >= maxMonth}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-2">
        {listMonths(`${year}-01`, `${year}-12`).map((month) => {
          const isSelected = month === value;
          const isDisabled = month < minMonth || month > maxMonth;
          return (
            <Pressable
              key={month}
              role="radio"
              aria-label={formatMonthTitle(month)}
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => selectMonth(month)}
              className={`min-h-[48px] grow basis-[30%] items-center justify-center rounded-control active:opacity-60 ${isSelected ? 'bg-primary' : 'bg-surface'} ${isDisabled ? 'opacity-30' : ''}`}>
              <Text weight="medium" color={isSelected ? 'onPrimary' : 'text'}>
                {formatShortMonthName(month)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Sheet>
  );
}
