export type Entitlement = {
  pro: boolean;
  productId: string | null;
  expiresAtMs: number | null;
  checkedAtMs: number;
};

/** A verified subscription holds until it expires, whether or not the server can be reached. */
export function isProAt(entitlement: Entitlement | null, nowMs: number): boolean {
  return entitlement?.pro === true && nowMs < (entitlement.expiresAtMs ?? 0);
}
