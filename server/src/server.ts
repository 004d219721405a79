import type {Server as HttpServer} from 'node:http';
import {UPLOAD_TIMEOUT_MS} from '@seamlane/contract';
import type {RequestHandler} from 'express';
import {areas} from './areas';
import type {Context, Dependencies} from './platform/context';
import {createDatabase} from './platform/database/database';
import {createPool} from './platform/database/pool';
import {createApp} from './platform/http/app';
import {createConnectionCloser} from './platform/http/connections';
import {idempotencyCleanupJob} from './platform/idempotency/service';
import {failedJobCleanupJob} from './platform/jobs/cleanup';
import {mailJobHandler} from './platform/mail/service';
import {createRateLimiter} from './platform/rateLimiter';
import {acceptSockets} from './platform/realtime/acceptSockets';
import {createSocketServer} from './platform/realtime/socketServer';

/** Longer than a proxy's usual 60 s, so the proxy never reuses a connection that is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

export const jobHandlers = [
  mailJobHandler,
  idempotencyCleanupJob,
  failedJobCleanupJob,
  ...areas.flatMap(area => area.jobHandlers ?? []),
];

/** Attaches the API, the sockets and `webHandlers` to `httpServer`. The database must be migrated. */
export function attachServer(
  httpServer: HttpServer,
  dependencies: Dependencies,
  webHandlers: RequestHandler[],
) {
  const {settings, logger} = dependencies;
  const pool = createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, logger);
  const socketServer = createSocketServer(settings.DATABASE_URL, logger);
  const context: Context = {
    ...dependencies,
    database: createDatabase(pool),
    realtime: socketServer.realtime,
    rateLimiter: createRateLimiter(pool),
  };

  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  httpServer.requestTimeout = UPLOAD_TIMEOUT_MS;
  httpServer.on('request', createApp(context, areas, webHandlers));
  const stopSessionCheck = acceptSockets(
    socketServer.io,
    context,
    areas.flatMap(area => area.socketEndpoints ?? []),
  );
  socketServer.io.attach(httpServer);
  const closeConnections = createConnectionCloser(httpServer, socketServer.io);

  return {
    context,
    reconnectClients: socketServer.reconnectClients,
    closeConnections,
    /** Closes the connections and releases all resources. */
    async stop() {
      stopSessionCheck();
      await closeConnections();
      await socketServer.stop();
      await context.tasks.stop();
      await pool.end();
    },
  };
}
