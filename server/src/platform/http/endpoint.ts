import {hash} from 'node:crypto';
import {
  createRequiredTextSchema,
  type ParsedRouteInput,
  type Route,
  type RouteOutput,
} from '@seamlane/contract';
import type {Request, Response} from 'express';
import * as z from 'zod';
import type {PermittedActor} from '../auth/actor';
import {authorizeToken, requirePermission} from '../auth/authorize';
import {selectJsonAsActor, type JsonStatement} from '../auth/queries';
import type {Context} from '../context';
import {parseInput, requireFound} from '../errors';
import {runIdempotently} from '../idempotency/service';
import {hashToken} from '../tokens';
import {sendDownload, type Download} from './download';
import {receiveUpload, type Upload} from './upload';

/** The server's implementation of one contract route. */
export interface Endpoint {
  route: Route;
  respond(context: Context, request: Request, response: Response): Promise<void>;
}

type EndpointRequest<R extends Route> = ParsedRouteInput<R> & {
  actor: PermittedActor<R['permission']>;
  ipAddress: string;
  upload: R extends {upload: object} ? Upload : undefined;
};

type EndpointResult<R extends Route> = R extends {response: 'binary'} ? Download : RouteOutput<R>;

const idempotencyHeaderSchema = z.object({
  'idempotency-key': createRequiredTextSchema(200).optional(),
});

function getBearerToken(request: Request): string {
  return request.headers.authorization?.replace(/^Bearer +/i, '') ?? '';
}

function parseRequest<R extends Route>(route: R, request: Request) {
  return {
    params: route.params && requireFound(route.params.safeParse(request.params).data),
    query: route.query && parseInput(route.query, request.query),
    body: route.body && parseInput(route.body, request.body ?? {}),
  } as ParsedRouteInput<R>;
}

/** Skips the content type parsing and freshness check of `response.json`. */
function sendJsonText(response: Response, json: string) {
  response.setHeader('Content-Type', 'application/json; charset=utf-8').end(json);
}

async function sendResult(route: Route, response: Response, result: unknown) {
  if (route.response === 'binary') {
    await sendDownload(response, result as Download);
  } else if (route.response) {
    sendJsonText(response.status(route.creates ? 201 : 200), JSON.stringify(result));
  } else {
    response.status(204).end();
  }
}

/** Implements `route` with a handler that runs after authorization and validation. */
export function defineEndpoint<R extends Route>(
  route: R,
  handler: (context: Context, request: EndpointRequest<R>) => Promise<EndpointResult<R>>,
): Endpoint {
  return {
    route,
    async respond(context, request, response) {
      const actor =
        route.permission === 'public'
          ? undefined
          : await authorizeToken(context, getBearerToken(request), route.permission);
      response.locals.userId = actor?.userId;
      const input = parseRequest(route, request);
      const callHandler = (handlerContext: Context, upload?: Upload) =>
        handler(handlerContext, {
          ...input,
          actor,
          upload,
          ipAddress: request.ip ?? '',
        } as EndpointRequest<R>);
      const key =
        route.creates && parseInput(idempotencyHeaderSchema, request.headers)['idempotency-key'];

      let result: unknown;
      if (route.upload) {
        result = await receiveUpload(request, response, route.upload.maxBytes, upload =>
          callHandler(context, upload),
        );
      } else if (key && actor) {
        const requestHash = hash('sha256', JSON.stringify([route.path, input]), 'buffer');
        result = await runIdempotently(
          context,
          {userId: actor.userId, key, requestHash},
          callHandler,
        );
      } else {
        result = await callHandler(context);
      }
      await sendResult(route, response, result);
    },
  };
}

/**
 * Implements a frequently read `route` with one statement that both checks the token and builds
 * the response JSON. A statement that yields no row or NULL answers 404.
 */
export function defineQueryEndpoint<R extends Route & {method: 'GET'}>(
  route: R,
  buildStatement: (input: ParsedRouteInput<R>, now: Date) => JsonStatement,
): Endpoint {
  return {
    route,
    async respond(context, request, response) {
      const token = getBearerToken(request);
      const now = context.clock.now();
      let statement: JsonStatement;
      try {
        statement = buildStatement(parseRequest(route, request), now);
      } catch (validationError) {
        // 401 and 403 take precedence over invalid input.
        await authorizeToken(context, token, route.permission);
        throw validationError;
      }
      const row = await selectJsonAsActor(context.database, statement, hashToken(token), now);
      sendJsonText(response, requireFound(requirePermission(row, route.permission).json));
    },
  };
}
