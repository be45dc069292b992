import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { entitlementAtom } from '@/atoms/entitlementAtoms';
import { useRuntime } from '@/hooks/useRuntime';
import { useSingleAction } from '@/hooks/useSingleAction';
import { type BillingOutcome, formatBillingMessage } from '@/lib/entitlement/billingOutcome';
import { purchasePro, restorePurchases } from '@/tasks/purchases';

export type Checkout = {
  /** The step in progress. */
  activity: 'purchasing' | 'restoring' | 'verifying' | null;
  outcome: BillingOutcome | null;
  purchase: (productId: string) => void;
  restore: () => void;
};

/** Runs one purchase or restore at a time. */
export function useCheckout(): Checkout {
  const runtime = useRuntime();
  const hasUnverifiedReceipt = useAtomValue(entitlementAtom)?.unverifiedReceipt !== undefined;
  const [storeActivity, setStoreActivity] = useState<Checkout['activity']>(null);
  const [lastOutcome, setLastOutcome] = useState<BillingOutcome | null>(null);

  const { run, isRunning } = useSingleAction(
    async (activity: Checkout['activity'], startTask: () => Promise<BillingOutcome>) => {
      setStoreActivity(activity);
      const outcome = await startTask();
      // `useCloseWhenPro` reports success, and the stored receipt decides what is unverified.
      setLastOutcome(outcome === 'activated' || outcome === 'unverified' ? null : outcome);
      if (outcome !== 'activated')
        AccessibilityInfo.announceForAccessibility(formatBillingMessage(outcome));
    },
  );

  const status = isRunning
    ? { activity: hasUnverifiedReceipt ? ('verifying' as const) : storeActivity, outcome: null }
    : { activity: null, outcome: hasUnverifiedReceipt ? ('unverified' as const) : lastOutcome };

  return {
    ...status,
    purchase: (productId) => run('purchasing', () => purchasePro(runtime, productId)),
    restore: () => run('restoring', () => restorePurchases(runtime)),
  };
}
