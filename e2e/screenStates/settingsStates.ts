import type { Page } from '@playwright/test';

import { launchApp, openTab } from '../support/app';
import type { ScreenState } from './screenState';

async function openSettings(page: Page) {
  await openTab(page, 'Settings');
  await page.getByText('No account. No tracking.').waitFor();
}

async function scrollToRadius(page: Page) {
  await openSettings(page);
  await page.getByRole('slider').evaluate((slider) => slider.scrollIntoView({ block: 'center' }));
}

export const SETTINGS_STATES: ScreenState[] = [
  { name: 'settings', scenario: { home: true }, open: openSettings },
  {
    name: 'settings-time-picker',
    open: async (page) => {
      await openSettings(page);
      await page.getByRole('switch', { name: 'Day-before reminder' }).click();
      await page.getByRole('button', { name: 'Day-before reminder time' }).click();
    },
  },
  { name: 'settings-pro', scenario: { pro: true, home: true }, open: openSettings },
  { name: 'settings-pro-no-home', scenario: { pro: true }, open: scrollToRadius },
  {
    name: 'settings-pro-lapsed',
    scenario: { pro: true, home: true },
    open: async (page) => {
      await openSettings(page);
      await launchApp(page, { now: '2027-08-15T07:02' });
      await openSettings(page);
    },
  },
  {
    name: 'settings-notifications-denied',
    scenario: { pro: true, home: true, notifications: 'denied' },
    open: openSettings,
  },
  { name: 'settings-exact-alarms-denied', scenario: { inexact: true }, open: openSettings },
];
