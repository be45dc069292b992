/** The server's answer about one receipt. The last two are null unless `pro` is true. */
export type Verification = { pro: boolean; productId: string | null; expiresAtMs: number | null };

/** After a lapse, `productId` and `expiresAtMs` describe the subscription that ended. */
export type Entitlement = Verification & {
  /** Null until the server has answered once. */
  checkedAtMs: number | null;
  /** The receipt that granted Pro. */
  receipt?: string;
  /** A receipt from a purchase or a restore that the server has yet to answer about. */
  unverifiedReceipt?: string;
};

export const NO_ENTITLEMENT: Entitlement = {
  pro: false,
  productId: null,
  expiresAtMs: null,
  checkedAtMs: null,
};

/** A verified subscription holds until it expires, whether or not the server can be reached. */
export function isProAt(entitlement: Entitlement | null, nowMs: number): boolean {
  return entitlement?.pro === true && nowMs < (entitlement.expiresAtMs ?? 0);
}

/** The entitlement that follows `previous` once the server has answered about `receipt`. */
export function applyVerification(
  previous: Entitlement,
  receipt: string,
  verification: Verification,
  nowMs: number,
): Entitlement {
  const unverifiedReceipt =
    previous.unverifiedReceipt === receipt ? undefined : previous.unverifiedReceipt;
  if (verification.pro) return { ...verification, checkedAtMs: nowMs, receipt, unverifiedReceipt };

  // A refund ends the subscription before its expiry.
  const expiresAtMs = previous.expiresAtMs && Math.min(previous.expiresAtMs, nowMs);
  const { productId } = previous;
  return { pro: false, productId, expiresAtMs, checkedAtMs: nowMs, unverifiedReceipt };
}
