import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon, type IconName } from '~/components/ui/Icon';
import { TONES, type Tone } from '~/components/ui/tones';
import { useTheme } from '~/contexts/ThemeContext';

const SIZE = 128;
const CENTER = { cx: SIZE / 2, cy: SIZE / 2 };

/** A large icon inside the dashed circle that marks a workplace on the map. */
export function IconHalo({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }) {
  const { color, backgroundClass } = TONES[tone];
  const stroke = useTheme().colors[color];

  return (
    <View aria-hidden className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle
          {...CENTER}
          r={SIZE / 2 - 2}
          fill="none"
          stroke={stroke}
          strokeOpacity={0.35}
          strokeWidth={2}
          strokeDasharray="1 8"
          strokeLinecap="round"
        />
      </Svg>
      <View className={`rounded-full p-6 ${backgroundClass}`}>
        <Icon name={icon} size={44} color={color} />
      </View>
    </View>
  );
}
