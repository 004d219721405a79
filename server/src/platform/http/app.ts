import {API_PREFIX} from '@seamlane/contract';
import express, {type ErrorRequestHandler, type Express, type RequestHandler} from 'express';
import helmet from 'helmet';
import type {Area} from '../area';
import type {Context} from '../context';
import {createApiRouter} from './apiRouter';

/** `webHandlers` serve the browser app and the back office. */
export function createApp(context: Context, areas: Area[], webHandlers: RequestHandler[]): Express {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', context.settings.TRUSTED_PROXY_COUNT);

  app.use(
    API_PREFIX,
    createApiRouter(
      context,
      areas.flatMap(area => area.endpoints),
    ),
  );
  // Each page sets its own content policy.
  app.use(helmet({contentSecurityPolicy: false}));
  app.get('/healthz', async (_request, response) => {
    try {
      await context.database.execute('SELECT 1');
      response.json({status: 'ok'});
    } catch {
      response.status(503).json({status: 'database_unreachable'});
    }
  });
  const pageRouters = areas.flatMap(area => area.createPageRouter?.(context) ?? []);
  for (const handler of [...pageRouters, ...webHandlers]) {
    app.use(handler);
  }

  // Express's own handler would send a stack trace.
  const handlePageError: ErrorRequestHandler = (
    error: {status?: number},
    _request,
    response,
    _next,
  ) => {
    const {status = 500} = error;
    if (status >= 500) {
      context.logger.error({err: error, operation: 'page'}, 'Request failed');
    }
    if (response.headersSent) {
      response.destroy();
    } else {
      response.removeHeader('Content-Encoding');
      response.sendStatus(status);
    }
  };
  return app.use(handlePageError);
}
