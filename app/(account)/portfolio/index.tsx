import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PortfolioList } from '~/components/portfolio/PortfolioList';
import { Button, EmptyState, Screen } from '~/components/ui';
import { NO_PORTFOLIO_FILTER } from '~/domain/procedures/portfolio';
import { useProcedureTotals, useRecordedCategories } from '~/hooks/documents/usePortfolio';

export default function PortfolioRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const [filter, setFilter] = useState(NO_PORTFOLIO_FILTER);
  const categories = useRecordedCategories();
  const totals = useProcedureTotals(filter);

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

  function openPreview() {
    const params = Object.fromEntries(Object.entries(filter).filter(([, value]) => value !== null));
    router.push({ pathname: '/portfolio/preview', params });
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
          onPress={openPreview}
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
