import * as SecureStore from 'expo-secure-store';
import type { Secrets } from '../data/disk.ts';

// Readable while the phone is locked, so that a sync in progress can finish; never copied to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: Secrets = {
  read: (key) => SecureStore.getItem(key, options),
  write: (key, text) => SecureStore.setItem(key, text, options),
};
