import type { Page } from '@playwright/test';

import { launchApp, openTab, type Scenario, scrollBy } from '../support/app';
import { blockVerification, openPaywall } from '../support/paywall';
import { pressButtons } from '../support/pressButtons';
import type { ScreenState } from './screenState';

function buildOnboardingState(name: string, ...buttonNames: string[]): ScreenState {
  return {
    name: `onboarding-${name}`,
    scenario: { onboarded: false },
    open: async (page) => {
      await pressButtons(page, ...buttonNames);
      await page.getByRole('heading').waitFor();
    },
  };
}

function buildPaywallState(
  name: string,
  scenario: Scenario,
  expectedText: string,
  ...buttonNames: string[]
): ScreenState {
  return {
    name: `paywall-${name}`,
    scenario,
    open: async (page) => {
      await openPaywall(page);
      await pressButtons(page, ...buttonNames);
      await page.getByText(expectedText).waitFor();
    },
  };
}

async function openAbout(page: Page, ...buttonNames: string[]) {
  await openTab(page, 'Settings');
  await pressButtons(page, 'About Sidelight', ...buttonNames);
}

async function showSubscription(page: Page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'About Sidelight' }).waitFor();
  await scrollBy(page, 2000);
}

export const PRO_STATES: ScreenState[] = [
  buildOnboardingState('welcome'),
  buildOnboardingState('location', 'Get started'),
  buildOnboardingState('notifications', 'Get started', 'Not now'),
  buildPaywallState('plans', {}, 'Renews automatically at $'),
  buildPaywallState('loading', { store: 'loading' }, 'Loading plans'),
  buildPaywallState('load-failed', { store: 'failed' }, 'Couldn’t load the plans'),
  buildPaywallState('unavailable', { store: 'unavailable' }, 'The store isn’t available'),
  buildPaywallState('purchasing', { purchase: 'loading' }, 'Waiting for the store', 'Subscribe'),
  buildPaywallState('cancelled', { purchase: 'cancelled' }, 'Purchase canceled', 'Subscribe'),
  buildPaywallState('deferred', { purchase: 'deferred' }, 'Waiting for approval', 'Subscribe'),
  buildPaywallState('failed', { purchase: 'failed' }, 'didn’t go through', 'Subscribe'),
  buildPaywallState('rejected', { purchase: 'invalid' }, 'receipt wasn’t valid', 'Subscribe'),
  buildPaywallState('nothing-to-restore', {}, 'Nothing to restore', 'Restore purchases'),
  {
    name: 'paywall-unverified',
    open: async (page) => {
      await blockVerification(page);
      await openPaywall(page);
      await pressButtons(page, 'Subscribe');
      await page.getByRole('button', { name: 'Confirm purchase' }).waitFor();
    },
  },
  { name: 'subscription-active', scenario: { pro: true }, open: showSubscription },
  {
    name: 'subscription-lapsed',
    scenario: { pro: true },
    open: async (page) => {
      await launchApp(page, { now: '2027-08-01T07:02' });
      await showSubscription(page);
    },
  },
  { name: 'about', open: openAbout },
  {
    name: 'about-scores',
    open: async (page) => {
      await openAbout(page);
      await page.getByText('Routine permits, such as').scrollIntoViewIfNeeded();
    },
  },
  { name: 'legal-terms', open: (page) => openAbout(page, 'Terms of Use') },
  { name: 'legal-privacy', open: (page) => openAbout(page, 'Privacy Policy') },
];
