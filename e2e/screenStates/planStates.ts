import type { ScreenState } from './screenState';

export const PLAN_STATES: ScreenState[] = [];
