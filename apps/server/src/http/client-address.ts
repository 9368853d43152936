import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';

/**
 * The caller's IP address. Each trusted proxy appends the address it heard from to X-Forwarded-For,
 * so the count is taken from the right: whatever stands further left, the caller may have made up.
 */
export function clientAddress(c: Context, trustedProxies: number): string {
  const peer = (c.env as HttpBindings).incoming.socket.remoteAddress ?? 'unknown';
  const forwarded = trustedProxies > 0 ? c.req.header('x-forwarded-for')?.split(',') : undefined;
  const address = forwarded?.slice(-trustedProxies)[0]?.trim() || peer;
  return address.replace(/^::ffff:(?=\d+\.)/i, '');
}
