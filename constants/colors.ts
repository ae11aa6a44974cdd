import type { WorkplaceColor } from '~/domain/workplaces/workplace';

const lightColors = {
  background: '#ffffff',
  surface: '#f8f8f8',
  /** A control or sheet that sits above a surface. */
  raised: '#ffffff',
  track: '#ededef',
  border: '#e6e6e6',
  text: '#282c3f',
  textMuted: '#656979',
  primary: '#fc8019',
  onPrimary: '#282c3f',
  primaryText: '#b84e00',
  primaryTint: '#fff3e8',
  success: '#17773f',
  successFill: '#2fa862',
  successTint: '#e3f5ea',
  danger: '#c92222',
  dangerTint: '#fde9e9',
  warning: '#8a5a00',
  warningTint: '#fff6e0',
  /** The slate card of an open shift, and toasts. Dark in both themes. */
  inverse: '#282c3f',
  onInverse: '#ffffff',
  onInverseMuted: '#c9ccd8',
  scrim: '#000000',
};

export type ColorToken = keyof typeof lightColors;
export type ThemeColors = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: ThemeColors = {
  background: '#121212',
  surface: '#1e1e1e',
  raised: '#3a3a3a',
  track: '#292929',
  border: '#333333',
  text: '#f2f2f2',
  textMuted: '#a6a9b5',
  primary: '#fc8019',
  onPrimary: '#282c3f',
  primaryText: '#ff9a47',
  primaryTint: '#33220f',
  success: '#5fd38d',
  successFill: '#2fa862',
  successTint: '#14301f',
  danger: '#ff8a80',
  dangerTint: '#431b19',
  warning: '#ffc107',
  warningTint: '#2e2710',
  inverse: '#2f344a',
  onInverse: '#ffffff',
  onInverseMuted: '#c9ccd8',
  scrim: '#000000',
};

/** The source of NativeWind's colours (tailwind.config.js) and of `useTheme().colors`. */
export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: lightColors,
  dark: darkColors,
};

export interface Hue {
  text: string;
  tint: string;
}

export const WORKPLACE_HUES: Record<ColorScheme, Record<WorkplaceColor, Hue>> = {
  light: {
    blue: { text: '#1558c0', tint: '#e3edfd' },
    teal: { text: '#0a6e63', tint: '#daf3ee' },
    purple: { text: '#7238c2', tint: '#efe6fb' },
    green: { text: '#3d6b12', tint: '#e7f4d7' },
    pink: { text: '#ab1f78', tint: '#fce5f3' },
    indigo: { text: '#3f3fb5', tint: '#e6e6fb' },
    cyan: { text: '#076684', tint: '#d9f2fb' },
    slate: { text: '#475569', tint: '#e6eaf0' },
  },
  dark: {
    blue: { text: '#8ab8ff', tint: '#172a47' },
    teal: { text: '#5fd9c7', tint: '#11332f' },
    purple: { text: '#c9a5ff', tint: '#2e2047' },
    green: { text: '#a8d96c', tint: '#233315' },
    pink: { text: '#ff9ad5', tint: '#401a32' },
    indigo: { text: '#adb0ff', tint: '#24254d' },
    cyan: { text: '#6fd3f5', tint: '#10313d' },
    slate: { text: '#bcc6d6', tint: '#2a303a' },
  },
};
