import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { THEME_COLORS, type ThemeColors } from './src/lib/theme/colors';

const COLOR_TOKENS = Object.keys(THEME_COLORS.light);

/** Each of these sets CSS variables on every element, whether or not one of its classes is used. */
const UNUSED_PLUGINS = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

function createCssVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(Object.entries(colors).map(([token, hex]) => [`--${token}`, hex]));
}

export default {
  content: ['./src/**/*.tsx', './dev/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module types.
  presets: [require('nativewind/preset')],
  // Components build these classes from a `ColorToken` prop, where Tailwind cannot see them.
  safelist: COLOR_TOKENS.flatMap((token) => [`text-${token}`, `bg-${token}`]),
  corePlugins: Object.fromEntries(UNUSED_PLUGINS.map((name) => [name, false])),
  theme: {
    extend: {
      colors: Object.fromEntries(COLOR_TOKENS.map((token) => [token, `var(--${token})`])),
      borderWidth: { hairline: '0.5px' },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createCssVariables(THEME_COLORS.light),
        '@media (prefers-color-scheme: dark)': { ':root': createCssVariables(THEME_COLORS.dark) },
      }),
    ),
  ],
} satisfies Config;
