import { getCalendars } from 'expo-localization';

import type { Clock } from './clock';

export const deviceClock: Clock = {
  getNowMs: () => Date.now(),
  is24Hour: () => getCalendars()[0].uses24hourClock ?? false,
};
