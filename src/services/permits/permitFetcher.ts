import type { IsoDate } from '@/lib/time/isoDate';

export type PermitFetcher = {
  /**
   * The unvalidated portal rows that start in the week from `firstDate`, or start earlier and end
   * on or after it. Rejects unless every row arrived.
   */
  fetchRows: (firstDate: IsoDate) => Promise<unknown[]>;
};
