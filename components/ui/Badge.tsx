import { View } from 'react-native';

import { Icon, type IconName } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { TONES, type Tone } from '~/components/ui/tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { color, backgroundClass } = TONES[tone];
  // The outer row stops a column parent from stretching the badge.
  return (
    <View className="max-w-full flex-row">
      <View
        className={`shrink flex-row items-center gap-1 rounded-full px-2.5 py-1 ${tone === 'neutral' ? 'bg-raised' : backgroundClass}`}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="caption" weight="medium" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
