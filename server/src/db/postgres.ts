import type {FastifyBaseLogger} from 'fastify';
import {Kysely, PostgresDialect, sql} from 'kysely';
import type {Client} from 'pg';
import {MINUTE, SECOND} from '@workplace/core/time';
import type {Channel, Database, Listener, Sql} from './database';

export type Log = Pick<FastifyBaseLogger, 'warn'>;

const PATIENCE_MS = 10 * SECOND;
const CHECK_EVERY_MS = 2 * SECOND;

/** Keeps one connection listening, and resolves to what ends it. */
async function subscribe(
  newClient: () => Client,
  tell: Listener,
  lost: (error: Error) => void,
): Promise<() => Promise<void>> {
  let client: Client | undefined;
  let checking: Promise<void> | undefined;

  async function listen(): Promise<void> {
    client = newClient().on('error', lost);
    client.on('notification', ({channel, payload = ''}) => tell(channel as Channel, payload));
    await client.connect();
    await client.query('LISTEN events; LISTEN mail');
  }

  function drop(): void {
    // Not awaited: a peer that has vanished never says goodbye.
    client?.end().catch(lost);
    client = undefined;
  }

  // A connection that only listens would never notice that the network has dropped it.
  async function check(): Promise<void> {
    try {
      await (client?.query('select 1') ?? listen().then(() => tell('missed', '')));
    } catch (error) {
      lost(error as Error);
      drop();
    }
    checking = undefined;
  }

  await listen().catch((error: unknown) => {
    drop();
    throw error;
  });
  const timer = setInterval(() => (checking ??= check()), CHECK_EVERY_MS);
  return async () => {
    clearInterval(timer);
    await checking;
    await client?.end();
  };
}

export async function openPostgres(url: string, log: Log): Promise<Database> {
  const {default: pg} = await import('pg');
  // Instants, counts and sums all fit a double; left alone they would arrive as strings.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const config = {
    connectionString: url,
    connectionTimeoutMillis: PATIENCE_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: PATIENCE_MS,
    // Frees the locks of a server whose machine died in the middle of a write.
    idle_in_transaction_session_timeout: MINUTE,
  };
  const lost = (error: Error): void => log.warn(`Lost a database connection: ${error.message}`);
  const listeners: Listener[] = [];
  const unsubscribe = await subscribe(
    () => new pg.Client({...config, query_timeout: PATIENCE_MS}),
    (channel, payload) => listeners.forEach(listener => listener(channel, payload)),
    lost,
  );
  const pool = new pg.Pool(config).on('error', () => {});
  pool.on('connect', client => client.on('error', lost));
  const db: Sql = new Kysely({dialect: new PostgresDialect({pool})});

  return {
    dialect: 'postgres',
    sql: db,
    aside: {dialect: 'postgres', sql: db},
    write: work =>
      db.transaction().execute(trx =>
        work({
          dialect: 'postgres',
          sql: trx,
          lock: async (key, mode) => {
            const take = sql.raw(mode ? 'pg_advisory_xact_lock_shared' : 'pg_advisory_xact_lock');
            await sql`select ${take}(hashtextextended(${key}, 0))`.execute(trx);
          },
          signal: async (channel, payload) => {
            await sql`select pg_notify(${channel}, ${payload})`.execute(trx);
          },
        }),
      ),
    listen: listener => {
      listeners.push(listener);
    },
    close: async () => {
      await Promise.all([unsubscribe(), db.destroy()]);
    },
  };
}
