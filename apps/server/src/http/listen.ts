import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import compression from 'compression';
import { errorCode, OperatorError } from '../runtime/operator-error.ts';
import type { Router } from './router.ts';

// Above the idle time-out of common load balancers (60 s), so that they never reuse a closing connection.
const KEEP_ALIVE_MS = 65_000;
const REQUEST_TIMEOUT_MS = 70_000;
const DRAIN_MS = 10_000;

// A smaller answer fits a connection's first flight of packets, so compressing it would save no round trip.
const COMPRESS_FROM_BYTES = 8192;

// Its types speak of Express, but it uses only Node's own request and response.
const compress = compression({ threshold: COMPRESS_FROM_BYTES }) as unknown as (
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
) => void;

export interface Listener {
  url: string;
  /** Stops accepting, and waits for the requests in flight. */
  close(): Promise<void>;
}

export async function listen(app: Router, host: string, port: number): Promise<Listener> {
  const handle = getRequestListener(app.fetch);
  let closing = false;
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    (request, response) => {
      if (closing) response.setHeader('Connection', 'close');
      compress(request, response, () => void handle(request, response));
    },
  );

  await once(server.listen(port, host), 'listening').catch((error: Error) => {
    const reason =
      errorCode(error) === 'EADDRINUSE' ? 'the port is in use. Set PORT to another.' : error.message;
    throw new OperatorError(`Cannot listen on ${host}:${port}: ${reason}`);
  });

  const everywhere = host === '0.0.0.0' || host === '::';
  const shownHost = everywhere ? 'localhost' : host.includes(':') ? `[${host}]` : host;
  return {
    url: `http://${shownHost}:${(server.address() as AddressInfo).port}`,
    async close() {
      closing = true;
      // A connection that is busy now stays open once answered, unless it is swept.
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
