import { createApiEntitlementClient } from '@/services/entitlement/apiEntitlementClient';

const PRO_BODY = {
  pro: true,
  productId: 'sidelight.pro.annual',
  expiresAt: '2028-06-13T11:02:00.500000Z',
};
const fetchMock = jest.fn();

function verifyReceipt(receipt = 'token') {
  return createApiEntitlementClient('https://api.test').verifyReceipt(receipt);
}

function mockResponse(body: string, status = 200) {
  fetchMock.mockResolvedValue(new Response(body, { status }));
}

beforeEach(() => {
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchMock.mockReset());
});

afterEach(() => jest.restoreAllMocks());

test('the expiry is returned in epoch milliseconds', async () => {
  mockResponse(JSON.stringify(PRO_BODY));

  expect(await verifyReceipt()).toEqual({
    pro: true,
    productId: 'sidelight.pro.annual',
    expiresAtMs: Date.UTC(2028, 5, 13, 11, 2, 0, 500),
  });
});

test('the receipt is percent-encoded', async () => {
  mockResponse(JSON.stringify(PRO_BODY));
  await verifyReceipt('a+b&c=d');

  expect(fetchMock.mock.calls[0][0].url).toBe(
    'https://api.test/v1/entitlement?receipt=a%2Bb%26c%3Dd',
  );
});

test.each([422, 429, 500, 503])('status %i rejects', async (status) => {
  mockResponse('{"code":"unavailable","message":""}', status);

  await expect(verifyReceipt()).rejects.toThrow(`status ${status}`);
});

test.each(['<html>Sign in to Wi-Fi</html>', '{}', ''])('the body "%s" rejects', async (body) => {
  mockResponse(body);

  await expect(verifyReceipt()).rejects.toBeDefined();
});

test('the request is aborted after 8 seconds', async () => {
  const controller = new AbortController();
  const createTimeoutSignal = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(controller.signal);
  fetchMock.mockImplementation(async (request) => {
    controller.abort(new Error('Timed out'));
    request.signal.throwIfAborted();
  });

  await expect(verifyReceipt()).rejects.toThrow('Timed out');
  expect(createTimeoutSignal).toHaveBeenCalledWith(8000);
});
