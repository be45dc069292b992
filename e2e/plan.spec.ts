import { expect, type Page } from '@playwright/test';

import { getRows, launchApp, openTab, test } from './support/app';
import { openDetail, openPermitDetail } from './support/detail';
import { dragRow, relaunchIntoPlan, starRow, writeNote } from './support/plan';
import { buildPortalRow, servePortal } from './support/portal';

const NOTE = 'A & B #1, 50% "off"\nשלום 📷';
const PARADE_ROW = buildPortalRow();
const FAIR_ROW = buildPortalRow({
  event_id: '2',
  event_name: 'Book Fair',
  start: '16:00',
  end: '18:00',
});
const AFTER_CACHE_EXPIRY = { now: '2027-06-13T11:00' };

async function planParade(page: Page) {
  const portal = await servePortal(page, [PARADE_ROW, FAIR_ROW]);
  await launchApp(page, { portal, now: '2027-06-13T04:00' });
  await starRow(page, 'Harbor Day', NOTE);
}

test('a note stars its assignment and survives a relaunch with the sheet still open', async ({
  page,
}) => {
  await openPermitDetail(page);
  await writeNote(page, NOTE);
  await relaunchIntoPlan(page, [PARADE_ROW], AFTER_CACHE_EXPIRY);

  await expect(getRows(page, 'Harbor Day')).toContainText(NOTE);
});

test('a note stops at 500 characters', async ({ page }) => {
  await openPermitDetail(page);
  await writeNote(page, 'a'.repeat(499));
  await page.keyboard.type('bcd');

  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue(`${'a'.repeat(499)}b`);
});

test('a swipe removes an item, and undo restores it with its note', async ({ page }) => {
  await planParade(page);
  await openTab(page, 'Plan');
  await dragRow(page, 'A & B', 200);
  await page.mouse.up();
  await expect(page.getByText('Star an assignment to plan your day.')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getRows(page, 'A & B')).toContainText(NOTE);
});

test('a short drag keeps the item, whose row then opens', async ({ page }) => {
  await planParade(page);
  await openTab(page, 'Plan');
  await dragRow(page, 'A & B', 30);
  await page.mouse.up();
  await expect.poll(async () => (await getRows(page, 'A & B').boundingBox())?.x).toBe(0);
  await openDetail(page, 'A & B');

  await expect(page.getByRole('button', { name: 'Planned, remove from plan' })).toBeVisible();
});

test('the next row closes the gap of a removed one', async ({ page }) => {
  await planParade(page);
  await starRow(page, 'Book Fair');
  await relaunchIntoPlan(page, [PARADE_ROW, FAIR_ROW], AFTER_CACHE_EXPIRY);
  await page.getByRole('button', { name: 'Edit plan' }).click();
  const firstBox = await getRows(page, 'Harbor Day').boundingBox();
  await page.getByRole('button', { name: 'Remove Harbor Day' }).click();

  await expect
    .poll(async () => (await getRows(page, 'Book Fair').boundingBox())?.y)
    .toBe(firstBox?.y);
});

test('a refresh that moves an event flags the starred time', async ({ page }) => {
  await planParade(page);
  await relaunchIntoPlan(page, [buildPortalRow({ start: '13:00' })], AFTER_CACHE_EXPIRY);

  await expect(getRows(page, 'Time changed, was 12:00 PM')).toHaveAccessibleName(
    /1:00 PM – 3:00 PM/,
  );
});

test('an item whose permit disappears keeps its note and opens its Detail', async ({ page }) => {
  await planParade(page);
  await relaunchIntoPlan(page, [FAIR_ROW], AFTER_CACHE_EXPIRY);
  await openDetail(page, 'No longer listed');

  await expect(page.getByRole('button', { name: 'Your note' })).toContainText(NOTE);
});

test('an emptied cache leaves the item, with no flag', async ({ page }) => {
  await planParade(page);
  await page.evaluate('services.keyValueStore.remove("permitManifest")');
  await launchApp(page, { offline: true });
  await openTab(page, 'Plan');

  await expect(getRows(page, 'Harbor Day')).toContainText(NOTE);
  await expect(page.getByText('No longer listed')).toBeHidden();
});

test('past days are collapsed until asked for', async ({ page }) => {
  await planParade(page);
  await relaunchIntoPlan(page, [buildPortalRow({ date: '2027-06-17' })], {
    now: '2027-06-15T07:00',
  });
  await expect(page.getByText('Nothing planned')).toBeVisible();
  await expect(getRows(page)).toHaveCount(0);

  await page.getByRole('button', { name: '1 past assignment' }).click();
  await expect(getRows(page, 'Harbor Day')).toContainText(NOTE);
});
