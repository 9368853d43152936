import type { MiddlewareHandler } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

/** For files whose address changes with their content. */
export const CACHE_FOR_EVER = 'public, max-age=31536000, immutable';

/** Set ahead of the route, which keeps the adapter's fast path and lets a route choose its own caching. */
export const apiHeaders: MiddlewareHandler = (c, next) => {
  c.header('Cache-Control', 'no-store');
  c.header('Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'");
  c.header('Strict-Transport-Security', 'max-age=15552000');
  c.header('X-Content-Type-Options', 'nosniff');
  return next();
};

export const webHeaders: MiddlewareHandler = secureHeaders({
  strictTransportSecurity: 'max-age=15552000',
  xFrameOptions: 'DENY',
  permissionsPolicy: { camera: [], microphone: [], geolocation: [] },
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    scriptSrc: ["'self'"],
    // React Native for Web writes its styles into the page at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    // An editor may give a recipe's picture as an HTTPS address.
    imgSrc: ["'self'", 'data:', 'blob:', 'https:'],
    fontSrc: ["'self'", 'data:'],
    mediaSrc: ["'self'", 'data:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
});
