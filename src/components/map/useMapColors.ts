import { useColorScheme } from 'react-native';

const MAP_COLORS = {
  light: {
    land: '#F7F7F9',
    water: '#C5DAF0',
    park: '#DAEBD7',
    road: '#E2E2E8',
    highway: '#CFCFD6',
    label: '#55555C',
  },
  dark: {
    land: '#1C1C1E',
    water: '#0A1626',
    park: '#18271E',
    road: '#2F2F33',
    highway: '#434348',
    label: '#A1A1A8',
  },
};

export type MapColors = typeof MAP_COLORS.light;

/** The base map is muted, so that only pins and routes carry colour. */
export function useMapColors(): MapColors {
  return MAP_COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
