import type { Request, RequestHandler, Response } from 'express';
import type { Policy, PolicyRequest } from '../managers/policies';

export interface RouteRequest extends PolicyRequest {
  request: Request;
  response: Response;
}

interface RouteDefinition<Grant extends object> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Relative to `/api`. */
  path: string;
  /** Runs before the body is read. */
  policy: Policy<Grant>;
  /** Replaces the JSON body parser. */
  bodyParser?: RequestHandler;
  /** Defaults to 200, or 204 when the handler returns nothing. */
  status?: number;
  /** Returns a JSON value or a `SerializedJson`, or writes to `response` itself. */
  handle(request: RouteRequest & Grant): unknown;
}

export type Route = RouteDefinition<object>;

/** The only way to declare a route, so that none exists without a policy. */
export function defineRoute<Grant extends object>(definition: RouteDefinition<Grant>): Route {
  return definition;
}
