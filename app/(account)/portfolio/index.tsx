import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PortfolioList } from '~/components/portfolio/PortfolioList';
import { Button, EmptyState, Screen } from '~/components/ui';
import { NO_PORTFOLIO_FILTER } from '~/domain/procedures/portfolio';
import { useProcedureTotals, useRecordedCategories } from '~/hooks/documents/usePortfolio';
import { useBlockingMutation } from '~/hooks/useBlockingMutation';

export default function PortfolioRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const [filter, setFilter] = useState(NO_PORTFOLIO_FILTER);
  const categories = useRecordedCategories();
  const totals = useProcedureTotals(filter);
  // The preview builds its whole document while it mounts.
  const previewNavigation = useBlockingMutation(() => {
    const params = Object.fromEntries(Object.entries(filter).filter(([, value]) => value !== null));
    router.push({ pathname: '/portfolio/preview', params });
  });

  if (categories.length === 0) {
    return (
      <Screen title={t('documents.portfolio.title')} leading="back">
        <EmptyState
          icon="needle"
          title={t('documents.portfolio.empty.title')}
          message={t('documents.portfolio.empty.message')}
          action={{
            label: t('documents.portfolio.empty.action'),
            onPress: () => router.dismissTo('/calendar'),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('documents.portfolio.title')}
      leading="back"
      isScrollable={false}
      footer={
        <Button
          label={t('documents.portfolio.export')}
          icon="file-pdf-box"
          disabled={totals.length === 0}
          isLoading={previewNavigation.isPending}
          onPress={previewNavigation.mutate}
        />
      }>
      <PortfolioList
        filter={filter}
        categories={categories}
        totals={totals}
        onFilterChange={setFilter}
      />
    </Screen>
  );
}
