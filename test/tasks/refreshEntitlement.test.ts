import { DAY_MS } from '@/lib/time/duration';
import { getRuntime } from '@/tasks/runtime';

import { buildDevReceipt } from '../../dev/fakeBilling';
import { createTestServices, TEST_NOW_MS } from '../fakes/createTestServices';

const productId = 'sidelight.pro.monthly';
const expiresAtMs = TEST_NOW_MS + DAY_MS;
const NOT_PRO = { pro: false, productId: null, expiresAtMs: null };
const PRO = {
  pro: true,
  productId,
  expiresAtMs,
  checkedAtMs: TEST_NOW_MS - DAY_MS,
  receipt: buildDevReceipt(productId, expiresAtMs),
};
const RENEWAL_EXPIRES_AT_MS = expiresAtMs + 30 * DAY_MS;
const RENEWAL_RECEIPT = buildDevReceipt(productId, RENEWAL_EXPIRES_AT_MS);

function createFixture(stored) {
  const { services, storage, tasks } = getRuntime(createTestServices());
  storage.entitlement.write(stored);
  return {
    entitlement: storage.entitlement,
    refreshEntitlement: tasks.refreshEntitlement,
    verifyReceipt: jest.spyOn(services.entitlementClient, 'verifyReceipt'),
    currentEntitlement: jest.spyOn(services.billing, 'currentEntitlement'),
  };
}

test.each([
  ['a free user', null],
  ['an entitlement without a receipt', { ...PRO, receipt: undefined }],
])('%s causes no request and no change', async (_name, stored) => {
  const { entitlement, refreshEntitlement, verifyReceipt } = createFixture(stored);
  await refreshEntitlement();

  expect(verifyReceipt).not.toHaveBeenCalled();
  expect(entitlement.read()).toEqual(stored);
});

test('a failed request keeps the last entitlement and its checkedAtMs', async () => {
  const { entitlement, refreshEntitlement, verifyReceipt } = createFixture(PRO);
  verifyReceipt.mockRejectedValue(new Error('HTTP 503'));

  await expect(refreshEntitlement()).rejects.toThrow('HTTP 503');
  expect(entitlement.read()).toEqual(PRO);
});

test("the store's renewal extends the expiry", async () => {
  const { entitlement, refreshEntitlement, currentEntitlement } = createFixture(PRO);
  currentEntitlement.mockResolvedValue(RENEWAL_RECEIPT);
  await refreshEntitlement();

  expect(entitlement.read()).toMatchObject({
    expiresAtMs: RENEWAL_EXPIRES_AT_MS,
    receipt: RENEWAL_RECEIPT,
  });
});

test('the stored receipt is verified when the store fails', async () => {
  const { entitlement, refreshEntitlement, currentEntitlement } = createFixture(PRO);
  currentEntitlement.mockRejectedValue(new Error('Disconnected'));
  await refreshEntitlement();

  expect(entitlement.read()).toEqual({ ...PRO, checkedAtMs: TEST_NOW_MS });
});

test('a refund ends Pro now and drops the receipt', async () => {
  const { entitlement, refreshEntitlement, verifyReceipt } = createFixture(PRO);
  verifyReceipt.mockResolvedValue(NOT_PRO);
  await refreshEntitlement();

  expect(entitlement.read()).toEqual({
    pro: false,
    productId,
    expiresAtMs: TEST_NOW_MS,
    checkedAtMs: TEST_NOW_MS,
  });
});

test('a lapse keeps the date on which the subscription ended', async () => {
  const endedAtMs = TEST_NOW_MS - 3 * DAY_MS;
  const { entitlement, refreshEntitlement, verifyReceipt } = createFixture({
    ...PRO,
    expiresAtMs: endedAtMs,
  });
  verifyReceipt.mockResolvedValue(NOT_PRO);
  await refreshEntitlement();

  expect(entitlement.read()).toMatchObject({ pro: false, expiresAtMs: endedAtMs });
});

test('an answer about an older receipt keeps a purchase made during its request', async () => {
  const { entitlement, refreshEntitlement, verifyReceipt } = createFixture(PRO);
  verifyReceipt.mockImplementationOnce(async () => {
    entitlement.write({ ...PRO, unverifiedReceipt: RENEWAL_RECEIPT });
    return NOT_PRO;
  });
  await refreshEntitlement();

  expect(entitlement.read()?.unverifiedReceipt).toBe(RENEWAL_RECEIPT);
});

test("an unverified receipt that has since expired gives way to the store's renewal", async () => {
  const { entitlement, refreshEntitlement, verifyReceipt, currentEntitlement } = createFixture({
    ...NOT_PRO,
    checkedAtMs: null,
    unverifiedReceipt: PRO.receipt,
  });
  verifyReceipt.mockResolvedValueOnce(NOT_PRO);
  currentEntitlement.mockResolvedValue(RENEWAL_RECEIPT);
  await refreshEntitlement();

  expect(entitlement.read()).toMatchObject({ pro: true, receipt: RENEWAL_RECEIPT });
});
