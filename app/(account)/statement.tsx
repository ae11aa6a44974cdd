import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DocumentScreen } from '~/components/documents/DocumentScreen';
import { StatementFilters } from '~/components/documents/StatementFilters';
import { getMonthOfDate } from '~/domain/dates';
import { useStatementHtml } from '~/hooks/documents/useDocumentHtml';
import { useToday } from '~/hooks/useDatabaseQuery';
import type { StatementFilter } from '~/services/documents/statement';

const paramsSchema = z.object({
  month: z
    .string()
    .regex(/^20\d\d-(0[1-9]|1[0-2])$/)
    .nullable()
    .catch(null),
  year: z
    .string()
    .regex(/^20\d\d$/)
    .nullable()
    .catch(null),
  workplaceId: z.string().nullable().catch(null),
});

export default function StatementRoute() {
  const { t } = useTranslation();
  const { month, year, workplaceId } = paramsSchema.parse(useLocalSearchParams());
  const currentMonth = getMonthOfDate(useToday());
  const [filter, setFilter] = useState<StatementFilter>({
    period: year ? 'year' : 'month',
    month: year ? `${year}${currentMonth.slice(4)}` : (month ?? currentMonth),
    workplaceId,
  });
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
