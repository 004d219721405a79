import pg from 'pg';
import type {Logger} from 'pino';

const {builtins} = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;

/** Rows use the contract's representations. `numeric` is already exact text. */
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, text => text);
types.setTypeParser(builtins.TIMESTAMPTZ, text => parseTimestamp(text).toISOString());
types.setTypeParser(builtins.INT8, Number);

export function createPool(connectionString: string, size: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max: size,
    types,
    // JIT compilation outlasts these statements, and the default page cost assumes spinning disks.
    options: '-c jit=off -c random_page_cost=1.1',
    connectionTimeoutMillis: 10_000,
    // A closed connection loses its prepared plans, and the default closes one after 10 s.
    idleTimeoutMillis: 600_000,
    keepAlive: true,
    // The system's default is two hours, in which a dead LISTEN connection would go unnoticed.
    keepAliveInitialDelayMillis: 10_000,
  });
  const logConnectionError = (error: Error) =>
    logger.warn({err: error}, 'Database connection lost');
  // Without both listeners, a dropped idle or checked-out connection is an uncaught exception.
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}
