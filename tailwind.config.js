const plugin = require('tailwindcss/plugin');

const { THEME_COLORS } = require('./constants/colors');

const tokens = Object.keys(THEME_COLORS.light);

function createColorVariables(colors) {
  return Object.fromEntries(tokens.map((token) => [`--color-${token}`, colors[token]]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{app,components,contexts}/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(tokens.map((token) => [token, `var(--color-${token})`])),
    },
    extend: { borderRadius: { card: '16px', control: '12px' } },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createColorVariables(THEME_COLORS.light),
        '.dark:root': createColorVariables(THEME_COLORS.dark),
      })
    ),
  ],
};
