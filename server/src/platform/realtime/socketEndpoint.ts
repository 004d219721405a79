import type {Acknowledgement, Permission} from '@seamlane/contract';
import type * as z from 'zod';
import type {PermittedActor} from '../auth/actor';
import {authorizeToken} from '../auth/authorize';
import type {Context} from '../context';
import {parseInput, reportFailure} from '../errors';

/** The server's implementation of one client-to-server event. */
export interface SocketEndpoint {
  name: string;
  respond(context: Context, token: string, payload: unknown): Promise<Acknowledgement<unknown>>;
}

/** Implements `event` with a handler that runs after authorization and validation. */
export function defineSocketEndpoint<P extends Exclude<Permission, 'public'>, Payload, Result>(
  event: {name: string; permission: P; payload: z.ZodType<Payload>; response: z.ZodType<Result>},
  handler: (
    context: Context,
    request: {actor: PermittedActor<P>; payload: Payload},
  ) => Promise<NoInfer<Result>>,
): SocketEndpoint {
  return {
    name: event.name,
    async respond(context, token, payload) {
      let userId: string | undefined;
      try {
        const actor = (await authorizeToken(context, token, event.permission)) as PermittedActor<P>;
        userId = actor.userId;
        return {
          ok: true,
          data: await handler(context, {actor, payload: parseInput(event.payload, payload)}),
        };
      } catch (error) {
        return {
          ok: false,
          error: reportFailure(context.logger, error, {operation: event.name, userId}),
        };
      }
    },
  };
}
