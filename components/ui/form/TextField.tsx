import { useController, type FieldValues } from 'react-hook-form';

import { Field, type BoundFieldProps } from '~/components/ui/form/Field';
import { Input, type InputProps } from '~/components/ui/form/Input';

export interface TextFieldProps<Values extends FieldValues>
  extends BoundFieldProps<Values>, Omit<InputProps, 'value' | 'onBlur'> {
  /** Rewrites the text when the field loses focus. */
  normalizeText?(text: string): string;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  hint,
  className,
  normalizeText,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <Field
      label={inputProps.label}
      hint={hint}
      error={fieldState.error?.message}
      className={className}>
      <Input
        {...inputProps}
        inputRef={ref}
        value={value}
        hasError={fieldState.invalid}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        onBlur={() => {
          if (normalizeText) onChange(normalizeText(value));
          onBlur();
        }}
      />
    </Field>
  );
}
