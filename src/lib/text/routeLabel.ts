/** Street names are in display form, so that two spellings of a street compare equal. */
export type Stretch = { street: string; from: string; to: string };

/** The assumed length, in blocks, of a stretch whose cross streets have no numbers. */
const UNNUMBERED_BLOCK_COUNT = 2;
/** "E 44th St". Only the numbers of two streets of the same type give a distance. */
const NUMBERED_STREET_PATTERN = /^(?:[A-Z][a-z]* )?(\d+)\w\w (\w+)$/;

function estimateBlockCount({ from, to }: Stretch): number {
  const [, fromNumber, fromType] = NUMBERED_STREET_PATTERN.exec(from) ?? [];
  const [, toNumber, toType] = NUMBERED_STREET_PATTERN.exec(to) ?? [];
  if (!fromNumber || fromType !== toType) return UNNUMBERED_BLOCK_COUNT;
  return Math.abs(Number(fromNumber) - Number(toNumber));
}

/**
 * A route's first stretch is often a formation block. The main street is the longest one, with
 * credit for each other stretch that ends on it.
 */
export function formatRoute(stretches: Stretch[], firstStretch: Stretch): string {
  const weightByStreet = new Map(stretches.map(({ street }) => [street, 0]));
  const addWeight = (street: string, weight: number): void => {
    const total = weightByStreet.get(street);
    if (total !== undefined) weightByStreet.set(street, total + weight);
  };
  for (const stretch of stretches) {
    addWeight(stretch.street, estimateBlockCount(stretch));
    addWeight(stretch.from, 1);
    addWeight(stretch.to, 1);
  }

  const otherCount = weightByStreet.size - 1;
  if (otherCount === 0) return formatSingleStreet(stretches, firstStretch);
  const [mainStreet] = [...weightByStreet].reduce((best, entry) =>
    entry[1] > best[1] ? entry : best,
  );
  return `${mainStreet} and ${otherCount} more ${otherCount === 1 ? 'street' : 'streets'}`;
}

/** Adjacent stretches read as one, from end to end; with a gap, only the street is named. */
function formatSingleStreet(stretches: Stretch[], { street }: Stretch): string {
  const ends = new Set<string>();
  const distinctStretches = new Map(
    stretches.map(({ from, to }) => [[from, to].sort().join(), [from, to]]),
  );
  for (const crossStreet of [...distinctStretches.values()].flat()) {
    if (!ends.delete(crossStreet)) ends.add(crossStreet);
  }
  return ends.size === 2 ? `${street}, ${[...ends].join(' to ')}` : street;
}
