import { vars } from 'nativewind';
import { View, type ViewProps } from 'react-native';

import { THEME_COLORS, type ThemeColors } from '~/constants/colors';
import { useTheme } from '~/contexts/ThemeContext';

function createVariables(colors: ThemeColors) {
  return vars(
    Object.fromEntries(Object.entries(colors).map(([token, color]) => [`--color-${token}`, color]))
  );
}

const VARIABLES = {
  light: createVariables(THEME_COLORS.light),
  dark: createVariables(THEME_COLORS.dark),
};

/** Defines the colour variables of NativeWind classes. The app and each modal have one at the root. */
export function ThemeScope(props: Omit<ViewProps, 'style'>) {
  return <View {...props} style={VARIABLES[useTheme().colorScheme]} />;
}
