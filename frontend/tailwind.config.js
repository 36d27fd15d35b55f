const {
  COLORS,
  FONT_FAMILIES,
  FONT_SIZES,
  RADII,
  TOUCH_TARGETS,
} = require('./src/constants/tokens');

function toPixels(values) {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, `${value}px`]));
}

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    colors: COLORS,
    fontSize: toPixels(FONT_SIZES),
    extend: {
      borderRadius: toPixels(RADII),
      fontFamily: FONT_FAMILIES,
      spacing: toPixels(TOUCH_TARGETS),
    },
  },
};
