import { useState } from 'react';

import { type IconName, ListRow, OptionList, Sheet } from '~/components/ui';
import type { ChoiceProps } from '~/components/ui/option';

/** A row that shows a setting's value and opens its options in a sheet. */
export function PreferenceRow<Value extends string>({
  icon,
  onChange,
  ...choiceProps
}: ChoiceProps<Value> & { icon: IconName }) {
  const [isOpen, setIsOpen] = useState(false);
  const { label, options, value } = choiceProps;

  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <OptionList<Value>
            {...choiceProps}
            onChange={(nextValue) => {
              setIsOpen(false);
              onChange(nextValue);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
