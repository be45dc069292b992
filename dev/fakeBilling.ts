import { findPlan, PLANS, type Product } from '@/lib/entitlement/product';
import { DAY_MS } from '@/lib/time/duration';
import type { Billing } from '@/services/billing/billing';
import { unavailableBilling } from '@/services/billing/unavailableBilling';
import type { Clock } from '@/services/clock/clock';

const MONTH_MS = (365 / 12) * DAY_MS;
const PRODUCTS: Product[] = [
  { id: PLANS.monthly.productId, price: 3.99, displayPrice: '$3.99' },
  { id: PLANS.annual.productId, price: 24.99, displayPrice: '$24.99' },
];

/** A receipt that only the development server accepts. */
export function buildDevReceipt(productId: string, expiresAtMs: number): string {
  return `dev:${productId}:${expiresAtMs}`;
}

/**
 * Scenario: `store=unavailable|failed|loading`, `purchase=cancelled|deferred|failed|invalid|loading`
 * and `restorable`, for an account that already subscribes. Otherwise a purchase succeeds.
 */
export function createFakeBilling(scenario: URLSearchParams, clock: Clock): Billing {
  if (scenario.get('store') === 'unavailable') return unavailableBilling;
  let latestReceipt: string | null = null;

  async function simulateFault(parameter: 'store' | 'purchase'): Promise<void> {
    const fault = scenario.get(parameter);
    if (fault === 'failed') throw new Error(`The scenario has ${parameter}=failed`);
    if (fault === 'loading') await new Promise(() => {});
  }

  function issueReceipt(productId: string): string {
    const plan = findPlan(productId);
    if (!plan) throw new Error(`Unknown productId: ${productId}`);
    // The app checks the expiry against the scenario's clock and the server against the real one.
    const startMs = Math.max(clock.getNowMs(), Date.now());
    latestReceipt = buildDevReceipt(productId, Math.round(startMs + plan.monthCount * MONTH_MS));
    return latestReceipt;
  }

  return {
    async getProducts() {
      await simulateFault('store');
      return PRODUCTS;
    },
    async purchase(productId) {
      await simulateFault('purchase');
      const status = scenario.get('purchase');
      if (status === 'cancelled' || status === 'deferred') return { status };
      const receipt = status === 'invalid' ? 'invalid' : issueReceipt(productId);
      return { status: 'purchased', receipt };
    },
    async restore() {
      await simulateFault('store');
      return scenario.has('restorable') ? issueReceipt(PLANS.annual.productId) : latestReceipt;
    },
    currentEntitlement: async () => latestReceipt,
  };
}
