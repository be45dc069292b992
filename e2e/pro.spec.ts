import { expect, type Page } from '@playwright/test';

import { launchApp, openTab, test } from './support/app';
import { blockVerification, openPaywall } from './support/paywall';
import { pressButtons } from './support/pressButtons';

function getRadiusSlider(page: Page) {
  return page.getByRole('slider', { name: 'Alert radius' });
}

test('acceptance 8: "Alert radius" opens the paywall, and a purchase unlocks it', async ({
  page,
}) => {
  await launchApp(page);
  await openPaywall(page);
  await page.getByRole('radio', { name: 'Monthly' }).click();
  const responsePromise = page.waitForResponse(/\/v1\/entitlement\?receipt=dev/);
  await pressButtons(page, 'Subscribe');

  const response = await responsePromise;
  expect(await response.json()).toMatchObject({ pro: true, productId: 'sidelight.pro.monthly' });
  await expect(getRadiusSlider(page)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeHidden();
});

test('a purchase made while the server is unreachable unlocks Pro at the next launch', async ({
  page,
}) => {
  await blockVerification(page);
  await launchApp(page);
  await openPaywall(page);
  await pressButtons(page, 'Subscribe');
  await expect(page.getByText('Your purchase is saved', { exact: true })).toBeVisible();

  await page.unrouteAll();
  await launchApp(page);
  await openTab(page, 'Settings');
  await expect(getRadiusSlider(page)).toBeVisible();
});

test('Pro outlasts a relaunch while the server is unreachable', async ({ page }) => {
  await launchApp(page, { restorable: true });
  await openTab(page, 'Settings');
  await pressButtons(page, 'Restore purchases');
  await expect(getRadiusSlider(page)).toBeVisible();

  await blockVerification(page);
  const failurePromise = page.waitForEvent('requestfailed', (request) =>
    request.url().includes('/v1/entitlement'),
  );
  await launchApp(page);
  await failurePromise;
  await openTab(page, 'Settings');
  await expect(getRadiusSlider(page)).toBeVisible();
});

test('a receipt that the server refuses unlocks nothing', async ({ page }) => {
  await launchApp(page, { purchase: 'invalid' });
  await openPaywall(page);
  await pressButtons(page, 'Subscribe');
  await expect(page.getByText('The store’s receipt wasn’t valid')).toBeVisible();

  await pressButtons(page, 'Close');
  await expect(page.getByRole('button', { name: 'Alert radius' })).toBeVisible();
});

test('a lapse locks the radius, and subscribing again brings back its value', async ({ page }) => {
  await launchApp(page, { pro: true });
  await openTab(page, 'Settings');
  await getRadiusSlider(page).click();
  const radiusText = await page.getByText(/^1\d km$/).innerText();

  await launchApp(page, { now: '2027-08-01T07:02' });
  await openPaywall(page);
  await pressButtons(page, 'Subscribe');
  await expect(getRadiusSlider(page)).toBeVisible();
  await expect(page.getByText(radiusText, { exact: true })).toBeVisible();
});
