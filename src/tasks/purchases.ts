import type { BillingOutcome } from '@/lib/entitlement/billingOutcome';
import { isProAt, NO_ENTITLEMENT } from '@/lib/entitlement/entitlement';
import { StoreUnavailableError } from '@/services/billing/billing';

import type { Runtime } from './runtime';

/** Stores `receipt` before verifying it, so that it outlives a server outage or a crash. */
async function redeemReceipt(
  { services, storage, tasks }: Runtime,
  receipt: string,
  invalidOutcome: BillingOutcome,
): Promise<BillingOutcome> {
  const { entitlement } = storage;
  entitlement.write({ ...(entitlement.read() ?? NO_ENTITLEMENT), unverifiedReceipt: receipt });
  await Promise.allSettled([tasks.refreshEntitlement()]);

  if (entitlement.read()?.unverifiedReceipt) return 'unverified';
  return isProAt(entitlement.read(), services.clock.getNowMs()) ? 'activated' : invalidOutcome;
}

export async function purchasePro(runtime: Runtime, productId: string): Promise<BillingOutcome> {
  try {
    const result = await runtime.services.billing.purchase(productId);
    if (result.status !== 'purchased') return result.status;
    return await redeemReceipt(runtime, result.receipt, 'rejected');
  } catch (error) {
    return error instanceof StoreUnavailableError ? 'storeUnavailable' : 'purchaseFailed';
  }
}

/** Retries the unverified receipt if there is one; otherwise asks the store for its latest. */
export async function restorePurchases(runtime: Runtime): Promise<BillingOutcome> {
  const { services, storage } = runtime;
  try {
    const receipt =
      storage.entitlement.read()?.unverifiedReceipt ?? (await services.billing.restore());
    return receipt ? await redeemReceipt(runtime, receipt, 'nothingToRestore') : 'nothingToRestore';
  } catch (error) {
    return error instanceof StoreUnavailableError ? 'storeUnavailable' : 'restoreFailed';
  }
}
