const { THEME_COLORS } = require('./constants/colors');

// components/ui/ThemeScope.tsx sets these variables for the active colour scheme.
const themeColors = Object.keys(THEME_COLORS.light).map((token) => [
  token,
  `var(--color-${token})`,
]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries(themeColors) },
    extend: { borderRadius: { card: '16px', control: '12px' } },
  },
};
