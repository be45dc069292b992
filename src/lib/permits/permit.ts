import type { IsoDate } from '@/lib/time/isoDate';

import type { EventTimes } from './assignment';
import type { Borough } from './borough';

/** A text without padding, and its match key for comparisons. */
export type PermitText = { text: string; key: string };

/** One valid portal row. */
export type Permit = EventTimes & {
  sourceId: string;
  name: PermitText;
  eventType: PermitText;
  agency: PermitText;
  location: PermitText;
  /** Null when the row has no closure. */
  closureType: PermitText | null;
  borough: Borough;
  facilityIds: string[];
  startDate: IsoDate;
};
