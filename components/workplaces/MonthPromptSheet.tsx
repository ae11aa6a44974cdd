import { useForm } from 'react-hook-form';

import { Button, MonthField, Sheet, Text } from '~/components/ui';
import type { MonthRange } from '~/components/ui/MonthSheet';
import type { Month } from '~/domain/dates';

interface MonthPromptSheetProps extends MonthRange {
  title: string;
  message: string;
  label: string;
  confirmLabel: string;
  initialMonth: Month;
  onConfirm(month: Month): void;
  onClose(): void;
}

export function MonthPromptSheet({
  title,
  message,
  confirmLabel,
  initialMonth,
  onConfirm,
  onClose,
  ...fieldProps
}: MonthPromptSheetProps) {
  const { control, getValues } = useForm({ defaultValues: { month: initialMonth } });

  function confirmMonth() {
    onClose();
    onConfirm(getValues('month'));
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={confirmLabel} onPress={confirmMonth} />}>
      <Text color="textMuted">{message}</Text>
      <MonthField control={control} name="month" {...fieldProps} />
    </Sheet>
  );
}
