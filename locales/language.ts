import type { PlatformAdapters } from '~/types/platform';

export type Language = 'pt-BR' | 'en';
export type LanguagePreference = Language | 'system';

type LanguageAdapters = Pick<PlatformAdapters, 'device' | 'deviceStore'>;

export function readLanguagePreference({ deviceStore }: LanguageAdapters): LanguagePreference {
  const storedValue = deviceStore.get('language');
  return storedValue === 'pt-BR' || storedValue === 'en' ? storedValue : 'system';
}

/** Returns the stored language, or else the supported language nearest to the device's. */
export function resolveLanguage(adapters: LanguageAdapters): Language {
  const preference = readLanguagePreference(adapters);
  if (preference !== 'system') return preference;
  return adapters.device.getLanguageTag().toLowerCase().startsWith('pt') ? 'pt-BR' : 'en';
}
