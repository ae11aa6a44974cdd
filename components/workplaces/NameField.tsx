import { useTranslation } from 'react-i18next';

import { TextField } from '~/components/ui';
import { useFormSection } from '~/hooks/workplaces/useFormSection';

export function NameField() {
  const { t } = useTranslation();
  const { control } = useFormSection('details');
  return (
    <TextField
      control={control}
      name="details.name"
      label={t('workplaces.details.name')}
      placeholder={t('workplaces.details.namePlaceholder')}
      autoCapitalize="words"
      autoComplete="off"
      returnKeyType="done"
    />
  );
}
