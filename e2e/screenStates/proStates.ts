import type { ScreenState } from './screenState';

export const PRO_STATES: ScreenState[] = [];
