import { View } from 'react-native';

import type { ColorToken } from '~/constants/colors';
import { useTheme } from '~/contexts/ThemeContext';

interface ProgressBarProps {
  value: number;
  max: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorToken;
}

export function ProgressBar({ value, max, label, color = 'successFill' }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = max > 0 ? Math.round(Math.min(Math.max(value / max, 0), 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-border">
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
