import { expect, type Page, type Request } from '@playwright/test';

import { FAKE_POSITION } from '../test/fakes/fakeLocation';
import { getRows, launchApp, openTab, test } from './support/app';
import { openDetail } from './support/detail';
import { API_URL, APP_URL } from './support/environment';
import { openMap } from './support/map';
import { openPaywall } from './support/paywall';
import { starRow } from './support/plan';
import { buildPortalRow, servePortal } from './support/portal';
import { pressButtons } from './support/pressButtons';

const NOTE = 'Meet Ondine at the hydrant';
const CAPTION = 'Confetti everywhere';
const PLANNED_ROW = buildPortalRow({ event_id: '918273645', event_name: 'Harbor Day Parade' });
const OTHER_ROW = buildPortalRow({
  event_id: '900002',
  event_name: 'Lantern Festival',
  event_location: 'BROADWAY between WEST 34 STREET and WEST 42 STREET',
});
/** No geocoder finds this location, so it is due for another attempt a week later. */
const PLANNED_UNMAPPED_ROW = buildPortalRow({
  event_id: '918273646',
  event_name: 'Kite Parade',
  event_location: 'Location to be announced',
});
const LATER_ROW = buildPortalRow({
  date: '2027-06-27',
  event_name: 'Midsummer Parade',
  event_location: 'MULBERRY STREET between CANAL STREET and BROOME STREET',
});

async function completeOnboarding(page: Page): Promise<void> {
  await pressButtons(page, 'Get started', 'Use my location', 'Turn on notifications');
  await expect(getRows(page, PLANNED_ROW.event_name)).toHaveAccessibleName(/\d km/);
}

async function setHomePointFromGps(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButtons(page, 'Home point', 'Use current location');
  await expect(page.getByRole('heading', { name: 'Home point' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Home point, Saved location' })).toBeVisible();
}

async function shareCard(page: Page): Promise<void> {
  await openDetail(page, PLANNED_ROW.event_name);
  await pressButtons(page, 'Share card');
  await page.getByRole('textbox', { name: 'Caption' }).fill(CAPTION);
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await expect.poll(() => page.evaluate('services.sharing.shares.length')).toBe(1);
  await pressButtons(page, 'Close');
  await page.getByRole('textbox', { name: 'Caption' }).waitFor({ state: 'hidden' });
  await pressButtons(page, 'Back');
}

async function purchasePro(page: Page): Promise<void> {
  await openPaywall(page);
  await pressButtons(page, 'Subscribe');
  await expect(page.getByRole('slider', { name: 'Alert radius' })).toBeVisible();
}

/** Uses every feature that holds personal data, then relaunches after the planned permits' week. */
async function runScenario(page: Page): Promise<void> {
  const portal = await servePortal(page, [PLANNED_ROW, OTHER_ROW, PLANNED_UNMAPPED_ROW]);
  await launchApp(page, { onboarded: false, portal });
  await completeOnboarding(page);
  await starRow(page, PLANNED_ROW.event_name, NOTE);
  await starRow(page, PLANNED_UNMAPPED_ROW.event_name);
  await shareCard(page);
  await openMap(page);
  await pressButtons(page, 'Show my location');
  await setHomePointFromGps(page);
  await purchasePro(page);

  await servePortal(page, [LATER_ROW]);
  await launchApp(page, { portal, location: 'granted', now: '2027-06-27T07:02' });
  await expect(getRows(page, LATER_ROW.event_name)).toHaveAccessibleName(/\d km/);
  await openTab(page, 'Plan');
  await pressButtons(page, '2 past assignments');
  await expect(page.getByText(NOTE)).toBeVisible();
}

function getEndpoint(request: Request): string {
  const { origin, pathname } = new URL(request.url());
  return `${request.method()} ${origin}${pathname}`;
}

function isBundleRequest(request: Request): boolean {
  return request.url().startsWith(APP_URL) && !['fetch', 'xhr'].includes(request.resourceType());
}

function serializeRequest(request: Request): string {
  const { pathname, searchParams } = new URL(request.url());
  return JSON.stringify([pathname, [...searchParams], request.headers(), request.postData()]);
}

function listGeocodedTexts(request: Request): string[] {
  if (!request.url().endsWith('/v1/geocode/batch')) return [];
  return request.postDataJSON().queries.map(({ text }: { text: string }) => text);
}

test('no request carries the position, a note or the plan', async ({ page, context }) => {
  const requests: Request[] = [];
  context.on('request', (request) => requests.push(request));

  await runScenario(page);

  const dataRequests = requests.filter((request) => !isBundleRequest(request));
  expect([...new Set(dataRequests.map(getEndpoint))].sort()).toEqual([
    `GET ${APP_URL}/portal/resource/tvpp-9vvx.json`,
    `GET ${API_URL}/v1/entitlement`,
    `POST ${API_URL}/v1/geocode/batch`,
  ]);

  const sentText = requests.map(serializeRequest).join('\n');
  for (const personalText of [
    ...Object.values(FAKE_POSITION).map((degrees) => String(degrees).slice(0, -2)),
    NOTE,
    CAPTION,
    ...[PLANNED_ROW, PLANNED_UNMAPPED_ROW].flatMap((row) => [row.event_id, row.event_name]),
  ]) {
    expect(sentText).not.toContain(personalText);
  }

  // Each location is sent once, with its own week, whether or not it is planned.
  expect(requests.flatMap(listGeocodedTexts).sort()).toEqual(
    [PLANNED_ROW, OTHER_ROW, PLANNED_UNMAPPED_ROW, LATER_ROW]
      .map((row) => row.event_location)
      .sort(),
  );
});
