import type { Category } from '@/lib/permits/category';
import type { Permit } from '@/lib/permits/permit';
import { DAY_MS } from '@/lib/time/duration';
import { memoize } from '@/utils/memoize';

import { getTypeRule, type TypeRule } from './rules';
import {
  BOOKING_CODE_TERMS,
  isPlaceholderName,
  RENTAL_LOCATION_TERMS,
  STANDBY_TERMS,
} from './vocabulary';

export type Classification = { category: Category; isRoutine: boolean };

type NameClassification = Classification & {
  /** Neither the type nor the name says what the event is. */
  isUndecided: boolean;
};

const MAX_EVENT_MS = 45 * DAY_MS;
/** A ceremony that lasts longer is a stall or a display. */
const MAX_CEREMONY_MS = 7 * DAY_MS;

function classifyName(rule: TypeRule, nameKey: string): NameClassification {
  const outcome = rule.nameRules?.find(([terms]) => terms.test(nameKey))?.[1];
  const isUndecided = outcome === undefined && rule.isOpenBooking === true;
  const isUnnamedBooking =
    rule.isOpenBooking === true &&
    (isPlaceholderName(nameKey) || (isUndecided && BOOKING_CODE_TERMS.test(nameKey)));

  if (outcome === 'routine' || isUnnamedBooking) {
    return { category: 'other', isRoutine: true, isUndecided: false };
  }
  return {
    category: outcome ?? rule.category,
    isRoutine: rule.isRoutine ?? STANDBY_TERMS.test(nameKey),
    isUndecided,
  };
}

function isLongRunning({ startMs, endMs }: Permit, category: Category): boolean {
  const maxDurationMs = category === 'ceremony' ? MAX_CEREMONY_MS : MAX_EVENT_MS;
  return endMs !== null && endMs - startMs > maxDurationMs;
}

/** Returns a function that classifies a permit, and each distinct type and name only once. */
export function createClassifier(): (permit: Permit) => Classification {
  const getNameClassifier = memoize((eventTypeKey: string) =>
    memoize((nameKey: string) => classifyName(getTypeRule(eventTypeKey), nameKey)),
  );

  return (permit) => {
    const classify = getNameClassifier(permit.eventType.key);
    const { category, isRoutine, isUndecided } = classify(permit.name.key);
    return {
      category,
      isRoutine:
        isRoutine ||
        isLongRunning(permit, category) ||
        (isUndecided && RENTAL_LOCATION_TERMS.test(permit.location.key)),
    };
  };
}
