import { Switch } from 'react-native';

import type { IconName } from '~/components/ui/Icon';
import { ListRow } from '~/components/ui/ListRow';
import { useTheme } from '~/contexts/ThemeContext';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          hitSlop={12}
          trackColor={{ false: colors.textMuted, true: colors.primary }}
          thumbColor={colors.onInverse}
        />
      }
    />
  );
}
