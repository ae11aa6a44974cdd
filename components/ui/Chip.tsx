import { Pressable, View, type DimensionValue } from 'react-native';

import { ChipScroller } from '~/components/ui/ChipScroller';
import { Icon, type IconName } from '~/components/ui/Icon';
import type { ChoiceProps, OptionValue } from '~/components/ui/option';
import { Text } from '~/components/ui/Text';
import { useHasLargeText } from '~/hooks/useHasLargeText';

/** Leaves the next chip partly visible on a 320-point screen. */
const SCROLLING_CHIP_MAX_WIDTH = 240;

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  maxWidth?: DimensionValue;
  /** Shares its row equally with its siblings, with no gap needed between them. */
  isCompact?: boolean;
}

/** The 44-point target includes the vertical gap between rows, so parents add only `gap-x-2`. */
export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  role = 'button',
  accessibilityLabel = label,
  maxWidth = '100%',
  isCompact = false,
}: ChipProps) {
  const lineCount = useHasLargeText() ? 2 : 1;
  const color = isSelected ? 'primaryText' : 'text';
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className={`min-w-[44px] py-[3px] active:opacity-60 ${isCompact ? 'grow basis-[44px] px-0.5' : ''}`}
      style={{ maxWidth }}>
      <View
        className={`min-h-[38px] flex-row items-center justify-center gap-1.5 rounded-[22px] border py-1 ${isCompact ? 'px-0.5' : 'px-3'} ${isSelected ? 'border-primary bg-primaryTint' : 'border-border'}`}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="label"
          weight="medium"
          color={color}
          numberOfLines={lineCount}
          className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface ChipGroupProps<Value extends OptionValue> extends ChoiceProps<Value> {
  /** One row that scrolls to the screen's edges, in place of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: ChipGroupProps<Value>) {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-x-2 ${isScrollable ? '' : 'flex-wrap'}`}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          maxWidth={isScrollable ? SCROLLING_CHIP_MAX_WIDTH : undefined}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );

  return isScrollable ? <ChipScroller>{chips}</ChipScroller> : chips;
}
