import { expect, type Page } from '@playwright/test';

import type { FakeCalendar } from '../test/fakes/fakeCalendar';
import type { FakeSharing } from '../test/fakes/fakeSharing';
import { getRows, launchApp, scrollBy, test } from './support/app';
import { openDetail, openMissingDetail, openPermitDetail } from './support/detail';
import { API_URL } from './support/environment';

type RecordingWindow = Window & { services?: { calendar: FakeCalendar; sharing: FakeSharing } };

const PARADE = 'Five Boroughs Heritage Parade';
const MANHATTANHENGE_PERMIT = {
  date: '2026-05-29',
  start: '14:00',
  end: '21:00',
  event_location: 'EAST   44 STREET between MADISON AVENUE and 5 AVENUE',
};

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function listCalendarEvents(page: Page) {
  return page.evaluate(() => (window as RecordingWindow).services!.calendar.events);
}

test('acceptance 2: a new three-hour full-closure parade shows 60 + 15 + 3 + 15 = 93', async ({
  page,
}) => {
  await openPermitDetail(page);

  await expect(page.getByRole('img', { name: 'Score 93, Top tier' })).toBeVisible();
  await expect(page.getByText('60 + 15 + 3 + 15 = 93')).toBeVisible();
  for (const part of ['60Parade', '+15Closure', '+3Duration', '+15Rare']) {
    await expect(page.getByTestId('detail-scroll')).toContainText(part);
  }
});

test('acceptance 5: a relaunch in airplane mode shows the cached list and opens Detail', async ({
  page,
}) => {
  await launchApp(page);
  await expect(getRows(page, PARADE)).toBeVisible();
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await launchApp(page, { offline: true, now: '2027-06-13T14:00', streetImage: 'drawn' });

  await expect(page.getByText('Last updated 07:02')).toBeVisible();
  await openDetail(page, PARADE);
  await expect(page.getByRole('heading', { name: PARADE })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Parade illustration' })).toBeVisible();
});

test('acceptance 6: without street imagery the image slot shows a static map', async ({ page }) => {
  await openPermitDetail(page, {}, { staticMap: 'drawn' });

  await expect(page.getByRole('img', { name: /^Map of 5th Ave/ })).toBeVisible();
});

test('acceptance 7: the timeline highlights the overlap from 18:40 to 19:00', async ({ page }) => {
  const permit = { date: '2027-03-28', start: '16:00', end: '19:00' };
  await openPermitDetail(page, permit, { hour24: true });

  await expect(page.getByText('The event is in golden hour 18:40 – 19:00.')).toBeVisible();
  const [startMinute, endMinute] = await page
    .getByTestId('timeline-overlap')
    .evaluate((highlight) => {
      const axis = highlight.parentElement!.getBoundingClientRect();
      const { left, right } = highlight.getBoundingClientRect();
      return [left, right].map((x) => Math.round((5 + (17 * (x - axis.left)) / axis.width) * 60));
    });
  expect([startMinute, endMinute]).toEqual([18 * 60 + 40, 19 * 60]);
});

test('acceptance 10: a free user adds to the calendar and shares with no paywall', async ({
  page,
}) => {
  await openPermitDetail(page);

  await getButton(page, 'Add to calendar').click();
  await expect(page.getByText('Added to your calendar')).toBeVisible();
  expect(await listCalendarEvents(page)).toMatchObject([
    { title: 'Harbor Day Parade', startMs: Date.parse('2027-06-13T12:00-04:00') },
  ]);

  await getButton(page, 'Share card').click();
  await getButton(page, 'Share').click();
  await expect
    .poll(() => page.evaluate(() => (window as RecordingWindow).services!.sharing.shares))
    .toHaveLength(1);
  await expect(page.getByText('Sidelight Pro')).toHaveCount(0);
});

test('a street image is preferred to the static map', async ({ page }) => {
  await openPermitDetail(page, {}, { streetImage: 'drawn', staticMap: 'drawn' });

  await expect(page.getByRole('img', { name: /^Street view of 5th Ave/ })).toBeVisible();
});

for (const streetImage of ['broken', 'error']) {
  test(`streetImage=${streetImage} falls back to the static map`, async ({ page }) => {
    await openPermitDetail(page, {}, { streetImage, staticMap: 'drawn' });

    await expect(page.getByRole('img', { name: /^Map of/ })).toBeVisible();
  });
}

test('two broken images leave the illustration', async ({ page }) => {
  await openPermitDetail(page, {}, { streetImage: 'broken', staticMap: 'broken' });
  await page.getByText('Light on this street').waitFor();

  await expect(page.getByTestId(/^hero-/)).toHaveCount(0);
  await expect(page.getByRole('img', { name: 'Parade illustration' })).toBeVisible();
});

test('a failed geocode shows the text, "Location not mapped" and the sun alone', async ({
  page,
}) => {
  await openPermitDetail(page, { event_location: 'Location to be announced' });

  await expect(page.getByText('Location not mapped')).toBeVisible();
  await expect(page.getByText('Location to be announced', { exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Where the sun is' })).toBeVisible();
});

test('the slider moves the sun', async ({ page }) => {
  await openPermitDetail(page, MANHATTANHENGE_PERMIT);
  await page.getByText('The sun is in line with the street').waitFor();
  await page.getByRole('slider').click({ position: { x: 60, y: 22 } });

  await expect(page.getByText('The north sidewalk faces the sun')).toBeVisible();
});

test('the shortcut moves the slider to Manhattanhenge', async ({ page }) => {
  await openPermitDetail(page, MANHATTANHENGE_PERMIT);
  await page.getByRole('button', { name: /^Show 8:1[234] PM/ }).click();

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^8:1[234] PM/);
});

test('a double tap opens one calendar sheet', async ({ page }) => {
  await openPermitDetail(page);
  await getButton(page, 'Add to calendar').dblclick();
  await page.getByText('Added to your calendar').waitFor();

  expect(await listCalendarEvents(page)).toHaveLength(1);
});

test('a calendar failure is reported', async ({ page }) => {
  await openPermitDetail(page, {}, { calendar: 'error' });
  await getButton(page, 'Add to calendar').click();

  await expect(page.getByText('Couldn’t open a calendar on this phone.')).toBeVisible();
});

test('a note is shown on Detail and reaches the calendar as typed', async ({ page }) => {
  const note = 'R&B #1, 100% "live"\nBring the 35';
  await openPermitDetail(page);
  await getButton(page, 'Add note').click();
  await page.getByRole('textbox').fill(note);
  await getButton(page, 'Done').click();
  await getButton(page, 'Add to calendar').click();

  await expect(page.getByRole('button', { name: /^Your note: R&B/ })).toBeVisible();
  expect((await listCalendarEvents(page))[0]?.notes).toContain(note);
});

test('the other permits of the event are listed', async ({ page }) => {
  await launchApp(page);
  await openDetail(page, PARADE);

  await expect(page.getByText('Central Park, Bandshell Plaza')).toBeVisible();
});

test('the back button works at the end of the page', async ({ page }) => {
  await openPermitDetail(page);
  await scrollBy(page, 5000);
  await expect(page.getByRole('heading', { name: 'Harbor Day Parade' })).toHaveCount(2);
  await getButton(page, 'Back').click();

  await expect(getRows(page)).toBeVisible();
});

test('a notification for a withdrawn assignment explains it and leads to the list', async ({
  page,
}) => {
  await launchApp(page);
  await openMissingDetail(page, '2027-06-13');
  await expect(page.getByText('This assignment is no longer listed')).toBeVisible();
  await getButton(page, 'See what’s on').click();

  await expect(getRows(page, PARADE)).toBeVisible();
});
