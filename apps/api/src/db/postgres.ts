import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../installation';
import { messageOf } from '../log';
import { onlyRow, type Connection, type OpenOptions } from './database';

async function prepare(pool: pg.Pool, { mustExist }: OpenOptions): Promise<void> {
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

export async function openPostgres(url: string, options: OpenOptions): Promise<Connection> {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    // Compiling a report's query takes longer than running it.
    options: '-c timezone=UTC -c datestyle=ISO -c jit=off',
  });
  // A dropped connection must not end the process. One that is in use fails its own query instead.
  pool.on('error', options.onError);
  pool.on('connect', (client) => client.on('error', () => undefined));
  try {
    await prepare(pool, options);
  } catch (cause) {
    await pool.end();
    throw new Error(`The database at DATABASE_URL cannot be used: ${messageOf(cause)}.`, { cause });
  }
  return { db: drizzle(pool), close: () => pool.end() };
}
