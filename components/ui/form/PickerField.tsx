import { Picker } from '@react-native-picker/picker';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from '~/components/ui/Button';
import type { OptionFieldProps } from '~/components/ui/form/ChoiceField';
import { Field, getInputBoxClass } from '~/components/ui/form/Field';
import { FieldButton } from '~/components/ui/form/FieldButton';
import type { OptionValue } from '~/components/ui/option';
import { PickerSheet } from '~/components/ui/PickerSheet';
import { useTheme } from '~/contexts/ThemeContext';

/** The system picker, for a field that always has a value: a wheel on iOS, a menu on Android. */
export function PickerField<Values extends FieldValues, Value extends OptionValue>({
  control,
  name,
  options,
  onValueChange,
  ...fieldProps
}: OptionFieldProps<Values, Value>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;

  function selectOption(optionKey: string) {
    const option = options.find(({ value }) => String(value) === optionKey);
    if (!option || option.value === field.value) return;
    field.onChange(option.value);
    onValueChange?.(option.value);
  }

  const pickerProps = {
    accessibilityLabel: fieldProps.label,
    selectedValue: String(field.value),
    onValueChange: selectOption,
    children: options.map(({ value, label }) => (
      <Picker.Item key={String(value)} value={String(value)} label={label} />
    )),
  };

  if (Platform.OS === 'ios') {
    return (
      <FieldButton
        {...fieldProps}
        icon="chevron-down"
        error={error}
        valueText={options.find(({ value }) => value === field.value)?.label}
        renderPicker={(close) => (
          <PickerSheet
            title={fieldProps.label}
            onClose={close}
            footer={<Button label={t('common.actions.done')} onPress={close} />}>
            <Picker {...pickerProps} itemStyle={{ color: colors.text }} />
          </PickerSheet>
        )}
      />
    );
  }
  return (
    <Field {...fieldProps} error={error}>
      <View className={getInputBoxClass(fieldState.invalid)}>
        <Picker
          {...pickerProps}
          mode="dropdown"
          dropdownIconColor={colors.textMuted}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: 48,
            marginHorizontal: -4,
            borderWidth: 0,
            fontSize: 16,
            color: colors.text,
            backgroundColor: colors.background,
          }}
        />
      </View>
    </Field>
  );
}
