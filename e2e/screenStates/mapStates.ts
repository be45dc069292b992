import type { Page } from '@playwright/test';

import { applyFilter, launchApp, openTab } from '../support/app';
import { getPins, openHomePointSheet, openMap, searchAddress } from '../support/map';
import { buildPortalRow, servePortal } from '../support/portal';
import type { ScreenState } from './screenState';

async function openMapAndWaitFor(page: Page, text: string) {
  await openTab(page, 'Map');
  await page.getByRole('alert').getByText(text).waitFor();
}

async function searchAndWaitFor(page: Page, address: string, text: string) {
  await searchAddress(page, address);
  await page.getByText(text).waitFor();
}

async function pressCurrentLocation(page: Page) {
  await openHomePointSheet(page);
  await page.getByRole('button', { name: 'Use current location' }).click();
}

export const MAP_STATES: ScreenState[] = [
  { name: 'map', scenario: { home: true }, open: openMap },
  {
    name: 'map-filtered-routes',
    open: async (page) => {
      await openMap(page);
      await applyFilter(page, 'Borough', 'Manhattan');
    },
  },
  {
    name: 'map-located',
    open: async (page) => {
      await openMap(page);
      await page.getByRole('button', { name: 'Show my location' }).click();
    },
  },
  {
    name: 'map-location-denied',
    scenario: { location: 'denied' },
    open: async (page) => {
      await openMap(page);
      await page.getByRole('button', { name: 'Show my location' }).click();
    },
  },
  {
    name: 'map-shared-point',
    open: async (page) => {
      const portal = await servePortal(page, [
        buildPortalRow({ date: '2027-06-14' }),
        buildPortalRow({
          date: '2027-06-14',
          event_id: '2',
          event_name: 'Lantern March',
          start: '19:00',
          end: '21:00',
        }),
      ]);
      await launchApp(page, { portal, home: true, now: '2027-06-14T07:02' });
      await openMap(page);
      await getPins(page, 'at one spot').click();
    },
  },
  {
    name: 'map-unmapped',
    open: async (page) => {
      await openMap(page);
      await page.getByRole('button', { name: 'not mapped' }).click();
    },
  },
  {
    name: 'map-no-match',
    open: async (page) => {
      await openMap(page);
      await applyFilter(page, 'Borough', 'Staten Island');
      await applyFilter(page, 'Category', 'Protest');
    },
  },
  {
    name: 'map-server-unavailable',
    open: async (page) => {
      await page.route('**/v1/geocode/batch', (route) => route.abort());
      const portal = await servePortal(page, [
        buildPortalRow({ date: '2027-06-14', event_location: 'Battery Park: Lawn' }),
      ]);
      await launchApp(page, { portal, now: '2027-06-14T07:02' });
      await openMapAndWaitFor(page, 'not mapped yet');
    },
  },
  {
    name: 'map-first-load',
    scenario: { loading: true },
    open: (page) => openMapAndWaitFor(page, 'Loading'),
  },
  {
    name: 'map-offline',
    scenario: { offline: true },
    open: (page) => openMapAndWaitFor(page, 'You’re offline'),
  },
  { name: 'map-no-key', scenario: { maps: 'none' }, open: (page) => openTab(page, 'Map') },
  { name: 'home-point', open: openHomePointSheet },
  {
    name: 'home-point-set',
    scenario: { home: true },
    open: async (page) => {
      await openTab(page, 'Settings');
      await page.getByRole('button', { name: 'Home point' }).click();
    },
  },
  {
    name: 'home-point-searching',
    open: async (page) => {
      await page.route('**/v1/geocode/address', () => {});
      await openHomePointSheet(page);
      await searchAndWaitFor(page, '350 5th Ave', 'Searching…');
    },
  },
  {
    name: 'home-point-candidates',
    open: async (page) => {
      await openHomePointSheet(page);
      await searchAndWaitFor(page, '350 5th Ave', 'Which one?');
    },
  },
  {
    name: 'home-point-not-found',
    open: async (page) => {
      await openHomePointSheet(page);
      await searchAndWaitFor(page, '1 Nowhere Lane', 'No such address');
    },
  },
  {
    name: 'home-point-offline',
    open: async (page) => {
      await openHomePointSheet(page);
      await page.context().setOffline(true);
      await searchAndWaitFor(page, '350 5th Ave', 'Connect to search');
    },
  },
  { name: 'home-point-locating', scenario: { gps: 'pending' }, open: pressCurrentLocation },
  { name: 'home-point-denied', scenario: { location: 'denied' }, open: pressCurrentLocation },
  { name: 'home-point-gps-timeout', scenario: { gps: 'timeout' }, open: pressCurrentLocation },
];
