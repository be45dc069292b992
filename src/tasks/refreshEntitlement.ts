import { applyVerification, NO_ENTITLEMENT } from '@/lib/entitlement/entitlement';

import type { TaskContext } from './taskContext';

/**
 * Verifies the user's latest receipt; without one there is no request. Rejects when the server
 * gives no answer, which leaves the stored entitlement unchanged.
 */
export async function refreshEntitlement({ services, storage }: TaskContext): Promise<void> {
  async function verifyAndStore(receipt: string): Promise<void> {
    const verification = await services.entitlementClient.verifyReceipt(receipt);
    // Read after the request, as a purchase may have stored its receipt in the meantime.
    const previous = storage.entitlement.read() ?? NO_ENTITLEMENT;
    storage.entitlement.write(
      applyVerification(previous, receipt, verification, services.clock.getNowMs()),
    );
  }

  const stored = storage.entitlement.read();
  if (stored?.unverifiedReceipt) {
    await verifyAndStore(stored.unverifiedReceipt);
    if (storage.entitlement.read()?.pro) return;
  }

  // A renewal is a new App Store receipt, so the store's comes before the stored one.
  const storeReceipt = await services.billing.currentEntitlement().catch(() => null);
  const receipt = storeReceipt ?? stored?.receipt;
  if (receipt) await verifyAndStore(receipt);
}
