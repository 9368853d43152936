import type { Store } from 'tinybase/store';
import { disk } from '../platform/disk';
import { createStoreShelf, type StoreShelf } from './store-shelf.ts';

export const stores: StoreShelf = createStoreShelf(disk);

/** Small facts about this device, such as its language, held as TinyBase values. */
export const settingsStore: Store = stores.open({ name: 'settings', version: 1 });
