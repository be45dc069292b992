import * as z from 'zod/mini';

import { createApiClient } from '@/api/apiClient';
import type { components } from '@/api/schema';

import type { EntitlementClient } from './entitlementClient';

const TIMEOUT_MS = 8_000;

/** A captive portal also answers 200, and its body must not read as "not Pro". */
const responseSchema: z.ZodMiniType<components['schemas']['Entitlement']> = z.object({
  pro: z.boolean(),
  productId: z.nullable(z.string()),
  expiresAt: z.nullable(z.iso.datetime({ offset: true })),
});

export function createApiEntitlementClient(apiUrl: string): EntitlementClient {
  const client = createApiClient(apiUrl);

  return {
    async verifyReceipt(receipt) {
      const { data, response } = await client.GET('/v1/entitlement', {
        params: { query: { receipt } },
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`GET /v1/entitlement returned status ${response.status}`);

      const { pro, productId, expiresAt } = responseSchema.parse(data);
      return { pro, productId, expiresAtMs: expiresAt === null ? null : Date.parse(expiresAt) };
    },
  };
}
