import { expect } from '@playwright/test';

import {
  applyFilter,
  getRows,
  launchApp,
  listRowLabels,
  scrollBy,
  scrollUntilVisible,
  selectDay,
  test,
} from './support/app';
import { buildPortalRow, servePortal } from './support/portal';
import { pressButtons } from './support/pressButtons';

test('acceptance 1: a fresh install lists the day by score, with its light and no distances', async ({
  page,
}) => {
  await launchApp(page, { onboarded: false });
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByRole('button', { name: /notifications/i })).toBeVisible();
  await page.getByRole('button', { name: 'Not now' }).click();

  const scores = (await listRowLabels(page)).map((label) => Number(/^Score (\d+)/.exec(label)![1]));
  expect(scores.length).toBeGreaterThan(4);
  expect(scores).toEqual(scores.toSorted((a, b) => b - a));
  await expect(page.getByRole('img', { name: /Sunrise 5:24 AM.*Sunset 8:28 PM/ })).toBeVisible();
  await expect(getRows(page).filter({ hasNotText: '· —' })).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Set location' })).toBeVisible();
});

test('acceptance 3: a top score of 96 shows the top-tier colour and the badge', async ({
  page,
}) => {
  await launchApp(page);

  await expect(page.getByRole('img', { name: 'Top score 96 of 100, Top tier' })).toBeVisible();
  await expect(page.getByTestId('ruler-marker')).toHaveAttribute('stroke', '#D1241A');
  await expect(page.getByText('Clear your schedule')).toBeVisible();
});

test('a top score of 90 has no badge', async ({ page }) => {
  await launchApp(page);
  await selectDay(page, 'Monday');

  await expect(page.getByRole('img', { name: 'Top score 90' })).toBeVisible();
  await expect(page.getByText('Clear your schedule')).toBeHidden();
});

test('acceptance 4: Brooklyn and protest with no matches show the empty state', async ({
  page,
}) => {
  await launchApp(page);
  await applyFilter(page, 'Borough', 'Brooklyn');
  await applyFilter(page, 'Category', 'Protest');

  await expect(page.getByText('No permitted events match these filters.')).toBeVisible();
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(getRows(page, /Score 96/)).toBeVisible();
});

test('the list follows a filter before it is confirmed', async ({ page }) => {
  await launchApp(page);
  await pressButtons(page, 'Impact filter');
  await page.getByRole('radio', { name: '85+' }).click();

  await expect(getRows(page)).toHaveCount(2);
});

test('closing the filter sheet restores the previous filters', async ({ page }) => {
  await launchApp(page);
  await applyFilter(page, 'Impact', '70+');
  await pressButtons(page, 'Impact filter');
  await page.getByRole('radio', { name: '85+' }).click();
  await page.getByRole('button', { name: 'Impact filter, 85+' }).waitFor();

  await pressButtons(page, 'Close');

  await expect(page.getByRole('button', { name: 'Impact filter, 70+' })).toBeVisible();
});

test.describe('a long list', () => {
  const rows = ['2027-06-13', '2027-06-14'].flatMap((date) =>
    Array.from({ length: 60 }, (_, index) =>
      buildPortalRow({ date, event_id: String(100 + index), event_name: `Group ${index} Parade` }),
    ),
  );

  test.beforeEach(async ({ page }) => {
    await launchApp(page, { portal: await servePortal(page, rows) });
    await scrollUntilVisible(page, getRows(page, 'Group 59 Parade'));
  });

  test('keeps its position under Detail', async ({ page }) => {
    await getRows(page, 'Group 59 Parade').click();
    await pressButtons(page, 'Back');

    await expect(getRows(page, 'Group 59 Parade')).toBeInViewport();
  });

  test('starts from its top on another day', async ({ page }) => {
    await scrollBy(page, -50);
    await selectDay(page, 'Monday');

    await expect(getRows(page, 'Group 0 Parade')).toBeInViewport();
  });

  test('scrolls to its end on another day', async ({ page }) => {
    await scrollBy(page, -50);
    await selectDay(page, 'Monday');
    await page.getByRole('region', { name: 'Monday' }).waitFor();

    await scrollUntilVisible(page, getRows(page, /^Score 78, Group 59 Parade/));

    expect((await listRowLabels(page)).at(-1)).toContain('Group 59 Parade');
  });
});

test('an event of the night before leaves the list and the ruler when it ends', async ({
  page,
}) => {
  const rows = [
    buildPortalRow({
      date: '2027-06-12',
      start: '20:00',
      end_date_time: '2027-06-13T02:00:00.000',
    }),
    buildPortalRow({ event_id: '2', event_name: 'Lantern Parade' }),
  ];
  await page.clock.install();
  await launchApp(page, { now: '2027-06-13T01:58', portal: await servePortal(page, rows) });
  await getRows(page, /Score 96, Harbor Day Parade/).waitFor();

  await page.clock.fastForward('03:00');

  await expect(getRows(page, 'Harbor Day Parade')).toBeHidden();
  await expect(page.getByRole('img', { name: 'Top score 93' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Sunday, top score 93' })).toBeVisible();
});

test('the routine group opens at the end of the list', async ({ page }) => {
  await launchApp(page);
  await getRows(page).first().waitFor();
  const toggle = page.getByRole('button', { name: /\d+ routine permits/ });
  await scrollUntilVisible(page, toggle);
  await expect(getRows(page, 'Softball')).toBeHidden();

  await toggle.click();

  await expect(getRows(page, 'Softball')).toBeVisible();
});

test('the week strip hides on scrolling down and returns on scrolling up', async ({ page }) => {
  await launchApp(page);
  await getRows(page).first().waitFor();
  const weekStrip = page.getByRole('tablist', { name: 'Day' });

  await scrollBy(page, 300);
  await expect(weekStrip).not.toBeInViewport();
  await scrollBy(page, -50);
  await expect(weekStrip).toBeInViewport();
});

test('search finds a routine permit by its park', async ({ page }) => {
  await launchApp(page);
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('juniper valley');

  await expect(getRows(page, /Softball.*Juniper Valley Park/).first()).toBeVisible();
});

test('a failing portal keeps the cached list and shows the banner', async ({ page }) => {
  await launchApp(page);
  await getRows(page).first().waitFor();

  await launchApp(page, { now: '2027-06-13T14:00', portal: await servePortal(page, 503) });

  await expect(page.getByText('Last updated 07:02')).toBeVisible();
  await expect(getRows(page, /Score 96/)).toBeVisible();
});

test('a first load that failed succeeds on "Try again"', async ({ page }) => {
  await launchApp(page, { portal: await servePortal(page, 400) });
  await page.getByText('The city’s permits didn’t load').waitFor();

  await servePortal(page, [buildPortalRow()]);
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(getRows(page, 'Harbor Day Parade')).toBeVisible();
});

test('the date rolls over at New York midnight while the app is open', async ({ page }) => {
  await page.clock.install();
  await launchApp(page, { now: '2027-06-13T23:58' });
  await page.getByText('June 13 · Today').waitFor();

  await page.clock.fastForward('03:00');

  await expect(page.getByText('June 14 · Today')).toBeVisible();
});

for (const timezoneId of ['Asia/Tokyo', 'America/Los_Angeles']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    for (const time of ['00:30', '23:30']) {
      test(`at ${time} in New York the app shows New York's date and times`, async ({ page }) => {
        await launchApp(page, { now: `2027-06-13T${time}` });

        await expect(page.getByText('June 13 · Today')).toBeVisible();
        await expect(getRows(page, /Score 96.*11:00 AM – 5:00 PM/)).toBeVisible();
        await expect(page.getByRole('img', { name: 'Sunrise 5:24 AM' })).toBeVisible();
      });
    }
  });
}
