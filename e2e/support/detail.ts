import type { Page } from '@playwright/test';

import type { FakeScheduler } from '../../test/fakes/fakeScheduler';
import { getRows, launchApp, type Scenario } from './app';
import { buildPortalRow, servePortal } from './portal';

/** Opens Detail from the row of the list on screen whose label contains `name`. */
export async function openDetail(page: Page, name: string): Promise<void> {
  await getRows(page, name).first().click();
  await page.getByRole('heading', { name: /^Why \d+/ }).waitFor();
}

/** Launches on the morning of a single permit, built from `fields`, and opens its Detail. */
export async function openPermitDetail(
  page: Page,
  fields: Parameters<typeof buildPortalRow>[0] = {},
  scenario: Scenario = {},
): Promise<void> {
  const portal = await servePortal(page, [buildPortalRow(fields)]);
  await launchApp(page, { portal, now: `${fields.date ?? '2027-06-13'}T04:00`, ...scenario });
  await openDetail(page, 'Score ');
}

/** Scrolls Detail until the section headed `name` stands under the title bar. */
export async function scrollToSection(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('heading', { name }).evaluate((heading: HTMLElement) => {
    heading.style.scrollMarginTop = '120px';
    heading.scrollIntoView();
  });
}

/** Presses a notification for an assignment on `date` that the app does not have. */
export async function openMissingDetail(page: Page, date: string): Promise<void> {
  await getRows(page).first().waitFor();
  await page.evaluate(async (targetDate) => {
    const { scheduler } = (window as unknown as { services: { scheduler: FakeScheduler } })
      .services;
    await scheduler.schedule({
      id: 'reminder:missing',
      aliasIds: [],
      kind: 'reminder',
      fireAtMs: 0,
      title: 'Harbor Day Parade',
      body: '',
      target: { date: targetDate, assignmentId: `1_${targetDate}` },
    });
    scheduler.pressAlert('reminder:missing');
  }, date);
}
