import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ColorToken } from '~/constants/colors';
import { useTheme } from '~/contexts/ThemeContext';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={useTheme().colors[color]} />
  );
}
