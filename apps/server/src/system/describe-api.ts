import { createRoute } from '@hono/zod-openapi';
import { configSchema, type Config } from '@tavola/contract/config';
import { errorResponses, jsonResponse, type Router } from '../http/router.ts';

const configRoute = createRoute({
  method: 'get',
  path: '/api/config',
  summary: 'What this server offers',
  responses: { 200: jsonResponse(configSchema, 'The features that are on'), ...errorResponses },
});

/** Adds the routes by which the server describes itself. */
export function describeApi(app: Router, config: Config): void {
  app.openapi(configRoute, (c) => c.json(config, 200));

  app.openAPIRegistry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
  let document: string | undefined;
  app.get('/api/openapi.json', (c) => {
    document ??= JSON.stringify(
      app.getOpenAPI31Document({ openapi: '3.1.0', info: { title: 'Tavola', version: '1' } }),
    );
    return c.body(document, 200, { 'Content-Type': 'application/json' });
  });
}
