import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { getInputBoxClass } from '~/components/ui/form/Field';
import { Icon, type IconName } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { useTheme } from '~/contexts/ThemeContext';

export interface InputProps extends Omit<TextInputProps, 'className' | 'style'> {
  /** Read by screen readers. */
  label: string;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  hasError?: boolean;
  inputRef?: Ref<TextInput>;
}

/** A text box that is not bound to a form, such as a search box. */
export function Input({
  label,
  icon,
  prefix,
  suffix,
  hasError = false,
  inputRef,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className={getInputBoxClass(hasError, isFocused)}>
      {icon && <Icon name={icon} size={20} color="textMuted" />}
      {prefix ? <Text color="textMuted">{prefix}</Text> : null}
      <TextInput
        ref={inputRef}
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        selectionHandleColor={colors.primary}
        maxFontSizeMultiplier={2}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={{ fontSize: 16, color: colors.text }}
        className={`min-w-0 flex-1 px-0 py-3 ${props.multiline ? 'min-h-[96px]' : ''}`}
      />
      {suffix ? <Text color="textMuted">{suffix}</Text> : null}
    </View>
  );
}
