import { expect, type Locator, type Page, test as baseTest } from '@playwright/test';

import { API_URL } from './environment';

/** Scenario parameters (docs/development.md). `true` sets a flag and `false` omits a default. */
export type Scenario = Record<string, string | boolean>;

const DEFAULT_SCENARIO: Scenario = { now: '2027-06-13T07:02', onboarded: true, api: API_URL };

/** Playwright's `test`, failing on any uncaught error in the page. */
export const test = baseTest.extend<{ pageErrors: Error[] }>({
  pageErrors: [
    async ({ page }, runTest) => {
      const errors: Error[] = [];
      page.on('pageerror', (error) => errors.push(error));
      await runTest(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

/** Launches the app. A second call in one test is a relaunch: stored data stays. */
export async function launchApp(page: Page, scenario: Scenario = {}): Promise<void> {
  const parameters = Object.entries({ ...DEFAULT_SCENARIO, ...scenario })
    .filter(([, value]) => value !== false)
    .map(([name, value]) => [name, String(value)]);
  await page.goto(`/?${new URLSearchParams(parameters)}`);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Selects a day of the week strip by its weekday, such as "Monday". */
export async function selectDay(page: Page, weekday: string): Promise<void> {
  await page.getByRole('tab', { name: weekday }).click();
}

/** The rendered assignment rows of the screen on top, or those whose label matches `name`. */
export function getRows(page: Page, name: string | RegExp = /^Score \d+,/): Locator {
  return page.getByRole('button', { name }).and(page.getByTestId('assignment-row'));
}

/** The labels of the rendered rows, from top to bottom. */
export async function listRowLabels(page: Page): Promise<string[]> {
  await expect(getRows(page).first()).toBeVisible();
  return getRows(page).evaluateAll((rows) => rows.map((row) => row.ariaLabel ?? ''));
}

export async function applyFilter(page: Page, facet: string, ...options: string[]): Promise<void> {
  await page.getByRole('button', { name: `${facet} filter` }).click();
  for (const name of options) {
    await page.getByRole(facet === 'Impact' ? 'radio' : 'checkbox', { name }).click();
  }
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: 'Done' })).toBeHidden();
}

/** A list grows as it is scrolled, so its end takes several scrolls. */
export async function scrollUntilVisible(page: Page, target: Locator): Promise<void> {
  await expect(async () => {
    await scrollBy(page, 100_000);
    await expect(target).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 120_000 });
}

/** Scrolls whatever lies under the middle of the screen. */
export async function scrollBy(page: Page, distance: number): Promise<void> {
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
}
