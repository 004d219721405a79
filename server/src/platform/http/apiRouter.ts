import {SERVER_TIME_HEADER} from '@seamlane/contract';
import {buildOpenApiDocument} from '@seamlane/contract/catalog';
import {once} from 'es-toolkit';
import express, {Router, type ErrorRequestHandler, type Response} from 'express';
import type {Context} from '../context';
import {ApiError, reportFailure} from '../errors';
import type {Endpoint} from './endpoint';

const parseJsonBody = express.json({limit: '1mb'});

function sendFailure(context: Context, response: Response, error: unknown, operation: string) {
  const userId = response.locals.userId as string | undefined;
  const {status, ...body} = reportFailure(context.logger, error, {operation, userId});
  if (response.headersSent) {
    response.destroy();
  } else {
    response.status(status).json({error: body});
  }
}

/** Express and its body parser mark a client's mistake with a 4xx `status`. */
function convertFrameworkError(error: Error & {status?: number}): Error {
  if (error.status === undefined || error.status >= 500) {
    return error;
  }
  return new ApiError(error.status === 413 ? 'payload_too_large' : 'malformed_request');
}

export function createApiRouter(context: Context, endpoints: Endpoint[]): Router {
  const router = Router();
  router.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader('X-Content-Type-Options', 'nosniff');
    response.setHeader(SERVER_TIME_HEADER, context.clock.now().getTime());
    next();
  });

  for (const endpoint of endpoints) {
    const {method, path, body} = endpoint.route;
    // Logs name the route's pattern, since a URL can hold a search term.
    const operation = `${method} ${path}`;
    const routerMethod = method.toLowerCase() as Lowercase<typeof method>;
    router[routerMethod](path, ...(body ? [parseJsonBody] : []), async (request, response) => {
      const startTime = performance.now();
      try {
        await endpoint.respond(context, request, response);
      } catch (error) {
        sendFailure(context, response, error, operation);
      }
      context.logger.debug(
        {
          operation,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        'Request completed',
      );
    });
  }

  const getOpenApiDocument = once(buildOpenApiDocument);
  router.get('/openapi.json', (_request, response) => response.json(getOpenApiDocument()));
  router.use(() => {
    throw new ApiError('not_found');
  });

  const handleError: ErrorRequestHandler = (error: Error, request, response, _next) =>
    sendFailure(context, response, convertFrameworkError(error), request.method);
  return router.use(handleError);
}
