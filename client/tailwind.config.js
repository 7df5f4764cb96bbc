const { colors, COLUMN_WIDTH } = require('./constants/tokens');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./{app,components,device}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors,
    screens: { roomy: '360px' },
    extend: {
      maxWidth: { column: `${COLUMN_WIDTH}px` },
      // On a phone NativeWind has a width named like our colour, and `border-hairline` would draw all four sides.
      borderWidth: { hairline: undefined },
    },
  },
};
