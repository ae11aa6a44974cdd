import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '~/components/ui/IconButton';
import { Text } from '~/components/ui/Text';

interface StepperProps {
  /** Names the value for screen readers. */
  label: string;
  value: number;
  onChange(value: number): void;
  min: number;
  max: number;
  step?: number;
  /** Replaces the number, such as "200 m". */
  valueText?: string;
}

export function Stepper({ label, value, onChange, min, max, step = 1, valueText }: StepperProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="minus"
        variant="raised"
        label={t('common.stepper.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(value - step, min))}
      />
      <Text
        weight="semibold"
        aria-live="polite"
        maxFontSizeMultiplier={1.4}
        className={`min-w-[28px] text-center ${valueText ? 'px-2' : 'px-1'}`}>
        {valueText ?? value}
      </Text>
      <IconButton
        icon="plus"
        variant="raised"
        label={t('common.stepper.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(value + step, max))}
      />
    </View>
  );
}
