import type { Disk, RoomyDisk } from '../disk.ts';

export function memoryDisk(records = new Map<string, string>()): Disk {
  return {
    read: (key) => records.get(key) ?? null,
    write: (key, text) => void records.set(key, text),
    remove: (key) => void records.delete(key),
    keys: () => [...records.keys()],
  };
}

export function memoryRoomyDisk(records = new Map<string, string>()): RoomyDisk {
  return {
    read: async (key) => records.get(key) ?? null,
    write: async (entries) => entries.forEach(([key, text]) => records.set(key, text)),
    remove: async (keys) => keys.forEach((key) => records.delete(key)),
  };
}
