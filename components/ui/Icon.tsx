import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';

import type { ColorToken } from '~/constants/colors';
import { useTheme } from '~/contexts/ThemeContext';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 22, color = 'text' }: IconProps) {
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={useTheme().colors[color]} />
  );
});
