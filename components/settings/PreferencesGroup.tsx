import { useTranslation } from 'react-i18next';

import { PreferenceRow } from '~/components/settings/PreferenceRow';
import { ListGroup } from '~/components/ui';
import { useLanguage } from '~/contexts/LanguageContext';
import { useTheme } from '~/contexts/ThemeContext';

export function PreferencesGroup() {
  const { t } = useTranslation();
  const language = useLanguage();
  const theme = useTheme();

  return (
    <ListGroup title={t('settings.groups.preferences')}>
      <PreferenceRow
        icon="translate"
        label={t('settings.language')}
        value={language.preference}
        onChange={language.setPreference}
        options={[
          { value: 'system', label: t('settings.followSystem') },
          { value: 'pt-BR', label: t('settings.languages.pt-BR') },
          { value: 'en', label: t('settings.languages.en') },
        ]}
      />
      <PreferenceRow
        icon="theme-light-dark"
        label={t('settings.theme')}
        value={theme.preference}
        onChange={theme.setPreference}
        options={[
          { value: 'system', label: t('settings.followSystem'), icon: 'cellphone' },
          { value: 'light', label: t('settings.themes.light'), icon: 'white-balance-sunny' },
          { value: 'dark', label: t('settings.themes.dark'), icon: 'weather-night' },
        ]}
      />
    </ListGroup>
  );
}
