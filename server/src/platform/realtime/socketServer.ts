import {SOCKET_PATH} from '@seamlane/contract';
import {createAdapter} from '@socket.io/postgres-adapter';
import {debounce, delay} from 'es-toolkit';
import type {Pool, PoolClient} from 'pg';
import type {Logger} from 'pino';
import {Server} from 'socket.io';
import {createPool} from '../database/pool';
import type {SocketServer} from './acceptSockets';
import {createRealtime} from './realtime';

const MAX_PACKET_BYTES = 100_000;
/** NOTIFY rejects payloads of 8,000 bytes, which the adapter's default threshold lets through. */
const MAX_NOTIFY_BYTES = 7_000;
const ADAPTER_POOL_SIZE = 3;
/** The adapter listens again within 3 s of losing its connection. */
const ADAPTER_RECOVERY_MS = 4_000;
const DRAIN_POLL_INTERVAL_MS = 10;

/** The adapter never releases a listening connection that was lost, which would exhaust its pool. */
function releaseLostConnections(pool: Pool) {
  const acquiredClients = new Set<PoolClient>();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', client =>
    client.on('end', () => acquiredClients.has(client) && client.release(true)),
  );
}

/** `pool.end` discards waiting queries, and the adapter does not say when it has published. */
async function drainPool(pool: Pool) {
  while (pool.waitingCount > 0 || pool.idleCount < pool.totalCount) {
    await delay(DRAIN_POLL_INTERVAL_MS);
  }
  await pool.end();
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
  let isLinkDown = false;
  pool.on('connect', client => client.on('error', () => (isLinkDown = true)));
  pool.on('acquire', () => {
    if (isLinkDown) {
      isLinkDown = false;
      scheduleCatchUp();
    }
  });

  const io: SocketServer = new Server({
    path: SOCKET_PATH,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    adapter: createAdapter(pool, {
      payloadThreshold: MAX_NOTIFY_BYTES,
      errorHandler(error) {
        logger.warn({err: error}, 'Socket adapter failed');
        isLinkDown = true;
      },
    }),
  });
  const {realtime, relayCommands, reconnectClients} = createRealtime(io);

  return {
    io,
    realtime,
    reconnectClients,
    /** Relays the last events and closes the link. `io` must already be closed. */
    async stop() {
      shutdown.abort();
      relayCommands();
      await drainPool(pool);
    },
  };
}
