import { ERROR_STATUSES } from '@loadcall/shared/errors/errorCode';
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { describeError } from '../errorResponses';
import { routes } from '../routes';
import { registerApiRoutes } from './apiRoutes';

export function createHttpApp(context: ServerContext, webApp: RequestHandler | null): Express {
  const handleError: ErrorRequestHandler = (thrown, _request, response, next) => {
    if (response.headersSent) return next(thrown);
    const error = describeError(thrown, context.logger);
    const retryAfterSeconds = error.details?.retryAfterSeconds;
    if (typeof retryAfterSeconds === 'number') response.setHeader('Retry-After', retryAfterSeconds);
    response.status(ERROR_STATUSES[error.code]).type('json').json({ error });
  };

  const app = express();
  app.set('trust proxy', context.settings.trustedProxyCount);
  app.disable('x-powered-by');
  registerApiRoutes(app, context, routes);
  if (webApp) app.use(webApp);
  app.use(handleError);
  return app;
}
