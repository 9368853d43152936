import type { Store } from 'tinybase/store';
import { useSession } from './session.ts';
import type { StoreSpec } from './store-shelf.ts';
import { stores } from './stores.ts';

/** The signed-in user's store, also while their session is expired; signed out, the device's own. */
export function useUserStore(spec: StoreSpec): Store {
  return stores.open(spec, useSession()?.userId);
}
