import { unavailableBilling } from '@/services/billing/unavailableBilling';
import { purchasePro, restorePurchases } from '@/tasks/purchases';
import { getRuntime } from '@/tasks/runtime';

import { createTestServices } from '../fakes/createTestServices';

const PRODUCT_ID = 'sidelight.pro.monthly';
const NOT_PRO = { pro: false, productId: null, expiresAtMs: null };

test('the production Billing grants nothing', async () => {
  const runtime = getRuntime(createTestServices({ billing: unavailableBilling }));

  expect(await purchasePro(runtime, PRODUCT_ID)).toBe('storeUnavailable');
  expect(await restorePurchases(runtime)).toBe('storeUnavailable');
  await runtime.tasks.refreshEntitlement();
  expect(runtime.storage.entitlement.read()).toBeNull();
});

test('a purchase is not Pro until the server verifies it, which a relaunch retries', async () => {
  const runtime = getRuntime(createTestServices());
  const { entitlementClient, keyValueStore } = runtime.services;
  jest.spyOn(entitlementClient, 'verifyReceipt').mockRejectedValue(new Error('HTTP 503'));

  expect(await purchasePro(runtime, PRODUCT_ID)).toBe('unverified');
  expect(runtime.storage.entitlement.read()?.pro).toBe(false);

  const relaunched = getRuntime(createTestServices({ keyValueStore }));
  await relaunched.tasks.refreshEntitlement();
  expect(relaunched.storage.entitlement.read()).toMatchObject({ pro: true, productId: PRODUCT_ID });
});

test('an expired receipt is nothing to restore, and does not block a new purchase', async () => {
  const runtime = getRuntime(createTestServices());
  jest.spyOn(runtime.services.billing, 'restore').mockResolvedValue('expired-token');
  jest.spyOn(runtime.services.entitlementClient, 'verifyReceipt').mockResolvedValueOnce(NOT_PRO);

  expect(await restorePurchases(runtime)).toBe('nothingToRestore');
  expect(await purchasePro(runtime, PRODUCT_ID)).toBe('activated');
});

test('a restore that the store fails keeps Pro', async () => {
  const runtime = getRuntime(createTestServices());
  await purchasePro(runtime, PRODUCT_ID);
  jest.spyOn(runtime.services.billing, 'restore').mockRejectedValue(new Error('Disconnected'));

  expect(await restorePurchases(runtime)).toBe('restoreFailed');
  expect(runtime.storage.entitlement.read()?.pro).toBe(true);
});
