/** How a purchase or a restore ended. */
export type BillingOutcome = keyof typeof BILLING_MESSAGES;

export const BILLING_MESSAGES = {
  activated: {
    title: 'Sidelight Pro is on',
    message: 'Your alerts, radius and saved filters are unlocked.',
  },
  cancelled: { title: 'Purchase canceled', message: 'You weren’t charged.' },
  deferred: {
    title: 'Waiting for approval',
    message: 'Pro turns on once the store approves your payment.',
  },
  purchaseFailed: {
    title: 'The purchase didn’t go through',
    message: 'Check your connection and payment method, then try again.',
  },
  unverified: {
    title: 'Your purchase is saved',
    message:
      'We couldn’t reach our server to confirm it. Sidelight keeps trying, so don’t buy it again.',
  },
  rejected: {
    title: 'The store’s receipt wasn’t valid',
    message:
      'Try Restore purchases. If you were charged and Pro stays off, ask the store for a refund.',
  },
  nothingToRestore: {
    title: 'Nothing to restore',
    message: 'This store account has no active Sidelight Pro subscription.',
  },
  restoreFailed: {
    title: 'Couldn’t restore purchases',
    message: 'Check your connection, then try again.',
  },
  storeUnavailable: {
    title: 'The store isn’t available',
    message:
      'Pro can’t be bought or restored here right now. Everything else in Sidelight is free.',
  },
};

export function formatBillingMessage(outcome: BillingOutcome): string {
  const { title, message } = BILLING_MESSAGES[outcome];
  return `${title}. ${message}`;
}
