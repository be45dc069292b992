import { expect } from '@playwright/test';

import { getRows, launchApp, test } from './support/app';
import { pressButtons } from './support/pressButtons';

test('onboarding shows on the first launch only', async ({ page }) => {
  await launchApp(page, { onboarded: false });
  await pressButtons(page, 'Get started', 'Not now', 'Not now');
  await expect(getRows(page).first()).toBeVisible();

  await launchApp(page, { onboarded: false });
  await expect(getRows(page).first()).toBeVisible();
});

test('a denied location permission still leads to Today', async ({ page }) => {
  await launchApp(page, { onboarded: false, location: 'denied' });
  await pressButtons(page, 'Get started', 'Use my location', 'Turn on notifications');

  await expect(getRows(page).first()).toContainText('—');
});

test('a double tap skips one permission, not both', async ({ page }) => {
  await launchApp(page, { onboarded: false });
  await pressButtons(page, 'Get started');
  await page.getByRole('button', { name: 'Not now' }).dblclick();

  await expect(page.getByRole('button', { name: 'Turn on notifications' })).toBeEnabled();
});
