import { createContext, useMemo, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';

import { usePlatform } from '~/contexts/PlatformContext';
import { useRequiredContext } from '~/hooks/useRequiredContext';
import { i18n } from '~/locales/i18n';
import {
  readLanguagePreference,
  resolveLanguage,
  type Language,
  type LanguagePreference,
} from '~/locales/language';

interface LanguageState {
  language: Language;
  preference: LanguagePreference;
  setPreference(preference: LanguagePreference): void;
}

const LanguageContext = createContext<LanguageState | null>(null);

export function LanguageProvider({ children }: PropsWithChildren) {
  const { adapters } = usePlatform();
  const [preference, setPreference] = useState(() => readLanguagePreference(adapters));
  const [instance] = useState(() => i18n.cloneInstance({ lng: resolveLanguage(adapters) }));

  const state = useMemo<LanguageState>(
    () => ({
      language: resolveLanguage(adapters),
      preference,
      setPreference(nextPreference) {
        adapters.deviceStore.set('language', nextPreference);
        instance.changeLanguage(resolveLanguage(adapters));
        setPreference(nextPreference);
      },
    }),
    [adapters, instance, preference]
  );

  return (
    <LanguageContext value={state}>
      <I18nextProvider i18n={instance}>{children}</I18nextProvider>
    </LanguageContext>
  );
}

export function useLanguage(): LanguageState {
  return useRequiredContext(LanguageContext, 'LanguageProvider');
}
