import type { Page } from '@playwright/test';

import { openTab } from './app';
import { pressButtons } from './pressButtons';

export async function openPaywall(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButtons(page, 'Alert radius');
  await page.getByRole('heading', { name: 'Never miss a top-tier shoot' }).waitFor();
}

/** Makes the server unreachable for receipts until `page.unrouteAll()`. */
export async function blockVerification(page: Page): Promise<void> {
  await page.route('**/v1/entitlement?*', (route) => route.abort());
}
