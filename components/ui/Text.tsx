import { memo } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { type ColorToken, THEME_COLORS, type ThemeColors } from '~/constants/colors';
import { useTheme } from '~/contexts/ThemeContext';

const VARIANT_STYLES = StyleSheet.create({
  display: { fontSize: 34, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 24, fontWeight: '700', letterSpacing: -0.3 },
  section: { fontSize: 18, fontWeight: '600' },
  body: { fontSize: 16, fontWeight: '400' },
  label: { fontSize: 14, fontWeight: '400' },
  caption: { fontSize: 13, fontWeight: '400' },
  micro: { fontSize: 11, fontWeight: '600' },
});

const WEIGHT_STYLES = StyleSheet.create({
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
});

type TextVariant = keyof typeof VARIANT_STYLES;

const LINE_HEIGHT_STYLES = StyleSheet.create({
  display: { lineHeight: 41 },
  title: { lineHeight: 30 },
  section: { lineHeight: 24 },
  body: { lineHeight: 22 },
  label: { lineHeight: 20 },
  caption: { lineHeight: 18 },
  micro: { lineHeight: 14 },
});

function createColorStyles(colors: ThemeColors) {
  const entries = Object.entries(colors).map(([token, color]) => [
    token,
    { color, fontVariant: ['tabular-nums'] },
  ]);
  return StyleSheet.create<Record<ColorToken, TextStyle>>(Object.fromEntries(entries));
}

const COLOR_STYLES = {
  light: createColorStyles(THEME_COLORS.light),
  dark: createColorStyles(THEME_COLORS.dark),
};

/** Text that is already large scales less, as in the platforms' own type scales. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.5 };

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: keyof typeof WEIGHT_STYLES;
}

/** Size, weight and colour are props; `className` is for layout and alignment. */
export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  weight,
  style,
  ...props
}: TextProps) {
  const { colorScheme } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...props}
      style={[
        VARIANT_STYLES[variant],
        // iOS shrinks text to 4 pt when pixel rounding leaves less room than a fixed line height.
        !props.adjustsFontSizeToFit && LINE_HEIGHT_STYLES[variant],
        COLOR_STYLES[colorScheme][color],
        weight && WEIGHT_STYLES[weight],
        style,
      ]}
    />
  );
});
