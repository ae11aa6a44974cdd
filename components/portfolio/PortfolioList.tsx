import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PortfolioFilters } from '~/components/portfolio/PortfolioFilters';
import { ProcedureEntryRow, ProcedureTotalRow } from '~/components/portfolio/ProcedureRows';
import { Card, EmptyState, SegmentedControl, Text } from '~/components/ui';
import type { ProcedureEntry } from '~/database/queries/portfolio';
import {
  NO_PORTFOLIO_FILTER,
  type PortfolioFilter,
  type ProcedureCount,
  sumQuantities,
} from '~/domain/procedures/portfolio';
import { useProcedureEntries } from '~/hooks/documents/usePortfolio';
import { useFormatter } from '~/hooks/useFormatter';

const VIEWS = ['totals', 'log'] as const;

function SummaryCard({ totals }: { totals: ProcedureCount[] }) {
  const { t } = useTranslation();
  const count = sumQuantities(totals);
  return (
    <Card tone="primary" className="flex-row flex-wrap items-baseline gap-x-2">
      <Text variant="display">{useFormatter().formatNumber(count)}</Text>
      <Text className="grow">{t('documents.portfolio.procedureCount', { count })}</Text>
      <Text variant="label" color="textMuted">
        {t('documents.portfolio.typeCount', { count: totals.length })}
      </Text>
    </Card>
  );
}

interface PortfolioListProps {
  filter: PortfolioFilter;
  categories: string[];
  totals: ProcedureCount[];
  onFilterChange(filter: PortfolioFilter): void;
}

export function PortfolioList({ filter, categories, totals, onFilterChange }: PortfolioListProps) {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('totals');
  const entries = useProcedureEntries(filter, view === 'log');
  const maxQuantity = totals[0]?.quantity ?? 0;

  return (
    <FlashList<ProcedureCount | ProcedureEntry>
      data={view === 'log' ? entries : totals}
      keyExtractor={(item) => ('id' in item ? item.id : item.name)}
      getItemType={(item) => ('id' in item ? 'entry' : 'total')}
      renderItem={({ item }) =>
        'id' in item ? (
          <ProcedureEntryRow entry={item} />
        ) : (
          <ProcedureTotalRow total={item} maxQuantity={maxQuantity} />
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: 16 }}
      ListHeaderComponent={
        <View className="gap-3 pb-3 pt-1">
          <PortfolioFilters filter={filter} categories={categories} onChange={onFilterChange} />
          {totals.length > 0 && <SummaryCard totals={totals} />}
          {totals.length > 0 && (
            <SegmentedControl
              label={t('documents.portfolio.view')}
              options={VIEWS.map((value) => ({
                value,
                label: t(`documents.portfolio.views.${value}`),
              }))}
              value={view}
              onChange={setView}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title={t('documents.portfolio.noResults')}
          action={{
            label: t('documents.portfolio.clearFilters'),
            onPress: () => onFilterChange(NO_PORTFOLIO_FILTER),
          }}
        />
      }
    />
  );
}
