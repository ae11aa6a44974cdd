import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from '~/utils/format';

const portugueseFormatter = createFormatter('pt-BR');
const englishFormatter = createFormatter('en');

export function useFormatter(): Formatter {
  const { i18n } = useTranslation();
  return i18n.language === 'en' ? englishFormatter : portugueseFormatter;
}
