import { useController, type FieldValues } from 'react-hook-form';

import type { OptionFieldProps } from '~/components/ui/form/ChoiceField';
import { FieldButton } from '~/components/ui/form/FieldButton';
import type { OptionValue } from '~/components/ui/option';
import { OptionList } from '~/components/ui/OptionList';
import { Sheet } from '~/components/ui/Sheet';

/** A single choice whose options open in a sheet. */
export function SelectField<Values extends FieldValues, Value extends OptionValue>({
  control,
  name,
  options,
  onValueChange,
  ...props
}: OptionFieldProps<Values, Value> & { placeholder?: string }) {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldButton
      {...props}
      icon="chevron-down"
      error={fieldState.error?.message}
      valueText={options.find((option) => option.value === field.value)?.label}
      renderPicker={(close) => (
        <Sheet title={props.label} onClose={close}>
          <OptionList<Value>
            label={props.label}
            options={options}
            value={field.value}
            onChange={(value) => {
              close();
              field.onChange(value);
              onValueChange?.(value);
            }}
          />
        </Sheet>
      )}
    />
  );
}
