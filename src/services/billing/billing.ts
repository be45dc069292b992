import type { Product } from '@/lib/entitlement/product';

export type PurchaseResult =
  | { status: 'purchased'; receipt: string }
  /** `deferred`: the store awaits a parent's approval or a slow payment method. */
  | { status: 'cancelled' | 'deferred' };

/** The device or the build has no store to buy from, so a retry cannot succeed. */
export class StoreUnavailableError extends Error {
  constructor() {
    super('No app store is available for billing');
  }
}

/** The app store. It yields receipts and grants nothing; docs/subscriptions.md has the contract. */
export type Billing = {
  getProducts: () => Promise<Product[]>;
  purchase: (productId: string) => Promise<PurchaseResult>;
  /** Synchronizes with the store account, which may prompt, and returns the latest receipt. */
  restore: () => Promise<string | null>;
  /** The latest receipt that the store holds on this device. It never prompts. */
  currentEntitlement: () => Promise<string | null>;
};
