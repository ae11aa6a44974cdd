import { Pressable, View } from 'react-native';

import type { ChoiceProps, OptionValue } from '~/components/ui/option';
import { Text } from '~/components/ui/Text';

export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-control bg-track">
      {options.map((option) => {
        const isSelected = option.value === value;
        // Only labels that can wrap give up width, so that no word is broken.
        const canWrap = option.label.includes(' ');
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-[44px] grow p-[3px] active:opacity-70 ${canWrap ? 'shrink' : ''}`}>
            <View
              className={`grow justify-center rounded-[10px] border px-1.5 py-1 ${isSelected ? 'border-border bg-raised' : 'border-transparent'}`}>
              <Text
                variant="label"
                weight="medium"
                color={isSelected ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={1.4}
                numberOfLines={canWrap ? 2 : 1}
                adjustsFontSizeToFit
                className="text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
