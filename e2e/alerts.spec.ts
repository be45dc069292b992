import { expect, type Page } from '@playwright/test';

import fixtureRows from '../dev/fixtures/permits.json';
import { listPendingAlerts, pressAlert } from './support/alerts';
import { getRows, launchApp, openTab, selectDay, test } from './support/app';
import { servePortal } from './support/portal';

const FESTIVAL_NAME = 'Jackson Heights Festival of Nations';
const FESTIVAL_ALERT_ID = 'high:700116_2027-06-14';

/** Tomorrow: an 88 about 3 km from Wall Street, and a 90 about 12 km from it. */
async function launchWithNearAndFarEvents(page: Page) {
  const rows = fixtureRows.filter(({ event_id }) => ['700115', '700116'].includes(event_id));
  const portal = await servePortal(page, rows);
  await launchApp(page, { portal, pro: true, home: true });
  await selectDay(page, 'Monday');
  await expect(getRows(page, /Score 88,.* 3\.\d k/)).toBeVisible();
  await expect(getRows(page, /Score 90,.* 12 k/)).toBeVisible();
}

function expectAlertCount(page: Page, kind: string) {
  return expect.poll(async () => (await listPendingAlerts(page, kind)).length);
}

test('acceptance 9: only the top-tier event within the radius gets an alert', async ({ page }) => {
  await launchWithNearAndFarEvents(page);

  await expect
    .poll(() => listPendingAlerts(page, 'high'))
    .toEqual([
      { title: 'Top tier at 11:00 AM: Village Book and Print Fair', time: '2027-06-14 10:00' },
    ]);
});

test('acceptance 11: a starred assignment has one reminder until it is removed', async ({
  page,
}) => {
  await launchApp(page);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Day-before reminder' }).click();
  await openTab(page, 'Today');
  await selectDay(page, 'Monday');
  await getRows(page, FESTIVAL_NAME).click();
  await page.getByRole('button', { name: 'add to plan' }).click();

  await expect
    .poll(() => listPendingAlerts(page, 'reminder'))
    .toEqual([{ title: `Tomorrow: ${FESTIVAL_NAME}`, time: '2027-06-13 20:00' }]);

  await page.getByRole('button', { name: 'remove from plan' }).click();
  await expectAlertCount(page, 'reminder').toBe(0);
});

test('a wider radius and a shorter lead time reschedule the alerts', async ({ page }) => {
  await launchWithNearAndFarEvents(page);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: '15 min before' }).click();
  await page.getByRole('slider', { name: 'Alert radius' }).click();

  await expect
    .poll(() => listPendingAlerts(page, 'high'))
    .toMatchObject([
      { time: '2027-06-14 10:45' },
      { title: expect.stringContaining(FESTIVAL_NAME) },
    ]);
});

test('a press on the brief opens its day from another screen', async ({ page }) => {
  await launchApp(page);
  await expectAlertCount(page, 'brief').toBe(6);
  await getRows(page).first().click();
  await pressAlert(page, 'brief:2027-06-15');

  await expect(page.getByRole('heading', { name: 'Tuesday' })).toBeVisible();
  await expect(getRows(page, 'Tenants March for Fair Rents')).toBeVisible();
});

test('a press that launches the app opens Detail, above its day', async ({ page }) => {
  await launchApp(page, { pro: true });
  await expectAlertCount(page, 'high').toBeGreaterThan(0);
  await launchApp(page, { pressed: FESTIVAL_ALERT_ID });

  await expect(page.getByRole('heading', { name: FESTIVAL_NAME })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Monday' })).toBeVisible();
});

test('no alert is scheduled for after the subscription expires', async ({ page }) => {
  // The scenario's subscription lasts 30 days, until 07:02 on July 13.
  await launchApp(page, { pro: true, loading: true });
  await launchApp(page, { now: '2027-07-12T07:02' });

  await expect
    .poll(async () => (await listPendingAlerts(page, 'high')).map(({ time }) => time.slice(0, 10)))
    .toEqual(['2027-07-12', '2027-07-12']);
});
