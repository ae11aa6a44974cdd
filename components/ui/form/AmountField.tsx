import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '~/components/ui/form/TextField';
import { parseAmount, ZERO_CENTS } from '~/domain/money';
import { useFormatter } from '~/hooks/useFormatter';

/** Holds text; validate it with a schema from utils/forms/fieldSchemas.ts. */
export function AmountField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { formatAmountInput } = useFormatter();
  return (
    <TextField
      prefix="R$"
      inputMode="decimal"
      placeholder={formatAmountInput(ZERO_CENTS)}
      selectTextOnFocus
      normalizeText={(text) => formatAmountInput(parseAmount(text)) || text}
      {...props}
    />
  );
}
