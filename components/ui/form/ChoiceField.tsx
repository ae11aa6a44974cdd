import { useController, type FieldValues } from 'react-hook-form';

import { ChipGroup } from '~/components/ui/Chip';
import { Field, type BoundFieldProps } from '~/components/ui/form/Field';
import type { Option, OptionValue } from '~/components/ui/option';
import { OptionList } from '~/components/ui/OptionList';
import { SegmentedControl } from '~/components/ui/SegmentedControl';

const CONTROLS = { chips: ChipGroup, segments: SegmentedControl, list: OptionList };

export interface OptionFieldProps<
  Values extends FieldValues,
  Value extends OptionValue,
> extends BoundFieldProps<Values> {
  options: readonly Option<Value>[];
  onValueChange?(value: Value): void;
}

/** A single choice whose options are all visible. */
export function ChoiceField<Values extends FieldValues, Value extends OptionValue>({
  control,
  name,
  options,
  onValueChange,
  variant = 'chips',
  ...fieldProps
}: OptionFieldProps<Values, Value> & { variant?: keyof typeof CONTROLS }) {
  const { field, fieldState } = useController({ control, name });
  const Control = CONTROLS[variant];

  function selectValue(value: Value) {
    field.onChange(value);
    onValueChange?.(value);
  }

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <Control<Value>
        label={fieldProps.label}
        options={options}
        value={field.value}
        onChange={selectValue}
      />
    </Field>
  );
}
