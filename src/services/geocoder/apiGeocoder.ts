import * as z from 'zod/mini';

import { createApiClient } from '@/api/apiClient';
import { type GeocodeQuery, type GeocodeResult, geocodeResultSchema } from '@/lib/geo/geocode';

import type { Geocoder } from './geocoder';

const BATCH_TIMEOUT_MS = 15_000;
const ADDRESS_TIMEOUT_MS = 8_000;

// The server's limits.
const MAX_TEXT_LENGTH = 4_000;
const MAX_QUERY_COUNT = 500;
/** A character is at most 3 bytes of UTF-8, so a body of this length is under 1 MiB. */
const MAX_BODY_LENGTH = 340_000;

const batchResponseSchema = z.object({ results: z.array(z.nullable(geocodeResultSchema)) });

const addressResponseSchema = z.object({
  candidates: z.array(z.object({ label: z.string(), lat: z.number(), lon: z.number() })),
});

function isWithinTextLimit({ locationText }: GeocodeQuery): boolean {
  return locationText.length <= MAX_TEXT_LENGTH;
}

function parseResponse<Body>(
  { data, response }: { data?: unknown; response: Response },
  schema: z.ZodMiniType<Body>,
): Body {
  if (!response.ok) throw new Error(`The geocoder answered with status ${response.status}`);
  return schema.parse(data);
}

export function createApiGeocoder(apiUrl: string): Geocoder {
  const client = createApiClient(apiUrl);

  /** Halves `queries` until each request is within the server's limits. */
  async function postBatch(queries: GeocodeQuery[]): Promise<(GeocodeResult | null)[]> {
    if (queries.length === 0) return [];
    const body = {
      queries: queries.map(({ locationText, borough, facilityIds }) => ({
        text: locationText,
        borough,
        facilityIds,
      })),
    };

    if (queries.length > MAX_QUERY_COUNT || JSON.stringify(body).length > MAX_BODY_LENGTH) {
      if (queries.length === 1) return [null];
      const middleIndex = Math.ceil(queries.length / 2);
      return [
        ...(await postBatch(queries.slice(0, middleIndex))),
        ...(await postBatch(queries.slice(middleIndex))),
      ];
    }

    const signal = AbortSignal.timeout(BATCH_TIMEOUT_MS);
    const response = await client.POST('/v1/geocode/batch', { body, signal });
    const { results } = parseResponse(response, batchResponseSchema);
    if (results.length !== queries.length) {
      throw new Error(`The geocoder gave ${results.length} results for ${queries.length} queries`);
    }
    return results;
  }

  return {
    async geocodeLocations(queries) {
      // One text over the limit would fail its whole batch, so it counts as not found.
      const sentQueries = queries.filter(isWithinTextLimit);
      const results = await postBatch(sentQueries);
      const resultByQuery = new Map(sentQueries.map((query, index) => [query, results[index]]));
      return queries.map((query) => resultByQuery.get(query) ?? null);
    },
    async searchAddress(text) {
      const signal = AbortSignal.timeout(ADDRESS_TIMEOUT_MS);
      const response = await client.POST('/v1/geocode/address', { body: { text }, signal });
      return parseResponse(response, addressResponseSchema).candidates;
    },
  };
}
