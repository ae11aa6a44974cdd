import { useController, type FieldValues } from 'react-hook-form';

import type { BoundFieldProps } from '~/components/ui/form/Field';
import { FieldButton } from '~/components/ui/form/FieldButton';
import { MonthSheet, type MonthRange } from '~/components/ui/MonthSheet';
import { usePlatform } from '~/contexts/PlatformContext';
import { formatLocalDate, getMonthOfDate, type Month } from '~/domain/dates';
import { useFormatter } from '~/hooks/useFormatter';

interface MonthFieldProps<Values extends FieldValues> extends BoundFieldProps<Values>, MonthRange {
  placeholder?: string;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
  onValueChange?(month: Month): void;
}

export function MonthField<Values extends FieldValues>({
  control,
  name,
  minMonth,
  maxMonth,
  isClearable,
  onValueChange,
  ...props
}: MonthFieldProps<Values>) {
  const { clock } = usePlatform().adapters;
  const { formatMonthTitle } = useFormatter();
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldButton
      {...props}
      icon="calendar-month-outline"
      error={fieldState.error?.message}
      valueText={field.value ? formatMonthTitle(field.value) : undefined}
      onClear={isClearable ? () => field.onChange(null) : undefined}
      renderPicker={(close) => (
        <MonthSheet
          title={props.label}
          value={field.value || getMonthOfDate(formatLocalDate(new Date(clock.now())))}
          minMonth={minMonth}
          maxMonth={maxMonth}
          onClose={close}
          onSelect={(month) => {
            field.onChange(month);
            onValueChange?.(month);
          }}
        />
      )}
    />
  );
}
