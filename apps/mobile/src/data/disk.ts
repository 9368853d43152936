/** Small records, read and written at once so that no screen waits and no edit is left in flight. Throws when it fails. */
export interface Disk {
  read: (key: string) => string | null;
  write: (key: string, text: string) => void;
  remove: (key: string) => void;
  keys: () => string[];
  /** Reports what another browser tab wrote. */
  watch?: (onChange: (key: string) => void) => void;
}

export type Secrets = Pick<Disk, 'read' | 'write' | 'watch'>;

/** Room for the catalogue, apart from the cook's own data so that it can never crowd that out. */
export interface RoomyDisk {
  read: (key: string) => Promise<string | null>;
  write: (entries: [key: string, text: string][]) => Promise<void>;
  remove: (keys: string[]) => Promise<void>;
}
