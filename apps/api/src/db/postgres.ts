import { setTimeout as sleep } from 'node:timers/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../installation';
import { messageOf } from '../log';
import { onlyRow, type Connection, type Database, type OpenOptions } from './database';

/** Less than the 20 s that a phone waits. */
const QUERY_LIMIT_MS = 15_000;
const BULK_LIMIT_MS = 3_600_000;
const CLOSE_LIMIT_MS = 1000;
const LIMIT_IN_URL = /(?<=[?&])statement_timeout=([1-9]\d*)(?:&|$)/;

type PostgresOptions = OpenOptions & {
  /** Refuse to set up a new database. */
  mustExist?: boolean;
};

function createPool(url: string, limitMs: number, onError: OpenOptions['onError']): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url.replace(LIMIT_IN_URL, ''),
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A connection can go silent, so each end has a limit of its own. PostgreSQL's come first:
    // they name the cause, and free the locks that the transaction held.
    statement_timeout: limitMs,
    idle_in_transaction_session_timeout: limitMs,
    query_timeout: limitMs + 1000,
    // Compiling a report's query takes longer than running it.
    options: '-c timezone=UTC -c datestyle=ISO -c jit=off',
  });
  // A dropped connection must not end the process. One that is in use fails its own query instead.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

/**
 * Lends `work` one connection, and always takes it back. Drizzle's own transactions lose a
 * connection that dies at `begin`, and would wait out the limit again to roll back a silent one.
 */
async function withConnection<T>(pool: pg.Pool, work: (db: Database) => Promise<T>): Promise<T> {
  const client = await pool.connect();
  let failure: Error | undefined;
  let isLost = false;
  async function query(config: pg.QueryConfig, values?: unknown[]): Promise<pg.QueryResult> {
    if (failure && isLost) throw failure;
    try {
      return await client.query(config, values);
    } catch (error) {
      failure ??= error as Error;
      isLost = !(error instanceof pg.DatabaseError);
      throw isLost ? failure : error;
    }
  }
  try {
    return await work(drizzle({ client: { query } as pg.PoolClient }));
  } finally {
    client.release(failure);
  }
}

async function prepare(pool: pg.Pool, { mustExist }: PostgresOptions): Promise<void> {
  const client = await pool.connect();
  try {
    // Processes that start together take turns. The lock goes with the connection.
    await client.query("select pg_advisory_lock(hashtext('earthworks-log migrations'))");
    const { rows } = await client.query<{ encoding: string; exists: boolean }>(
      "select current_setting('server_encoding') as encoding, to_regclass('write_log') is not null as exists",
    );
    const { encoding, exists } = onlyRow(rows);
    if (encoding !== 'UTF8' && encoding !== 'SQL_ASCII') throw new Error(`it is ${encoding}, not UTF8`);
    if (mustExist && !exists) throw new Error('it holds no Earthworks Log tables');
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    client.release(true);
  }
}

/** Does not wait long for a connection that is busy or silent. */
const closePool = (pool: pg.Pool): Promise<void> => Promise.race([pool.end(), sleep(CLOSE_LIMIT_MS)]);

export async function openPostgres(url: string, options: PostgresOptions): Promise<Connection> {
  const migrating = createPool(url, BULK_LIMIT_MS, options.onError);
  try {
    await prepare(migrating, options);
  } catch (cause) {
    throw new Error(`The database at DATABASE_URL cannot be used: ${messageOf(cause)}.`, { cause });
  } finally {
    await closePool(migrating);
  }

  const limitMs = options.isBulkWork ? BULK_LIMIT_MS : Number(LIMIT_IN_URL.exec(url)?.[1] ?? QUERY_LIMIT_MS);
  const pool = createPool(url, limitMs, options.onError);
  const db: Database = drizzle(pool);
  db.transaction = (work, config) => withConnection(pool, (one) => one.transaction(work, config));
  return { db, close: () => closePool(pool) };
}
