import { Pressable, View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { ListGroup } from '~/components/ui/ListGroup';
import { ListRow } from '~/components/ui/ListRow';
import type { ChoiceProps, OptionValue } from '~/components/ui/option';

export function OptionList<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              className="active:opacity-60">
              <ListRow
                title={option.label}
                subtitle={option.description}
                icon={option.icon}
                trailing={
                  <Icon
                    name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                    color={isSelected ? 'primaryText' : 'textMuted'}
                  />
                }
              />
            </Pressable>
          );
        })}
      </ListGroup>
    </View>
  );
}
