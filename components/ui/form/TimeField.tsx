import { useController, type FieldValues } from 'react-hook-form';

import type { BoundFieldProps } from '~/components/ui/form/Field';
import { FieldButton } from '~/components/ui/form/FieldButton';
import { usePlatform } from '~/contexts/PlatformContext';
import type { LocalTime } from '~/domain/dates';

const DEFAULT_TIME = '07:00';

interface TimeFieldProps<Values extends FieldValues> extends BoundFieldProps<Values> {
  placeholder?: string;
  /** Highlighted after the time, such as "+1". */
  suffix?: string;
  onValueChange?(time: LocalTime): void;
}

export function TimeField<Values extends FieldValues>({
  control,
  name,
  onValueChange,
  ...props
}: TimeFieldProps<Values>) {
  const { DateTimePicker } = usePlatform().components;
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldButton
      {...props}
      icon="clock-outline"
      error={fieldState.error?.message}
      valueText={field.value || undefined}
      renderPicker={(close) => (
        <DateTimePicker
          mode="time"
          title={props.label}
          value={field.value || DEFAULT_TIME}
          onCancel={close}
          onConfirm={(time) => {
            close();
            field.onChange(time);
            onValueChange?.(time);
          }}
        />
      )}
    />
  );
}
