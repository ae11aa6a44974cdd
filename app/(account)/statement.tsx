import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentScreen } from '~/components/documents/DocumentScreen';
import { StatementFilters } from '~/components/documents/StatementFilters';
import { useStatementHtml } from '~/hooks/documents/useDocumentHtml';
import { useMonthParam } from '~/hooks/useMonthParam';
import type { StatementFilter } from '~/services/documents/statement';

export default function StatementRoute() {
  const { t } = useTranslation();
  const { year, workplaceId = null } = useLocalSearchParams<{
    year?: string;
    workplaceId?: string;
  }>();
  const month = useMonthParam();
  const [filter, setFilter] = useState<StatementFilter>(
    year && /^20\d\d$/.test(year)
      ? { period: 'year', month: `${year}${month.slice(4)}`, workplaceId }
      : { period: 'month', month, workplaceId }
  );
  const period = filter.period === 'year' ? filter.month.slice(0, 4) : filter.month;

  return (
    <DocumentScreen
      title={t('documents.statement.title')}
      fileName={`rendeu-${t('documents.statement.fileName')}-${period}.pdf`}
      html={useStatementHtml(filter)}>
      <StatementFilters filter={filter} onChange={setFilter} />
    </DocumentScreen>
  );
}
