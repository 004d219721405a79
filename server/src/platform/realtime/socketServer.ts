import {SOCKET_PATH} from '@seamlane/contract';
import {createAdapter} from '@socket.io/postgres-adapter';
import {debounce} from 'es-toolkit';
import type {Pool, PoolClient} from 'pg';
import type {Logger} from 'pino';
import {Server} from 'socket.io';
import {createPool} from '../database/pool';
import {createRealtime} from './realtime';

const MAX_PACKET_BYTES = 100_000;
/** NOTIFY rejects payloads of 8,000 bytes, which the adapter's default threshold lets through. */
const MAX_NOTIFY_BYTES = 7_000;
const ADAPTER_POOL_SIZE = 3;
/** The adapter listens again within 3 s of losing its connection. */
const ADAPTER_RECOVERY_MS = 4_000;

/** The adapter never releases a listening connection that was lost, which would exhaust its pool. */
function releaseLostConnections(pool: Pool) {
  const acquiredClients = new Set<PoolClient>();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', client =>
    client.on('end', () => acquiredClients.has(client) && client.release(true)),
  );
}

/** Creates a Socket.IO server that is linked to the other processes through PostgreSQL. */
export function createSocketServer(databaseUrl: string, logger: Logger) {
  const pool = createPool(databaseUrl, ADAPTER_POOL_SIZE, logger);
  releaseLostConnections(pool);

  // Events are lost while the link is down, so clients catch up once it has recovered.
  const shutdown = new AbortController();
  const scheduleCatchUp = debounce(() => reconnectClients(), ADAPTER_RECOVERY_MS, {
    signal: shutdown.signal,
  });
  pool.on('connect', client => client.on('error', scheduleCatchUp));

  const io = new Server({
    path: SOCKET_PATH,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    adapter: createAdapter(pool, {
      payloadThreshold: MAX_NOTIFY_BYTES,
      errorHandler(error) {
        logger.warn({err: error}, 'Socket adapter failed');
        scheduleCatchUp();
      },
    }),
  });
  const {realtime, relayCommands, reconnectClients} = createRealtime(io);

  return {
    io,
    realtime,
    reconnectClients,
    /** Closes the sockets and the HTTP server, which waits for requests in flight. */
    async stop() {
      shutdown.abort();
      await io.close();
      relayCommands();
      await pool.end();
    },
  };
}
