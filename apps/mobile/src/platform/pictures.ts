import { Image } from 'expo-image';

/** Downloads the pictures that the device does not have yet, one at a time, and stops when the network does. */
export async function keepPictures(urls: string[]): Promise<void> {
  for (const url of urls) {
    if (!(await Image.prefetch(url, 'disk'))) return;
  }
}
