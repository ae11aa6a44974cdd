import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup, MonthSelector, SegmentedControl, YearSelector } from '~/components/ui';
import { getYear } from '~/domain/dates';
import { useWorkplaces } from '~/hooks/useWorkplaces';
import type { StatementFilter } from '~/services/documents/statement';

const PERIODS = ['month', 'year'] as const;

interface StatementFiltersProps {
  filter: StatementFilter;
  onChange(filter: StatementFilter): void;
}

export function StatementFilters({ filter, onChange }: StatementFiltersProps) {
  const { t } = useTranslation();
  const workplaces = useWorkplaces();
  return (
    <View>
      <SegmentedControl
        label={t('documents.statement.period')}
        options={PERIODS.map((value) => ({
          value,
          label: t(`documents.statement.periods.${value}`),
        }))}
        value={filter.period}
        onChange={(period) => onChange({ ...filter, period })}
      />
      {filter.period === 'month' ? (
        <MonthSelector month={filter.month} onChange={(month) => onChange({ ...filter, month })} />
      ) : (
        <YearSelector
          year={getYear(filter.month)}
          onChange={(year) => onChange({ ...filter, month: `${year}${filter.month.slice(4)}` })}
        />
      )}
      {workplaces.length > 1 && (
        <ChipGroup
          isScrollable
          label={t('documents.columns.workplace')}
          options={[
            { value: null, label: t('documents.statement.allWorkplaces') },
            ...workplaces.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.workplaceId}
          onChange={(workplaceId) => onChange({ ...filter, workplaceId })}
        />
      )}
    </View>
  );
}
