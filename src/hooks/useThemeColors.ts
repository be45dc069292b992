import { useColorScheme } from 'react-native';

import { THEME_COLORS, type ThemeColors } from '@/lib/theme/colors';

export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
