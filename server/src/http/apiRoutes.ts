import { promisify } from 'node:util';
import { SERVER_TIME_HEADER } from '@loadcall/shared/protocol/headers';
import express, { type Express, type Request, type Response } from 'express';
import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import { allowAnyone } from '../managers/policies';
import { resolveViewer } from '../managers/access/viewers';
import { readCredentials } from './credentials';
import type { Route } from './route';
import { SerializedJson } from './serializedJson';

// Helmet's other headers concern pages, and would slow every hot read down.
const RESPONSE_HEADERS = new Map([
  ['Cache-Control', 'private, no-cache'],
  ['Vary', 'Accept-Encoding, Authorization, X-Access-Token'],
  // Nothing under /api, uploaded files included, may run as a page or be embedded by another site.
  ['Content-Security-Policy', "default-src 'none';sandbox"],
  ['Cross-Origin-Resource-Policy', 'same-origin'],
  ['X-Content-Type-Options', 'nosniff'],
]);

const parseJsonBody = express.json({ limit: '1mb' });

async function serveRoute(
  context: ServerContext,
  route: Route,
  request: Request,
  response: Response,
): Promise<void> {
  const credentials = readCredentials(request);
  const viewer = await resolveViewer(context, credentials);
  // The app signs out on this 401, where a follower's view of the data would hide the expiry.
  if (credentials.token && !viewer.account && route.policy !== allowAnyone) {
    throw new ApiError('unauthenticated', 'The session token is invalid or expired');
  }
  const routeRequest = { context, viewer, params: request.params, request, response };
  const grant = await route.policy(routeRequest);
  if (route.method !== 'get') {
    await promisify(route.bodyParser ?? parseJsonBody)(request, response);
    request.body ??= {};
  }

  const result = await route.handle(Object.assign(routeRequest, grant));
  if (response.headersSent) return;
  if (result === undefined) {
    response.status(route.status ?? 204).end();
    return;
  }
  const body = result instanceof SerializedJson ? result : new SerializedJson(result);
  await body.send(request, response.status(route.status ?? 200));
}

/** Registers on `app` itself, because a nested router takes a noticeable share of a cached read's time. */
export function registerApiRoutes(app: Express, context: ServerContext, routes: Route[]): void {
  function setApiHeaders(response: Response): void {
    response.setHeaders(RESPONSE_HEADERS).setHeader(SERVER_TIME_HEADER, context.clock.now().getTime());
  }
  for (const route of routes) {
    app[route.method](`/api${route.path}`, (request, response) => {
      setApiHeaders(response);
      return serveRoute(context, route, request, response);
    });
  }
  app.use('/api', (_request, response) => {
    setApiHeaders(response);
    throw new ApiError('not_found', 'Route not found');
  });
}
