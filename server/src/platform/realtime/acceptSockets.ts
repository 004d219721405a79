import type {DefaultEventsMap, Server} from 'socket.io';
import type {Actor} from '../auth/actor';
import {authorizeToken} from '../auth/authorize';
import {selectEndedSessionIds} from '../auth/queries';
import type {Context} from '../context';
import {reportFailure} from '../errors';
import {getActorRooms} from './realtime';
import type {SocketEndpoint} from './socketEndpoint';

export type SocketServer = Server<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  {token: string; actor: Actor}
>;

const SESSION_CHECK_INTERVAL_MS = 60_000;

/** Covers the sessions that end without a revocation, such as by expiry. */
async function disconnectEndedSessions(io: SocketServer, context: Context) {
  const sessionIds = [...io.sockets.sockets.values()].map(socket => socket.data.actor.sessionId);
  context.realtime.disconnectSessions(
    await selectEndedSessionIds(context.database, sessionIds, context.clock.now()),
  );
}

/** Authenticates sockets and routes their events. Returns a function that stops the session check. */
export function acceptSockets(
  io: SocketServer,
  context: Context,
  endpoints: SocketEndpoint[],
): () => void {
  io.use((socket, next) => {
    const {token: offeredToken} = socket.handshake.auth as {token?: unknown};
    const token = typeof offeredToken === 'string' ? offeredToken : '';
    authorizeToken(context, token, 'events.receive').then(
      actor => {
        socket.data = {token, actor};
        next();
      },
      error => next(new Error(reportFailure(context.logger, error, {operation: 'connect'}).code)),
    );
  });

  io.on('connection', socket => {
    void socket.join(getActorRooms(socket.data.actor));
    for (const endpoint of endpoints) {
      socket.on(
        endpoint.name,
        async (payload: unknown, acknowledge?: (result: unknown) => void) => {
          const result = await endpoint.respond(context, socket.data.token, payload);
          if (typeof acknowledge === 'function') {
            acknowledge(result);
          }
        },
      );
    }
  });

  const timer = setInterval(() => {
    disconnectEndedSessions(io, context).catch((error: unknown) =>
      context.logger.warn({err: error}, 'Socket session check failed'),
    );
  }, SESSION_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}
