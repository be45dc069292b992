import { atom } from 'jotai';
import { atomWithRefresh } from 'jotai/utils';

import { listWeekDates } from '@/lib/time/isoDate';
import { getIsoDate } from '@/lib/time/newYorkTime';

import { runtimeAtom } from './runtimeAtoms';

/** Writing reads the clock again; `AppLifecycle` does so each minute and in the foreground. */
export const nowMsAtom = atomWithRefresh((get) => get(runtimeAtom).services.clock.getNowMs());

export const is24HourAtom = atomWithRefresh((get) => get(runtimeAtom).services.clock.is24Hour());

export const todayAtom = atom((get) => getIsoDate(get(nowMsAtom)));

export const weekDatesAtom = atom((get) => listWeekDates(get(todayAtom)));
