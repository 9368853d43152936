import { SQLiteStorage } from 'expo-sqlite/kv-store';
import type { Disk, RoomyDisk } from '../data/disk.ts';

const small = new SQLiteStorage('tavola.db');
const roomy = new SQLiteStorage('catalogue.db');

export const disk: Disk = {
  read: (key) => small.getItemSync(key),
  write: (key, text) => small.setItemSync(key, text),
  remove: (key) => void small.removeItemSync(key),
  keys: () => small.getAllKeysSync(),
};

export const roomyDisk: RoomyDisk = {
  read: (key) => roomy.getItemAsync(key),
  write: (entries) => roomy.multiSet(entries),
  remove: (keys) => roomy.multiRemove(keys),
};
