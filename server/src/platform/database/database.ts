import {hash} from 'node:crypto';
import {camelCase, memoize, zipObject} from 'es-toolkit';
import pg from 'pg';

export interface QueryOptions {
  /**
   * Plans the statement for each call's values. A statement with optional filters needs this, because
   * a prepared statement can settle on one generic plan, which cannot choose an index by filter.
   */
  customPlan?: boolean;
}

/**
 * Runs SQL as prepared statements. Rows have camelCase keys; `date` and `numeric` columns are
 * text, `timestamptz` is ISO 8601 text and `bigint` is a number.
 */
export interface Database {
  queryRows<Row>(sql: string, values?: unknown[], options?: QueryOptions): Promise<Row[]>;
  /** Returns the first row, and throws when there is none. */
  queryRow<Row>(sql: string, values?: unknown[]): Promise<Row>;
  queryOptionalRow<Row>(sql: string, values?: unknown[]): Promise<Row | undefined>;
  /** Returns the first column of each row. */
  queryColumn<Value>(sql: string, values?: unknown[], options?: QueryOptions): Promise<Value[]>;
  /** Returns the number of affected rows. */
  execute(sql: string, values?: unknown[]): Promise<number>;
  runTransaction<Result>(operation: (database: Database) => Promise<Result>): Promise<Result>;
}

const getStatementName = memoize((sql: string) => hash('sha1', sql));
const getColumnKey = memoize(camelCase);

function createQueryMethods(client: pg.Pool | pg.PoolClient): Omit<Database, 'runTransaction'> {
  function runStatement(sql: string, values: unknown[] = [], {customPlan}: QueryOptions = {}) {
    return client.query<unknown[]>({
      name: customPlan ? undefined : getStatementName(sql),
      text: sql,
      values,
      rowMode: 'array',
    });
  }

  async function queryRows<Row>(sql: string, values?: unknown[], options?: QueryOptions) {
    const {fields, rows} = await runStatement(sql, values, options);
    const keys = fields.map(field => getColumnKey(field.name));
    return rows.map(row => zipObject(keys, row) as Row);
  }

  return {
    queryRows,
    async queryRow<Row>(sql: string, values?: unknown[]) {
      const [row] = await queryRows<Row>(sql, values);
      if (row === undefined) {
        throw new Error(`Expected one row from: ${sql}`);
      }
      return row;
    },
    async queryOptionalRow<Row>(sql: string, values?: unknown[]) {
      const [row] = await queryRows<Row>(sql, values);
      return row;
    },
    async queryColumn<Value>(sql: string, values?: unknown[], options?: QueryOptions) {
      const {rows} = await runStatement(sql, values, options);
      return rows.map(([value]) => value as Value);
    },
    async execute(sql, values) {
      const {rowCount} = await runStatement(sql, values);
      return rowCount ?? 0;
    },
  };
}

export function createDatabase(pool: pg.Pool): Database {
  return {
    ...createQueryMethods(pool),
    async runTransaction(operation) {
      const client = await pool.connect();
      const transaction: Database = {
        ...createQueryMethods(client),
        runTransaction: nestedOperation => nestedOperation(transaction),
      };
      try {
        await client.query('BEGIN');
        const result = await operation(transaction);
        await client.query('COMMIT');
        client.release();
        return result;
      } catch (error) {
        // Releasing with an error destroys the connection instead of reusing it.
        await client.query('ROLLBACK').then(
          () => client.release(),
          (rollbackError: Error) => client.release(rollbackError),
        );
        throw error;
      }
    },
  };
}

/** Returns a LIKE pattern that matches text containing `term` literally. */
export function buildContainsPattern(term: string): string {
  return `%${term.replace(/[\\%_]/g, '\\$&')}%`;
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === '23505' &&
    error.constraint === constraintName
  );
}
