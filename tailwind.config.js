const path = require('node:path');

const palette = require('./src/theme/palette.json');
const typography = require('./src/theme/typography.json');

const schemeColors = Object.keys(palette.light).map((token) => [token, `var(--${token})`]);
// A phone uses only the first family. The browser preview needs the second for non-Latin text.
const fontFamilies = Object.entries(typography.fontFamilies).map(([weight, family]) => [
  weight,
  [family, 'sans-serif'],
]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is its own font family, so `font-medium` sets the family and no font-weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: 'transparent', ...palette.fixed, ...Object.fromEntries(schemeColors) },
    fontFamily: Object.fromEntries(fontFamilies),
    fontSize: typography.fontSizes,
  },
};
