import type { ScreenState } from './screenState';

export const MAP_STATES: ScreenState[] = [];
