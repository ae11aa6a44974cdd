import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PeriodSheet } from '~/components/portfolio/PeriodSheet';
import { Chip, Input, OptionList, Sheet } from '~/components/ui';
import { findPeriodPreset } from '~/domain/procedures/periodPresets';
import type { PortfolioFilter } from '~/domain/procedures/portfolio';
import { useFormatter } from '~/hooks/useFormatter';
import { useToday } from '~/hooks/useToday';
import { formatProcedureCategory } from '~/utils/formatProcedureCategory';

interface PortfolioFiltersProps {
  filter: PortfolioFilter;
  categories: string[];
  onChange(filter: PortfolioFilter): void;
}

export function PortfolioFilters({ filter, categories, onChange }: PortfolioFiltersProps) {
  const { t } = useTranslation();
  const { formatNumericDate } = useFormatter();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'period' | 'category' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const formatCategory = (category: string | null) =>
    category === null
      ? t('documents.portfolio.allCategories')
      : formatProcedureCategory(category, t);

  function formatPeriod() {
    const preset = findPeriodPreset(filter, today);
    if (preset) return t(`documents.portfolio.period.${preset.name}`);
    const [from, to] = [filter.fromDate, filter.toDate].map(
      (date) => date && formatNumericDate(date)
    );
    if (from && to) return `${from} – ${to}`;
    return t(`documents.portfolio.period.${from ? 'since' : 'until'}`, { date: from ?? to });
  }

  return (
    <View className="gap-2">
      <Input
        label={t('documents.portfolio.search')}
        placeholder={t('documents.portfolio.search')}
        icon="magnify"
        returnKeyType="search"
        clearButtonMode="while-editing"
        autoCorrect={false}
        value={filter.search}
        onChangeText={(search) => onChange({ ...filter, search })}
      />
      <View className="flex-row flex-wrap gap-x-2">
        <Chip
          icon="calendar-range"
          label={formatPeriod()}
          isSelected={filter.fromDate !== null || filter.toDate !== null}
          onPress={() => setOpenSheet('period')}
        />
        <Chip
          icon="tag-outline"
          label={formatCategory(filter.category)}
          isSelected={filter.category !== null}
          onPress={() => setOpenSheet('category')}
        />
      </View>
      {openSheet === 'period' && (
        <PeriodSheet
          range={filter}
          onSelect={(range) => onChange({ ...filter, ...range })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'category' && (
        <Sheet title={t('documents.columns.category')} onClose={closeSheet}>
          <OptionList
            label={t('documents.columns.category')}
            options={[null, ...categories].map((value) => ({
              value,
              label: formatCategory(value),
            }))}
            value={filter.category}
            onChange={(category) => {
              closeSheet();
              onChange({ ...filter, category });
            }}
          />
        </Sheet>
      )}
    </View>
  );
}
