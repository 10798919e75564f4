const path = require('node:path');
const tokens = require('./constants/tokens.json');

const TINTED_COLOR_NAMES = ['muted', 'accent', 'info', 'danger', 'success', 'warning'];
const TINT_RATIO = 0.11;

function parseChannels(hexColor) {
  return [...Buffer.from(hexColor.slice(1), 'hex')];
}

/** A tint is opaque, so that its contrast does not depend on what is behind it. */
function buildTint(palette, name) {
  const surfaceChannels = parseChannels(palette.surface);
  return parseChannels(palette[name]).map((channel, index) =>
    Math.round(channel * TINT_RATIO + surfaceChannels[index] * (1 - TINT_RATIO)),
  );
}

function listColors(palette) {
  return [
    ...Object.entries(palette).map(([name, hexColor]) => [name, parseChannels(hexColor)]),
    ...TINTED_COLOR_NAMES.map((name) => [`${name}-tint`, buildTint(palette, name)]),
  ];
}

function buildVariables(palette) {
  return Object.fromEntries(
    listColors(palette).map(([name, channels]) => [`--color-${name}`, channels.join(' ')]),
  );
}

module.exports = {
  // Absolute, because the project in dev/ shares this file.
  content: ['app', 'components', 'constants'].map((directory) =>
    path.join(__dirname, directory, '**/*.{ts,tsx}'),
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(
        listColors(tokens.dark).map(([name]) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
      ),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({ ':root': buildVariables(tokens.light), '.dark:root': buildVariables(tokens.dark) }),
  ],
  safelist: ['dark'],
};
