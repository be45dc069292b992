import type { Page } from '@playwright/test';

import { APP_URL } from './environment';

type RowOptions = { date?: string; start?: string; end?: string } & Record<string, string>;

/** A full-closure parade from 12:00 to 15:00 in the portal's shape, with `fields` applied. */
export function buildPortalRow({
  date = '2027-06-13',
  start = '12:00',
  end = '15:00',
  ...fields
}: RowOptions = {}) {
  return {
    event_id: '900001',
    event_name: 'Harbor Day Parade',
    event_type: 'Parade',
    event_agency: 'Police Department',
    event_borough: 'Manhattan',
    event_location: '5 AVENUE between EAST 44 STREET and EAST 79 STREET',
    street_closure_type: 'Full Street Closure',
    start_date_time: `${date}T${start}:00.000`,
    end_date_time: `${date}T${end}:00.000`,
    ...fields,
  };
}

/** Answers the real fetcher with `rows`, or with an HTTP status. Returns the `portal` parameter. */
export async function servePortal(page: Page, response: unknown[] | number): Promise<string> {
  const portalUrl = `${APP_URL}/portal`;
  await page.route(`${portalUrl}/**`, (route) => {
    if (typeof response === 'number') return route.fulfill({ status: response });
    const query = new URL(route.request().url()).searchParams;
    const offset = Number(query.get('$offset'));
    return route.fulfill({ json: response.slice(offset, offset + Number(query.get('$limit'))) });
  });
  return portalUrl;
}
