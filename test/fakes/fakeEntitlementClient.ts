import type { EntitlementClient } from '@/services/entitlement/entitlementClient';

/** Grants what a receipt of the fake `Billing` states, and nothing for any other receipt. */
export function createFakeEntitlementClient(): EntitlementClient {
  return {
    async verifyReceipt(receipt) {
      const [prefix, productId, expiresAtMs] = receipt.split(':');
      return prefix === 'dev' && productId
        ? { pro: true, productId, expiresAtMs: Number(expiresAtMs) }
        : { pro: false, productId: null, expiresAtMs: null };
    },
  };
}
