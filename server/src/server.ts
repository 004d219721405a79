import type {Server as HttpServer} from 'node:http';
import type {RequestHandler} from 'express';
import {areas} from './areas';
import type {Context, Dependencies} from './platform/context';
import {createDatabase} from './platform/database/database';
import {createPool} from './platform/database/pool';
import {createApp} from './platform/http/app';
import {idempotencyCleanupJob} from './platform/idempotency/service';
import {mailJobHandler} from './platform/mail/service';
import {createRateLimiter} from './platform/rateLimiter';
import {createRealtime} from './platform/realtime/realtime';
import {acceptSockets, createSocketServer} from './platform/realtime/socketServer';

export const jobHandlers = [
  mailJobHandler,
  idempotencyCleanupJob,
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
  const io = createSocketServer(pool, logger);
  const context: Context = {
    ...dependencies,
    database: createDatabase(pool),
    realtime: createRealtime(io),
    rateLimiter: createRateLimiter(pool),
  };

  httpServer.on('request', createApp(context, areas, webHandlers));
  const stopSessionCheck = acceptSockets(
    io,
    context,
    areas.flatMap(area => area.socketEndpoints ?? []),
  );
  io.attach(httpServer);

  return {
    context,
    /** Closes the sockets, waits for requests in flight and releases all resources. */
    async stop() {
      stopSessionCheck();
      await io.close();
      await context.tasks.stop();
      await pool.end();
    },
  };
}
