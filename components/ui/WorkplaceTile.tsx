import { View } from 'react-native';

import { Text } from '~/components/ui/Text';
import { useTheme } from '~/contexts/ThemeContext';
import type { WorkplaceColor } from '~/domain/workplaces/workplace';

interface WorkplaceTileProps {
  workplace: { code: string; color: WorkplaceColor };
  size?: number;
}

/** Decorative: show the workplace's name beside it. */
export function WorkplaceTile({ workplace, size = 40 }: WorkplaceTileProps) {
  const hue = useTheme().workplaceHues[workplace.color];
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: hue.tint }}>
      <Text
        weight="bold"
        allowFontScaling={false}
        style={{ color: hue.text, fontSize: size * 0.31 }}>
        {workplace.code}
      </Text>
    </View>
  );
}
