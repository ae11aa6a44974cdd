import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { YearSelector } from '~/components/ui/YearSelector';
import { getYear, listMonths, type Month } from '~/domain/dates';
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
  const { formatMonthTitle, formatShortMonthName } = useFormatter();
  const [year, setYear] = useState(getYear(value));

  function selectMonth(month: Month) {
    onClose();
    onSelect(month);
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <YearSelector
        year={year}
        minYear={getYear(minMonth)}
        maxYear={getYear(maxMonth)}
        onChange={setYear}
      />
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
