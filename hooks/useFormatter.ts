import { useLanguage } from '~/contexts/LanguageContext';
import { createFormatter, type Formatter } from '~/utils/format';

const portugueseFormatter = createFormatter('pt-BR');
const englishFormatter = createFormatter('en');

export function useFormatter(): Formatter {
  return useLanguage().language === 'en' ? englishFormatter : portugueseFormatter;
}
