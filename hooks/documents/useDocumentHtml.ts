import { useLanguage } from '~/contexts/LanguageContext';
import { createDocumentLocale } from '~/documents/layout';
import { renderPortfolio } from '~/documents/portfolioDocument';
import { renderStatement } from '~/documents/statementDocument';
import type { PortfolioFilter } from '~/domain/procedures/portfolio';
import { useDatabaseQuery } from '~/hooks/useDatabaseQuery';
import { readDocumentMetadata } from '~/services/documents/documentMetadata';
import { readPortfolio } from '~/services/documents/portfolio';
import { readStatement, type StatementFilter } from '~/services/documents/statement';

export function useStatementHtml(filter: StatementFilter): string {
  const { language } = useLanguage();
  return useDatabaseQuery(['statementHtml', filter, language], (context) =>
    renderStatement(
      readStatement(context, filter),
      readDocumentMetadata(context),
      createDocumentLocale(language)
    )
  );
}

export function usePortfolioHtml(filter: PortfolioFilter): string {
  const { language } = useLanguage();
  return useDatabaseQuery(['portfolioHtml', filter, language], (context) =>
    renderPortfolio(
      readPortfolio(context.database, filter),
      readDocumentMetadata(context),
      createDocumentLocale(language)
    )
  );
}
