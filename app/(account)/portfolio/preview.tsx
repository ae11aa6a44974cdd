import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { DocumentScreen } from '~/components/documents/DocumentScreen';
import { usePortfolioHtml } from '~/hooks/documents/useDocumentHtml';
import { useToday } from '~/hooks/useToday';

const paramsSchema = z.object({
  fromDate: z.string().date().nullable().catch(null),
  toDate: z.string().date().nullable().catch(null),
  category: z.string().nullable().catch(null),
  search: z.string().catch(''),
});

export default function PortfolioPreviewRoute() {
  const { t } = useTranslation();
  const today = useToday();
  const html = usePortfolioHtml(paramsSchema.parse(useLocalSearchParams()));
  return (
    <DocumentScreen
      title={t('documents.portfolio.title')}
      fileName={`rendeu-portfolio-${today}.pdf`}
      html={html}
    />
  );
}
