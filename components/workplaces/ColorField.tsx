import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Field, Icon } from '~/components/ui';
import { useTheme } from '~/contexts/ThemeContext';
import { WORKPLACE_COLORS } from '~/domain/workplaces/workplace';
import { useFormSection } from '~/hooks/workplaces/useFormSection';

export function ColorField() {
  const { t } = useTranslation();
  const { workplaceHues } = useTheme();
  const { control } = useFormSection('details');
  const { field } = useController({ control, name: 'details.color' });

  return (
    <Field label={t('workplaces.details.color')}>
      <View
        role="radiogroup"
        aria-label={t('workplaces.details.color')}
        className="-mx-1 flex-row flex-wrap">
        {WORKPLACE_COLORS.map((color) => (
          <Pressable
            key={color}
            role="radio"
            aria-label={t(`workplaces.colors.${color}`)}
            aria-checked={color === field.value}
            onPress={() => field.onChange(color)}
            className="h-[44px] w-[44px] p-1 active:opacity-60">
            <View
              className="flex-1 items-center justify-center rounded-full"
              style={{ backgroundColor: workplaceHues[color].text }}>
              {color === field.value && <Icon name="check-bold" size={18} color="background" />}
            </View>
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
