import type { Page } from '@playwright/test';

import {
  applyFilter,
  getRows,
  launchApp,
  scrollBy,
  scrollUntilVisible,
  selectDay,
} from '../support/app';
import { buildPortalRow, servePortal } from '../support/portal';
import type { ScreenState } from './screenState';

async function waitForRows(page: Page) {
  await getRows(page).first().waitFor();
}

async function searchFor(page: Page, query: string) {
  await waitForRows(page);
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill(query);
}

export const TODAY_STATES: ScreenState[] = [
  { name: 'today', scenario: { home: true }, open: waitForRows },
  { name: 'today-no-location', open: waitForRows },
  {
    name: 'today-evening-24-hour',
    scenario: { home: true, hour24: true, now: '2027-06-13T19:55' },
    open: waitForRows,
  },
  {
    name: 'today-other-day',
    scenario: { home: true },
    open: async (page) => {
      await waitForRows(page);
      await selectDay(page, 'Wednesday');
    },
  },
  {
    name: 'today-routine-group',
    scenario: { home: true },
    open: async (page) => {
      await waitForRows(page);
      const toggle = page.getByRole('button', { name: 'routine permit' });
      await scrollUntilVisible(page, toggle);
      await toggle.click();
      await getRows(page, 'Softball').waitFor();
      await scrollBy(page, 400);
    },
  },
  {
    name: 'today-category-sheet',
    open: async (page) => {
      await page.getByRole('button', { name: 'Category filter' }).click();
      await page.getByRole('checkbox', { name: 'Parade' }).click();
    },
  },
  {
    name: 'today-impact-sheet',
    open: async (page) => {
      await page.getByRole('button', { name: 'Impact filter' }).click();
      await page.getByRole('radio', { name: '70+' }).click();
    },
  },
  { name: 'today-filtered', open: (page) => applyFilter(page, 'Impact', '70+') },
  {
    name: 'today-no-match',
    open: async (page) => {
      await applyFilter(page, 'Borough', 'Brooklyn');
      await applyFilter(page, 'Category', 'Protest');
    },
  },
  {
    name: 'today-empty-day',
    open: async (page) => {
      const portal = await servePortal(page, [buildPortalRow({ date: '2027-06-15' })]);
      await launchApp(page, { portal, now: '2027-06-14T07:02' });
      await page.getByText('A quiet day').waitFor();
    },
  },
  {
    name: 'today-first-load',
    scenario: { loading: true },
    open: (page) => page.getByRole('progressbar').waitFor(),
  },
  {
    name: 'today-offline-cached',
    scenario: { home: true },
    open: async (page) => {
      await waitForRows(page);
      await page.context().setOffline(true);
      await page.getByText('Last updated').waitFor();
    },
  },
  {
    name: 'today-offline-no-cache',
    scenario: { offline: true },
    open: (page) => page.getByText('You’re offline').waitFor(),
  },
  { name: 'search-start', open: (page) => searchFor(page, '') },
  { name: 'search-results', scenario: { home: true }, open: (page) => searchFor(page, 'park') },
  { name: 'search-no-match', open: (page) => searchFor(page, 'zeppelin') },
];
