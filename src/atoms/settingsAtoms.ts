import { atom } from 'jotai';

import type { Settings } from '@/lib/settings/settings';

import { createObservedAtom, runtimeAtom } from './runtimeAtoms';

export const settingsAtom = createObservedAtom(({ storage }) => storage.settings);

export const hasCompletedOnboardingAtom = atom((get) => get(settingsAtom).hasCompletedOnboarding);

export const updateSettingsAtom = atom(null, (get, _set, changes: Partial<Settings>) => {
  const { settings } = get(runtimeAtom).storage;
  settings.write({ ...settings.read(), ...changes });
});
