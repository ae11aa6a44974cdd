import { isProcedureCategory } from '~/domain/procedures/procedure';
import type { Translator } from '~/locales/i18n';

/** A restored file may hold a category that is not built in; it is shown as stored. */
export function formatProcedureCategory(category: string, t: Translator): string {
  if (isProcedureCategory(category)) return t(`procedures.categories.${category}`);
  return category || t('procedures.categories.other');
}
