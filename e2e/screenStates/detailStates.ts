import type { ScreenState } from './screenState';

export const DETAIL_STATES: ScreenState[] = [];
