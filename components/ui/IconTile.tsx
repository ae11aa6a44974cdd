import { View } from 'react-native';

import { Icon, type IconName } from '~/components/ui/Icon';
import { TONES, type Tone } from '~/components/ui/tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps) {
  const { color, backgroundClass } = TONES[tone];
  return (
    <View
      className={`items-center justify-center ${backgroundClass}`}
      style={{ width: size, height: size, borderRadius: size * 0.3 }}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={color} />
    </View>
  );
}
