import { createInstance, type ParseKeys, type TFunction } from 'i18next';

import { en } from '~/locales/en';
import type { Language } from '~/locales/language';
import { ptBR } from '~/locales/pt-BR';

export { resolveLanguage, type Language } from '~/locales/language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ptBR };
  }
}

export type TranslationKey = ParseKeys;
export type Translator = TFunction;

interface Messages {
  [key: string]: string | Messages;
}

/**
 * Copies each `_other` message to a missing `_zero`. CLDR makes zero singular in Portuguese
 * ("0 plantão"), and i18next's rule for Hermes, which lacks `Intl.PluralRules`, makes it plural.
 */
function addZeroForms(messages: Messages): Messages {
  const result: Messages = {};
  for (const [key, value] of Object.entries(messages)) {
    result[key] = typeof value === 'string' ? value : addZeroForms(value);
    if (key.endsWith('_other')) result[key.replace(/_other$/, '_zero')] ??= value;
  }
  return result;
}

export const i18n = createInstance();

i18n.init({
  lng: 'pt-BR',
  fallbackLng: false,
  initAsync: false,
  // React renders values as text, and documents/ escapes its own HTML.
  interpolation: { escapeValue: false },
  resources: {
    'pt-BR': { translation: addZeroForms(ptBR) },
    en: { translation: addZeroForms(en) },
  },
});

/** Returns `t` for code that runs without React. Components call `useTranslation`. */
export function getTranslator(language: Language): Translator {
  return i18n.getFixedT(language);
}

export function isTranslationKey(text: string): boolean {
  return i18n.exists(text);
}
