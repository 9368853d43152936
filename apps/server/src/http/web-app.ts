import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type Context } from 'hono';
import { CACHE_FOR_EVER, webHeaders } from './headers.ts';

const HASHED_NAME = /[.-][0-9a-f]{16,}[^/\\]*$/;
const FILE_NAME = /\.\w+$/;

function onFound(path: string, c: Context): void {
  c.header('Cache-Control', HASHED_NAME.test(path) ? CACHE_FOR_EVER : 'no-cache');
}

/** Serves the app's web build. Any address that names no file is a deep link, and gets the app's page. */
export function webApp(root: string): Hono {
  const page = serveStatic({ root, path: 'index.html', precompressed: true, onFound });
  return new Hono()
    .use(webHeaders)
    .get('*', serveStatic({ root, precompressed: true, onFound }))
    .get('*', (c, next) => (FILE_NAME.test(c.req.path) ? next() : page(c, next)));
}
