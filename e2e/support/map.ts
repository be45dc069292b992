import { expect, type Locator, type Page } from '@playwright/test';

import { openTab } from './app';

/** The pins and clusters in view, or those whose label matches `name`. */
export function getPins(page: Page, name: string | RegExp = /score \d+/i): Locator {
  return page.getByRole('button', { name }).and(page.getByTestId('map-pin'));
}

export async function openMap(page: Page): Promise<void> {
  await openTab(page, 'Map');
  await getPins(page).first().waitFor();
}

/** Presses the marker that `name` leads until it is no longer a cluster, and returns its pin. */
export async function zoomToPin(page: Page, name: string): Promise<Locator> {
  const cluster = getPins(page, `in this area, led by ${name}`);
  while (await cluster.isVisible()) await cluster.click();
  return getPins(page, name);
}

export async function openHomePointSheet(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Set location' }).click();
  await expect(page.getByRole('button', { name: 'Use current location' })).toBeInViewport();
}

export async function searchAddress(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Address' }).fill(text);
  await page.getByRole('button', { name: 'Search address' }).click();
}
