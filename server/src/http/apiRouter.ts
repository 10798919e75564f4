import { promisify } from 'node:util';
import { SERVER_TIME_HEADER } from '@loadcall/shared/protocol/headers';
import express, { type Request, type Response, type Router } from 'express';
import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import { allowAnyone } from '../managers/policies';
import { resolveViewer } from '../managers/access/viewers';
import { readCredentials } from './credentials';
import type { Route } from './route';
import { SerializedJson } from './serializedJson';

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
  const policyRequest = { context, viewer, params: request.params };
  const grant = await route.policy(policyRequest);
  if (route.method !== 'get') await promisify(route.bodyParser ?? parseJsonBody)(request, response);
  request.body ??= {};

  const result = await route.handle({ ...policyRequest, ...grant, request, response });
  if (response.headersSent) return;
  if (result === undefined) {
    response.status(route.status ?? 204).end();
    return;
  }
  const body = result instanceof SerializedJson ? result : new SerializedJson(result);
  await body.send(request, response.status(route.status ?? 200));
}

export function createApiRouter(context: ServerContext, routes: Route[]): Router {
  const router = express.Router();
  router.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'private, no-cache');
    response.setHeader('Vary', 'Accept-Encoding, Authorization, X-Access-Token');
    response.setHeader(SERVER_TIME_HEADER, context.clock.now().getTime());
    next();
  });
  for (const route of routes) {
    router[route.method](route.path, (request, response) => serveRoute(context, route, request, response));
  }
  router.use(() => {
    throw new ApiError('not_found', 'Route not found');
  });
  return router;
}
