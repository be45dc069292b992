import { expect, type Page } from '@playwright/test';

import { listOpenedSettings, listPendingAlerts } from './support/alerts';
import { applyFilter, launchApp, listRowLabels, openTab, type Scenario, test } from './support/app';

async function launchSettings(page: Page, scenario: Scenario = {}) {
  await launchApp(page, scenario);
  await openTab(page, 'Settings');
}

function getSwitch(page: Page, name: string) {
  return page.getByRole('switch', { name });
}

function getFilterChip(page: Page, facet: string) {
  return page.getByRole('button', { name: `${facet} filter` });
}

test('acceptance 12: saved filters are applied after a relaunch', async ({ page }) => {
  await launchSettings(page, { pro: true });
  await getSwitch(page, 'Saved filters').click();
  await openTab(page, 'Today');
  await applyFilter(page, 'Borough', 'Queens');
  await applyFilter(page, 'Impact', '70+');
  await launchApp(page);

  await expect(getFilterChip(page, 'Borough')).toContainText('Queens');
  await expect(getFilterChip(page, 'Impact')).toContainText('70+');
  expect(await listRowLabels(page)).toEqual([
    expect.stringContaining('Queens World Food Festival'),
  ]);
});

test('switching saved filters on saves the current ones', async ({ page }) => {
  await launchApp(page, { pro: true });
  await applyFilter(page, 'Borough', 'Queens');
  await openTab(page, 'Settings');
  await getSwitch(page, 'Saved filters').click();
  await launchApp(page);

  await expect(getFilterChip(page, 'Borough')).toContainText('Queens');
});

test('a lapse locks the Pro settings, and a new subscription restores them', async ({ page }) => {
  await launchApp(page, { pro: true });
  await applyFilter(page, 'Borough', 'Queens');
  await openTab(page, 'Settings');
  await getSwitch(page, 'Saved filters').click();
  await page.getByRole('radio', { name: '2 h before' }).click();

  await launchApp(page, { now: '2027-08-15T07:02' });
  await expect(getFilterChip(page, 'Borough')).toContainText('Borough');
  await openTab(page, 'Settings');
  await expect(page.getByText('Your Pro plan has ended')).toBeVisible();
  await expect(page.getByRole('slider')).toHaveCount(0);

  await launchApp(page, { now: '2027-08-15T07:02', pro: true });
  await expect(getFilterChip(page, 'Borough')).toContainText('Queens');
  await openTab(page, 'Settings');
  await expect(page.getByRole('radio', { name: '2 h before' })).toBeChecked();
});

test('a new brief time moves the briefs', async ({ page }) => {
  await launchSettings(page);
  await page.getByRole('button', { name: 'Morning brief time' }).click();
  await page.getByLabel('Set Morning brief time').fill('08:15');

  await expect(page.getByRole('button', { name: 'Morning brief time, 8:15 AM' })).toBeVisible();
  await expect
    .poll(async () => (await listPendingAlerts(page, 'brief'))[0]?.time)
    .toBe('2027-06-13 08:15');
});

test('switching the brief off cancels the briefs', async ({ page }) => {
  await launchSettings(page);
  await expect.poll(() => listPendingAlerts(page, 'brief')).toHaveLength(6);
  await getSwitch(page, 'Morning brief').click();

  await expect.poll(() => listPendingAlerts(page, 'brief')).toEqual([]);
});

test('switching high-priority alerts off closes the lead time', async ({ page }) => {
  await launchSettings(page, { pro: true });
  await expect(page.getByRole('radiogroup', { name: 'Lead time' })).toBeVisible();
  await getSwitch(page, 'High-priority alerts').click();

  await expect(page.getByRole('radiogroup', { name: 'Lead time' })).toHaveCount(0);
});

test('a switch asks for the permission that onboarding skipped', async ({ page }) => {
  await launchSettings(page, { notifications: 'undetermined' });
  await expect(getSwitch(page, 'Morning brief')).not.toBeChecked();
  await getSwitch(page, 'Morning brief').click();

  await expect(getSwitch(page, 'Morning brief')).toBeChecked();
  await expect.poll(() => listPendingAlerts(page, 'brief')).toHaveLength(6);
});

test('with notifications denied, each switch leads to the system settings', async ({ page }) => {
  await launchSettings(page, { pro: true, notifications: 'denied' });
  const rows = page.getByRole('button', { name: 'Enable in system settings' });
  await expect(rows).toHaveCount(3);
  await rows.first().click();

  expect(await listOpenedSettings(page)).toEqual(['permission']);
});

test('with exact alarms denied, a notice leads to their system setting', async ({ page }) => {
  await launchSettings(page, { inexact: true });
  await page.getByRole('button', { name: 'Allow' }).click();

  expect(await listOpenedSettings(page)).toEqual(['exactAlarm']);
});

test('the radius warns only while there is no home point', async ({ page }) => {
  const warning = page.getByText('Without a home point the radius is off');
  await launchSettings(page, { pro: true });
  await expect(warning).toBeVisible();

  await launchSettings(page, { home: true });
  await expect(page.getByRole('slider', { name: 'Alert radius' })).toBeVisible();
  await expect(warning).toHaveCount(0);
});
