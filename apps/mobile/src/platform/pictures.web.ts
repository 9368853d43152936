/** Fills the cache that the service worker answers from. The content policy allows fetching only our own pictures. */
export async function keepPictures(urls: string[]): Promise<void> {
  if (!isSecureContext) return;
  try {
    const cache = await caches.open('pictures');
    const kept = new Set((await cache.keys()).map((request) => request.url));
    for (const url of urls) {
      if (url.startsWith(location.origin) && !kept.has(url))
        await cache.add(new Request(url, { priority: 'low' }));
    }
  } catch (error) {
    console.warn('The remaining pictures will be fetched at the next refresh', error);
  }
}
