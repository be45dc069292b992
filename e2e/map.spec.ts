import { expect } from '@playwright/test';

import { applyFilter, getRows, launchApp, openTab, selectDay, test } from './support/app';
import { getPins, openHomePointSheet, openMap, searchAddress, zoomToPin } from './support/map';

const PARADE = 'Five Boroughs Heritage Parade';

test('a pin opens Detail', async ({ page }) => {
  await launchApp(page);
  await openMap(page);
  await (await zoomToPin(page, PARADE)).click();

  await expect(page.getByRole('heading', { name: PARADE })).toBeVisible();
});

test('a cluster zooms in until its pins separate', async ({ page }) => {
  await launchApp(page);
  await openMap(page);
  const pin = await zoomToPin(page, 'Little Italy Lantern Festival');

  await expect(pin).toHaveAccessibleName(/^Little Italy/);
});

test('a row in the list of unmapped assignments closes the list and opens Detail', async ({
  page,
}) => {
  await launchApp(page);
  await openMap(page);
  await page.getByRole('button', { name: '1 not mapped' }).click();
  await getRows(page, /Location to be announced/).click();

  await expect(page.getByText('Location not mapped')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Not mapped', exact: true })).toBeHidden();
});

test('the map follows the filters set on Today', async ({ page }) => {
  await launchApp(page);
  await openMap(page);
  await openTab(page, 'Today');
  await applyFilter(page, 'Impact', '85+');
  await openMap(page);

  await expect(getPins(page)).toHaveText(['93', '96']);
});

test('the week strip changes the pins', async ({ page }) => {
  await launchApp(page);
  await openMap(page);
  await selectDay(page, 'Wednesday');

  await expect(getPins(page, PARADE)).toBeHidden();
  await expect(getPins(page).first()).toBeVisible();
});

test('pins and distances survive a relaunch without the server', async ({ page }) => {
  await launchApp(page, { home: true });
  await openMap(page);
  await page.route('**/v1/**', (route) => route.abort());
  await launchApp(page, { offline: true });

  await expect(getRows(page, PARADE)).toHaveAccessibleName(/\d km/);
  await openMap(page);
  await expect(getPins(page, PARADE)).toBeVisible();
});

test('a typed address gives the list its distances and closes the sheet', async ({ page }) => {
  await launchApp(page);
  await openHomePointSheet(page);
  await searchAddress(page, '350 fifth ave');
  await page.getByRole('button', { name: '350 5th Ave, Manhattan' }).click();

  await expect(getRows(page, PARADE)).toHaveAccessibleName(/2\.\d km/);
  await expect(page.getByRole('heading', { name: 'Home point' })).toBeHidden();
});

test('removing the home point can be undone', async ({ page }) => {
  await launchApp(page, { home: true });
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Home point, Wall St' }).click();
  await page.getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByRole('button', { name: 'Home point, Not set' })).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('button', { name: 'Home point, Wall St' })).toBeVisible();
});
