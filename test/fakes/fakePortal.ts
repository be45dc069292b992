type Answer = { status: number; body: string };

const ERROR_BODY = '{"error":true,"message":"Try again"}';

/** The ways in which the portal, or a network in front of it, fails. Null never answers. */
export const PORTAL_FAULTS = {
  timeout: null,
  'status 202': { status: 202, body: ERROR_BODY },
  'status 429': { status: 429, body: ERROR_BODY },
  'status 503': { status: 503, body: ERROR_BODY },
  'status 403': { status: 403, body: ERROR_BODY },
  'an HTML page': { status: 200, body: '<html>Sign in to Wi-Fi</html>' },
  'truncated JSON': { status: 200, body: '[{"event_id":"1","event_na' },
  'a JSON object': { status: 200, body: ERROR_BODY },
  'no rows': { status: 200, body: '[]' },
};

/** Replaces `fetch` with a portal that pages `rows`, unless `getFault` returns a fault for a request. */
export function installFakePortal(
  rows: unknown[],
  getFault: (requestIndex: number) => Answer | null | undefined = () => undefined,
) {
  const requests: { url: URL; headers: unknown }[] = [];
  // Jest's fake timers do not drive the built-in timeout signal.
  jest.spyOn(AbortSignal, 'timeout').mockImplementation((timeoutMs) => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), timeoutMs);
    return controller.signal;
  });
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (input, init) => {
    const url = new URL(String(input));
    const fault = getFault(requests.push({ url, headers: init?.headers }) - 1);
    if (fault === null) {
      return new Promise((_, reject) => {
        init?.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
      });
    }
    const offset = Number(url.searchParams.get('$offset'));
    const page = rows.slice(offset, offset + Number(url.searchParams.get('$limit')));
    const { status, body } = fault ?? { status: 200, body: JSON.stringify(page) };
    return { status, json: async () => JSON.parse(body) } as Response;
  });
  return requests;
}
