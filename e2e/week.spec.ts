import { expect } from '@playwright/test';

import { listPendingAlerts } from './support/alerts';
import { getRows, launchApp, openTab, selectDay, test } from './support/app';
import { openDetail } from './support/detail';
import { starRow } from './support/plan';
import { buildPortalRow, servePortal } from './support/portal';
import { pressButtons } from './support/pressButtons';

const PARADE = 'Harbor Day Parade';
const NOTE = 'Start at 44th Street with the 35 mm.';
const PERMIT_ROWS = [
  buildPortalRow({ event_id: '1', event_name: 'Lantern March', date: '2027-06-14' }),
  buildPortalRow({ event_id: '2', event_name: PARADE, date: '2027-06-19' }),
  buildPortalRow({ event_id: '3', event_name: 'Midsummer Parade', date: '2027-07-24' }),
];

test('a new user installs, plans a Saturday, goes offline, subscribes and lapses', async ({
  page,
}) => {
  const portal = await servePortal(page, PERMIT_ROWS);
  const launchAt = (now: string, offline = false) =>
    launchApp(page, { portal, now, offline, onboarded: false });
  const expectHighAlerts = () => expect.poll(() => listPendingAlerts(page, 'high'));

  await test.step('Monday: install and allow both permissions', async () => {
    await launchAt('2027-06-14T07:30');
    await pressButtons(page, 'Get started', 'Use my location', 'Turn on notifications');

    await expect(getRows(page, 'Lantern March')).toContainText(/\d\skm/);
  });

  await test.step('Monday: plan Saturday with a note', async () => {
    await selectDay(page, 'Saturday');
    await starRow(page, PARADE, NOTE);
    await openTab(page, 'Plan');

    await expect(getRows(page, PARADE)).toContainText(NOTE);
  });

  await test.step('Wednesday: read the list and the note offline', async () => {
    await launchAt('2027-06-16T08:15', true);
    await expect(page.getByText('Last updated')).toBeVisible();
    await selectDay(page, 'Saturday');
    await openDetail(page, PARADE);

    await expect(page.getByRole('button', { name: 'Your note' })).toContainText(NOTE);
  });

  await test.step('Friday: subscribe and get an alert for Saturday', async () => {
    await launchAt('2027-06-18T19:00');
    await openTab(page, 'Settings');
    await pressButtons(page, 'Upgrade');
    await page.getByRole('radio', { name: 'Monthly' }).click();
    await pressButtons(page, 'Subscribe');

    await expectHighAlerts().toEqual([
      { title: `Top tier at 12:00 PM: ${PARADE}`, time: '2027-06-19 11:00' },
    ]);
  });

  await test.step('Five weeks later: Pro has lapsed and the note remains', async () => {
    await launchAt('2027-07-24T07:30');
    await expect(getRows(page, 'Midsummer Parade')).toBeVisible();
    await openTab(page, 'Settings');
    await expect(page.getByRole('button', { name: 'Your Pro plan has ended' })).toBeVisible();
    await expectHighAlerts().toEqual([]);

    await openTab(page, 'Plan');
    await pressButtons(page, '1 past assignment');
    await expect(getRows(page, PARADE)).toContainText(NOTE);
  });
});
