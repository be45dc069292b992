import { atom } from 'jotai';
import { atomWithDefault } from 'jotai/utils';

import { isProAt } from '@/lib/entitlement/entitlement';
import { type FilterSet, NO_FILTERS } from '@/lib/filters/filterSet';
import type { Runtime } from '@/tasks/runtime';

import { runtimeAtom } from './runtimeAtoms';
import { updateSettingsAtom } from './settingsAtoms';

function isSavingFilters({ services, storage }: Runtime): boolean {
  const isPro = isProAt(storage.entitlement.read(), services.clock.getNowMs());
  return isPro && storage.settings.read().isSavingFilters;
}

/** Reads storage once, at launch, so that a later change of settings does not refilter the list. */
const activeFiltersAtom = atomWithDefault((get) => {
  const runtime = get(runtimeAtom);
  const { savedFilters } = runtime.storage.settings.read();
  return savedFilters && isSavingFilters(runtime) ? savedFilters : NO_FILTERS;
});

export const filtersAtom = atom(
  (get) => get(activeFiltersAtom),
  (get, set, filters: FilterSet) => {
    set(activeFiltersAtom, filters);
    if (isSavingFilters(get(runtimeAtom))) set(updateSettingsAtom, { savedFilters: filters });
  },
);
