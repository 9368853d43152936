export interface ApiCall {
  route: string;
  query: URLSearchParams;
  body: unknown;
}

type Reply = { status?: number; body?: unknown };

/** Answers the app's requests, keyed like `'GET /api/me'`; other routes fail as if offline. Returns the calls made. */
export function serveApi(routes: Record<string, (call: ApiCall) => Reply | Promise<Reply>>): ApiCall[] {
  const calls: ApiCall[] = [];
  globalThis.fetch = async (address, init) => {
    const url = new URL(String(address));
    const call = {
      route: `${init?.method} ${url.pathname}`,
      query: url.searchParams,
      body: init?.body ? JSON.parse(String(init.body)) : undefined,
    };
    calls.push(call);
    const handler = routes[call.route];
    if (!handler) throw new TypeError('Network request failed');
    const { status = 200, body } = await handler(call);
    return { status, text: async () => JSON.stringify(body) ?? '' } as Response;
  };
  return calls;
}
