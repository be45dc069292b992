import { isProAt } from '@/lib/entitlement/entitlement';

const ENTITLEMENT = {
  pro: true,
  productId: 'sidelight.pro.annual',
  expiresAtMs: 1000,
  checkedAtMs: 0,
};

test('Pro holds until the instant of expiry', () => {
  expect([999, 1000].map((nowMs) => isProAt(ENTITLEMENT, nowMs))).toEqual([true, false]);
});

test('an entitlement without an expiry is not Pro', () => {
  expect(isProAt({ ...ENTITLEMENT, expiresAtMs: null }, 0)).toBe(false);
});
