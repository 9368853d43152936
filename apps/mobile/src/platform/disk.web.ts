import { delMany, get, setMany } from 'idb-keyval';
import type { Disk, RoomyDisk } from '../data/disk.ts';

export const disk: Disk = {
  read: (key) => localStorage.getItem(key),
  write: (key, text) => localStorage.setItem(key, text),
  remove: (key) => localStorage.removeItem(key),
  keys: () => Object.keys(localStorage),
  watch: (onChange) => addEventListener('storage', ({ key }) => key !== null && onChange(key)),
};

export const roomyDisk: RoomyDisk = {
  read: async (key) => (await get<string>(key)) ?? null,
  write: setMany,
  remove: delMany,
};
