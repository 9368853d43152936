import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { apiAddress } from '../platform/api-address';
import { onBrowserConnectivityChange } from '../platform/page';
import { createSignal, useSignal, type Signal } from './signal.ts';

/** Whether our own server can be reached. True until a check says otherwise, so nothing flashes at launch. */
export const online: Signal<boolean> = createSignal(true);

NetInfo.configure({
  reachabilityUrl: `${apiAddress}/api/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: (response) => Promise.resolve(response.ok),
  useNativeReachability: false,
});
NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
  if (isConnected === false) online.set(false);
  else if (typeof isInternetReachable === 'boolean') online.set(isInternetReachable);
});
onBrowserConnectivityChange(() => void NetInfo.refresh());

export function useOnline(): boolean {
  return useSignal(online);
}

/** Calls back on reconnecting and on returning to the app: the moments to catch up with the server. */
export function onChanceToSync(listener: () => void): () => void {
  const unsubscribe = online.subscribe(() => online.get() && listener());
  const appState = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => {
    unsubscribe();
    appState.remove();
  };
}
