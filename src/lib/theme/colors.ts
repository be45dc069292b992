const LIGHT_COLORS = {
  page: '#F2F2F7',
  surface: '#FFFFFF',
  /** Tracks, skeletons and quiet controls, on the page or on a surface. */
  fill: '#E5E5EA',
  label: '#000000',
  secondary: '#5F5F66',
  separator: '#CFCFD6',
  accent: '#0060DF',
  'accent-soft': '#E3EDFC',
  /** Text and icons on the accent colour or a band colour. */
  'on-tint': '#FFFFFF',
  danger: '#D1241A',
  success: '#1F7A37',
  'band-top': '#D1241A',
  'band-high': '#8036C9',
  'band-medium': '#00738A',
  'band-low': '#6A6A72',
  'golden-fill': '#FFB020',
  golden: '#8F5400',
  /** Text on the sky panel and on illustrations, which are dark in both themes. */
  'on-sky': '#FFFFFF',
  'golden-on-sky': '#FFD98A',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorToken, string>;

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  page: '#000000',
  surface: '#1C1C1E',
  fill: '#2C2C2E',
  label: '#FFFFFF',
  secondary: '#A1A1A8',
  separator: '#38383C',
  accent: '#409CFF',
  'accent-soft': '#1B2C40',
  'on-tint': '#000000',
  danger: '#FF6459',
  success: '#30D158',
  'band-top': '#FF6459',
  'band-high': '#C98BFF',
  'band-medium': '#4FCDE6',
  'band-low': '#98989F',
  golden: '#FFC24D',
};

export const THEME_COLORS: Record<'light' | 'dark', ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

export const SKY_COLORS = {
  day: '#1F4E9E',
  night: '#111737',
  horizon: '#27306B',
  sunrise: '#9C4A2A',
  sunset: '#8A2F5E',
  sun: '#FFE9B0',
};
