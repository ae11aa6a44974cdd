import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { Field, getInputBoxClass } from '~/components/ui/form/Field';
import { Icon, type IconName } from '~/components/ui/Icon';
import { IconButton } from '~/components/ui/IconButton';
import { Text } from '~/components/ui/Text';

interface FieldButtonProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
  icon: IconName;
  valueText: string | undefined;
  placeholder?: string;
  /** Highlighted after the value, such as "+1". */
  suffix?: string;
  onClear?(): void;
  renderPicker(close: () => void): ReactNode;
}

/** A field that shows its value and opens a picker. */
export function FieldButton({
  icon,
  valueText,
  placeholder,
  suffix,
  onClear,
  renderPicker,
  ...fieldProps
}: FieldButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const text = valueText ?? placeholder ?? t('common.select');

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <Field {...fieldProps}>
      <View className="flex-row items-center gap-2">
        <Pressable
          role="button"
          aria-label={`${fieldProps.label}: ${text}${suffix ? ` ${suffix}` : ''}`}
          onPress={openPicker}
          className={`flex-1 active:opacity-60 ${getInputBoxClass(Boolean(fieldProps.error))}`}>
          <Text color={valueText ? 'text' : 'textMuted'} className="flex-1 py-3">
            {text}
            {suffix ? (
              <Text variant="caption" weight="bold" color="primaryText">{` ${suffix}`}</Text>
            ) : null}
          </Text>
          <Icon name={icon} size={20} color="textMuted" />
        </Pressable>
        {onClear && valueText ? (
          <IconButton
            icon="close"
            label={`${t('common.actions.clear')}: ${fieldProps.label}`}
            onPress={onClear}
          />
        ) : null}
      </View>
      {isOpen && <View className="absolute">{renderPicker(() => setIsOpen(false))}</View>}
    </Field>
  );
}
