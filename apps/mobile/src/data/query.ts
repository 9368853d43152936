import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { ApiResult, FailureCode } from './api-client.ts';
import { online } from './online.ts';
import { session } from './session.ts';

/** React Query wants failures thrown; this carries the code through. */
export class ApiError extends Error {
  readonly code: FailureCode;
  constructor(code: FailureCode) {
    super(code);
    this.code = code;
  }
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

/** For a `queryFn`: `() => unwrap(api('/api/me', { schema }))`. */
export async function unwrap<T>(request: Promise<ApiResult<T>>): Promise<T> {
  const result = await request;
  if (!result.ok) throw new ApiError(result.code);
  return result.data;
}

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    // Offline, a request fails at once and the screen says so, where the default would spin until reconnection.
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
    mutations: { networkMode: 'always' },
  },
});

onlineManager.setEventListener((setOnline) => online.subscribe(() => setOnline(online.get())));
focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => subscription.remove();
});

/** Queries about a user start their key with this, and are forgotten when that user leaves. */
export function userQueryKey(userId: string | undefined, ...rest: unknown[]): unknown[] {
  return ['user', userId, ...rest];
}

session.subscribe(() =>
  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey[0] === 'user' && queryKey[1] !== session.get()?.userId,
  }),
);
