import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

/** The rows of a `.json` or `.json.gz` export of the permit dataset. */
export function readPortalExport(path: string): unknown[] {
  let rows: unknown;
  try {
    const bytes = readFileSync(path);
    rows = JSON.parse((path.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString());
  } catch (error) {
    throw new Error(`Cannot read ${path} as JSON: ${(error as Error).message}`);
  }
  if (!Array.isArray(rows)) throw new Error(`${path} must contain a JSON array of permit rows`);
  return rows;
}
