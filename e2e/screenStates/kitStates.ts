import type { ScreenState } from './screenState';

export const KIT_STATES: ScreenState[] = [];
