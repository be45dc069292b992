/** 0.12345 gives "12.35%". */
export function formatPercent(fraction: number): `${number}%` {
  return `${Math.round(fraction * 10_000) / 100}%`;
}
