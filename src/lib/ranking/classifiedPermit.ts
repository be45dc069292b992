import { type Classification, createClassifier } from '@/lib/classification/classifier';
import type { Permit } from '@/lib/permits/permit';
import { createRowParser } from '@/lib/permits/rowParser';
import { formatEventName } from '@/lib/text/displayName';
import { createLocationLabeler } from '@/lib/text/locationLabel';
import { memoize } from '@/utils/memoize';

/** A permit with everything that depends on neither the date nor the other permits. */
export type ClassifiedPermit = Classification & {
  permit: Permit;
  displayName: string;
  locationLabel: string;
};

/** Returns a function that parses, classifies and labels a portal row; null if it is malformed. */
export function createRowClassifier(): (row: unknown) => ClassifiedPermit | null {
  const parseRow = createRowParser();
  const classifyPermit = createClassifier();
  const getDisplayName = memoize(formatEventName);
  const getLocationLabel = createLocationLabeler();

  return (row) => {
    const permit = parseRow(row);
    if (!permit) return null;
    const { category, isRoutine } = classifyPermit(permit);
    return {
      permit,
      category,
      isRoutine,
      displayName: getDisplayName(permit.name.text || permit.eventType.text || 'Permitted event'),
      locationLabel: getLocationLabel(permit.location.text),
    };
  };
}
