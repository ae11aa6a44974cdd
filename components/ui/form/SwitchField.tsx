import { useController, type FieldValues } from 'react-hook-form';

import type { BoundFieldProps } from '~/components/ui/form/Field';
import type { IconName } from '~/components/ui/Icon';
import { SwitchRow } from '~/components/ui/SwitchRow';

/** A row for a `ListGroup`. */
export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  icon,
}: Omit<BoundFieldProps<Values>, 'className'> & { icon?: IconName }) {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      title={label}
      subtitle={hint}
      icon={icon}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
