import type { Page } from '@playwright/test';

import { getRows, launchApp, openTab, selectDay } from '../support/app';
import { openPermitDetail } from '../support/detail';
import { openShare, relaunchIntoPlan, starRow, writeNote } from '../support/plan';
import { buildPortalRow, servePortal } from '../support/portal';
import type { ScreenState } from './screenState';

const FESTIVAL = {
  event_name: 'Jackson Heights Mela',
  event_type: 'Street Festival',
  event_borough: 'Queens',
  end: '20:30',
};
const CONCERT = {
  event_id: '3',
  event_name: 'Summer Jazz Concert',
  event_type: 'Special Event',
  date: '2027-06-14',
  end: '22:00',
};
const SAME_DAY_ROWS = [
  buildPortalRow({ start: '11:00' }),
  buildPortalRow({ ...FESTIVAL, event_id: '2' }),
];
const MARKET_ROW = buildPortalRow({
  event_id: '4',
  event_name: 'Strawberry Market',
  event_type: 'Farmers Market',
  date: '2027-06-14',
});

const LONG_NAME =
  'The 125th Annual Feast and Procession of Our Lady of Mount Carmel and San Paolino di Nola, Brooklyn';
const RIGHT_TO_LEFT_CAPTION =
  'نلتقي عند الشارع الرابع والسبعين عندما يتحول الضوء إلى اللون الذهبي 📷🌇 أحضروا عدسة واسعة وبطارية إضافية ولا تتأخروا';

/** Stars four permits, and then the city moves one and withdraws another. */
async function openChangedPlan(page: Page, now = '2027-06-13T07:02') {
  const portal = await servePortal(page, [
    ...SAME_DAY_ROWS,
    MARKET_ROW,
    buildPortalRow({ ...CONCERT, start: '19:00' }),
  ]);
  await launchApp(page, { portal, now: '2027-06-13T00:30' });
  await starRow(page, 'Harbor Day', 'Start at the formation blocks. 35 mm.');
  await starRow(page, 'Mela');
  await selectDay(page, 'Monday');
  await starRow(page, 'Jazz');
  await starRow(page, 'Strawberry');
  await relaunchIntoPlan(page, [...SAME_DAY_ROWS, buildPortalRow({ ...CONCERT, start: '18:00' })], {
    now,
    home: true,
  });
  await getRows(page, 'No longer listed').waitFor();
}

async function openCaptionedShare(page: Page, caption: string, fields: Record<string, string>) {
  await openShare(page, fields);
  await page.getByRole('textbox', { name: 'Caption' }).fill(caption);
}

export const PLAN_STATES: ScreenState[] = [
  { name: 'plan', open: openChangedPlan },
  { name: 'plan-empty', open: (page) => openTab(page, 'Plan') },
  {
    name: 'plan-editing-undo',
    open: async (page) => {
      await openChangedPlan(page);
      await page.getByRole('button', { name: 'Edit plan' }).click();
      await page.getByRole('button', { name: 'Remove Harbor Day' }).click();
    },
  },
  {
    name: 'plan-past-days',
    open: async (page) => {
      await openChangedPlan(page, '2027-06-14T07:02');
      await page.getByRole('button', { name: '2 past assignments' }).click();
    },
  },
  {
    name: 'plan-note-sheet',
    open: async (page) => {
      await openPermitDetail(page);
      await writeNote(page, 'Start at the formation blocks. 35 mm.');
    },
  },
  {
    name: 'share',
    open: (page) => openCaptionedShare(page, 'Meet at 74th Street when the light turns.', FESTIVAL),
  },
  { name: 'share-no-instagram', open: (page) => openShare(page, {}, { instagram: 'missing' }) },
  {
    name: 'share-long-text',
    open: (page) => openCaptionedShare(page, RIGHT_TO_LEFT_CAPTION, { event_name: LONG_NAME }),
  },
  {
    name: 'share-photos-denied',
    open: async (page) => {
      await openShare(
        page,
        { event_name: 'Summer Jazz Concert', event_type: 'Special Event' },
        { instagram: 'denied' },
      );
      await page.getByRole('button', { name: 'Instagram' }).click();
      await page.getByText('Photos access is off').waitFor();
    },
  },
];
