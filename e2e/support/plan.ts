import type { Page } from '@playwright/test';

import { getRows, launchApp, openTab, type Scenario } from './app';
import { openDetail, openPermitDetail } from './detail';
import { servePortal } from './portal';

export async function writeNote(page: Page, note: string): Promise<void> {
  await page.getByRole('button', { name: /^(Add|Edit) note$/ }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
}

/** Stars a row of the list on screen through its Detail, and returns to the list. */
export async function starRow(page: Page, name: string, note?: string): Promise<void> {
  await openDetail(page, name);
  await page.getByRole('button', { name: 'Star, add to plan' }).click();
  if (note) {
    await writeNote(page, note);
    await page.getByRole('button', { name: 'Done' }).click();
    await page.getByRole('textbox', { name: 'Note' }).waitFor({ state: 'hidden' });
  }
  await page.getByRole('button', { name: 'Back' }).click();
}

/** Relaunches into Plan. A `now` more than six hours after the last launch fetches `rows`. */
export async function relaunchIntoPlan(
  page: Page,
  rows: unknown[],
  scenario: Scenario,
): Promise<void> {
  await launchApp(page, { ...scenario, portal: await servePortal(page, rows) });
  await openTab(page, 'Plan');
}

/** Drags a row to the left and keeps the pointer down. */
export async function dragRow(page: Page, name: string, distance: number): Promise<void> {
  const row = getRows(page, name);
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width - 40, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 40 - distance, y + height / 2, { steps: 12 });
}

export async function openShare(...parameters: Parameters<typeof openPermitDetail>): Promise<void> {
  const [page] = parameters;
  await openPermitDetail(...parameters);
  await page.getByRole('button', { name: 'Share card' }).click();
  await page.getByRole('textbox', { name: 'Caption' }).waitFor();
}
