import pRetry from 'p-retry';

import { addDays, type IsoDate, WEEK_DAY_COUNT } from '@/lib/time/isoDate';

import type { PermitFetcher } from './permitFetcher';

type SocrataOptions = { baseUrl: string; appToken?: string };

/** "NYC Permitted Event Information". */
const DATASET_PATH = '/resource/tvpp-9vvx.json';
const TIMEOUT_MS = 15_000;
const RETRY_COUNT = 2;
/** Small enough that parsing one page does not block the JavaScript thread noticeably. */
export const PAGE_ROW_COUNT = 2_500;
/** 25 times the busiest known week; stops the paging when a proxy ignores `$offset`. */
const MAX_ROW_COUNT = 200_000;
/** Still processing, throttled, and temporarily unavailable. */
const RETRYABLE_STATUSES = [202, 429, 503];

class PortalStatusError extends Error {
  constructor(readonly status: number) {
    super(`The permit portal answered with status ${status}`);
  }
}

/** The portal's timestamps are New York wall-clock times, and it rejects a UTC offset. */
function buildPageQuery(firstDate: IsoDate, offset: number): string {
  const weekStart = `'${firstDate}T00:00:00'`;
  const weekEnd = `'${addDays(firstDate, WEEK_DAY_COUNT)}T00:00:00'`;
  return Object.entries({
    $where: `start_date_time < ${weekEnd} AND (start_date_time >= ${weekStart} OR end_date_time > ${weekStart})`,
    $order: 'start_date_time, :id',
    $limit: PAGE_ROW_COUNT,
    $offset: offset,
  })
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
}

async function fetchPage(url: string, headers: Record<string, string>): Promise<unknown[]> {
  const response = await fetch(url, { headers, signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (response.status !== 200) throw new PortalStatusError(response.status);
  const body: unknown = await response.json();
  if (!Array.isArray(body)) throw new Error('The permit portal response is not a JSON array');
  return body;
}

export function createSocrataPermitFetcher({ baseUrl, appToken }: SocrataOptions): PermitFetcher {
  const datasetUrl = baseUrl.replace(/\/$/, '') + DATASET_PATH;
  const headers: Record<string, string> = appToken ? { 'X-App-Token': appToken } : {};

  return {
    async fetchRows(firstDate) {
      const rows: unknown[] = [];
      while (rows.length < MAX_ROW_COUNT) {
        const url = `${datasetUrl}?${buildPageQuery(firstDate, rows.length)}`;
        const page = await pRetry(() => fetchPage(url, headers), {
          retries: RETRY_COUNT,
          shouldRetry: ({ error }) =>
            error instanceof PortalStatusError && RETRYABLE_STATUSES.includes(error.status),
        });
        rows.push(...page);
        if (page.length < PAGE_ROW_COUNT) return rows;
      }
      throw new Error(`The permit portal returned ${MAX_ROW_COUNT} rows or more for one week`);
    },
  };
}
