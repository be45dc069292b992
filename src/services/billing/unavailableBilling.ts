import { type Billing, StoreUnavailableError } from './billing';

async function rejectAsUnavailable(): Promise<never> {
  throw new StoreUnavailableError();
}

/** The `Billing` of a build without a store adapter. */
export const unavailableBilling: Billing = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  currentEntitlement: async () => null,
};
