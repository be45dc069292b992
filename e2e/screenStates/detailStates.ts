import type { Page } from '@playwright/test';

import type { Scenario } from '../support/app';
import {
  openDetail,
  openMissingDetail,
  openPermitDetail,
  scrollToSection,
} from '../support/detail';
import type { ScreenState } from './screenState';

const PARADE = 'Five Boroughs Heritage Parade';
const FESTIVAL = 'Little Italy Lantern Festival';
const STREET_LIGHT = 'Light on this street';

function buildState(
  name: string,
  rowName: string,
  scenario: Scenario = {},
  prepare?: (page: Page) => Promise<unknown>,
): ScreenState {
  return {
    name,
    scenario: { home: true, ...scenario },
    open: async (page) => {
      await openDetail(page, rowName);
      await prepare?.(page);
    },
  };
}

/** `loading` keeps the first launch from caching the sample week. */
function buildPermitState(
  name: string,
  fields: Record<string, string>,
  section?: string | RegExp,
): ScreenState {
  return {
    name,
    scenario: { loading: true },
    open: async (page) => {
      const fontScale = new URL(page.url()).searchParams.get('fontScale') ?? false;
      await openPermitDetail(page, fields, { fontScale });
      if (section) await scrollToSection(page, section);
    },
  };
}

export const DETAIL_STATES: ScreenState[] = [
  buildState('detail', PARADE),
  buildState('detail-street-image', FESTIVAL, { streetImage: 'drawn' }, (page) =>
    page.getByRole('img', { name: /^Street view/ }).waitFor(),
  ),
  buildState('detail-static-map', PARADE, { staticMap: 'drawn', hour24: true }, (page) =>
    page.getByRole('img', { name: /^Map of/ }).waitFor(),
  ),
  buildState('detail-note', FESTIVAL, { now: '2027-06-13T16:30' }, async (page) => {
    await page.getByRole('button', { name: 'Add note' }).click();
    await page.getByRole('textbox').fill('35 mm from the corner of Grand. Find the brass band.');
    await page.getByRole('button', { name: 'Done' }).click();
  }),
  buildState('detail-calendar-denied', PARADE, { calendar: 'denied' }, (page) =>
    page.getByRole('button', { name: 'Add to calendar' }).click(),
  ),
  buildState('detail-street-light', PARADE, {}, (page) => scrollToSection(page, STREET_LIGHT)),
  buildState('detail-location', PARADE, {}, (page) => scrollToSection(page, /^Where$/)),
  buildState('detail-permits', PARADE, {}, (page) => scrollToSection(page, /^Other permits/)),
  buildPermitState('detail-golden-overlap', { date: '2027-03-28', start: '16:00', end: '19:00' }),
  buildPermitState(
    'detail-manhattanhenge',
    {
      date: '2026-05-29',
      start: '18:00',
      end: '21:00',
      event_location: 'EAST   44 STREET between MADISON AVENUE and 5 AVENUE',
    },
    STREET_LIGHT,
  ),
  buildPermitState(
    'detail-night',
    { start: '22:30', end_date_time: '2027-06-14T02:00:00.000' },
    /^Light$/,
  ),
  buildPermitState('detail-unknown-end', { start: '09:30', end: '09:30' }),
  buildPermitState('detail-multi-day', {
    event_name:
      'The Greater Flatbush & Prospect Lefferts Gardens Summer Heritage, Music and Street Food Festival',
    start_date_time: '2027-06-12T10:00:00.000',
    end_date_time: '2027-06-15T20:00:00.000',
  }),
  buildPermitState(
    'detail-not-mapped',
    { event_location: 'Location to be announced' },
    'Where the sun is',
  ),
  {
    name: 'detail-no-longer-listed',
    open: async (page) => {
      await openMissingDetail(page, '2027-06-14');
      await page.getByText('This assignment is no longer listed').waitFor();
    },
  },
  {
    name: 'detail-passed',
    open: async (page) => {
      await openMissingDetail(page, '2027-06-10');
      await page.getByText('This assignment has passed').waitFor();
    },
  },
];
