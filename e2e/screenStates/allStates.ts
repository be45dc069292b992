import { DETAIL_STATES } from './detailStates';
import { KIT_STATES } from './kitStates';
import { MAP_STATES } from './mapStates';
import { PLAN_STATES } from './planStates';
import { PRO_STATES } from './proStates';
import { SETTINGS_STATES } from './settingsStates';
import { TODAY_STATES } from './todayStates';

export const ALL_STATES = [
  ...TODAY_STATES,
  ...MAP_STATES,
  ...DETAIL_STATES,
  ...PLAN_STATES,
  ...KIT_STATES,
  ...SETTINGS_STATES,
  ...PRO_STATES,
];
