import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '~/constants/colors';
import { useTheme } from '~/contexts/ThemeContext';

const VARIANT_STYLES = StyleSheet.create({
  display: { fontSize: 34, lineHeight: 41, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.3 },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
});

const FONT_WEIGHTS = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

export type TextVariant = keyof typeof VARIANT_STYLES;

/** Text that is already large scales less, as in the platforms' own type scales. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.5 };

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: keyof typeof FONT_WEIGHTS;
}

/** Size, weight and colour are props; `className` is for layout and alignment. */
export function Text({ variant = 'body', color = 'text', weight, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...props}
      style={[
        VARIANT_STYLES[variant],
        { color: colors[color], fontVariant: ['tabular-nums'] },
        weight && { fontWeight: FONT_WEIGHTS[weight] },
        style,
      ]}
    />
  );
}
