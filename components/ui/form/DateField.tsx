import { useController, type FieldValues } from 'react-hook-form';

import type { BoundFieldProps } from '~/components/ui/form/Field';
import { FieldButton } from '~/components/ui/form/FieldButton';
import { usePlatform } from '~/contexts/PlatformContext';
import { formatLocalDate, getYear, type LocalDate } from '~/domain/dates';
import { useFormatter } from '~/hooks/useFormatter';

interface DateFieldProps<Values extends FieldValues> extends BoundFieldProps<Values> {
  placeholder?: string;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
  /** Omits the weekday, for a half-width field. */
  isCompact?: boolean;
  onValueChange?(date: LocalDate): void;
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  isClearable,
  isCompact,
  onValueChange,
  ...props
}: DateFieldProps<Values>) {
  const { adapters, components } = usePlatform();
  const formatter = useFormatter();
  const { field, fieldState } = useController({ control, name });
  const today = formatLocalDate(new Date(adapters.clock.now()));

  function formatDate(date: LocalDate) {
    if (isCompact) return formatter.formatNumericDate(date);
    const isCurrentYear = getYear(date) === getYear(today);
    return isCurrentYear
      ? formatter.formatLongDateWithWeekday(date)
      : formatter.formatLongDate(date);
  }

  return (
    <FieldButton
      {...props}
      icon="calendar-outline"
      error={fieldState.error?.message}
      valueText={field.value ? formatDate(field.value) : undefined}
      onClear={isClearable ? () => field.onChange(null) : undefined}
      renderPicker={(close) => (
        <components.DateTimePicker
          mode="date"
          title={props.label}
          value={field.value || today}
          onCancel={close}
          onConfirm={(date) => {
            close();
            field.onChange(date);
            onValueChange?.(date);
          }}
        />
      )}
    />
  );
}
