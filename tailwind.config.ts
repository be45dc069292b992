import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { THEME_COLORS, type ThemeColors } from './src/lib/theme/colors';

const COLOR_TOKENS = Object.keys(THEME_COLORS.light);

function createCssVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(Object.entries(colors).map(([token, hex]) => [`--${token}`, hex]));
}

export default {
  content: ['./src/**/*.tsx', './dev/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module types.
  presets: [require('nativewind/preset')],
  // Components build these classes from a `ColorToken` prop, where Tailwind cannot see them.
  safelist: COLOR_TOKENS.flatMap((token) => [`text-${token}`, `bg-${token}`]),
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
