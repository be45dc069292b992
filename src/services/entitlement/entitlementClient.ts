import type { Verification } from '@/lib/entitlement/entitlement';

export type EntitlementClient = {
  /** Rejects when the server gives no answer; an invalid receipt resolves as not Pro. */
  verifyReceipt: (receipt: string) => Promise<Verification>;
};
