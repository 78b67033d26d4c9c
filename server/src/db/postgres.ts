import type {FastifyBaseLogger} from 'fastify';
import {Kysely, PostgresDialect, sql, type PostgresPool, type PostgresPoolClient} from 'kysely';
import type {Pool} from 'pg';
import {MINUTE, SECOND} from '@workplace/core/time';
import type {Channel, Database, Listener, Reader, Sql} from './database';
import {subscribe} from './postgresListener';
import {prepared, statementNames} from './prepared';

export type Log = Pick<FastifyBaseLogger, 'warn'>;

const PATIENCE_MS = 10 * SECOND;

const lockQuery = (take: string): ((tx: Reader, args: {key: string}) => Promise<unknown>) =>
  prepared((db, {key}: {key: string}) =>
    db.selectNoFrom(sql`${sql.raw(take)}(hashtextextended(${key}, 0))`.as('held')),
  );
const lockAlone = lockQuery('pg_advisory_xact_lock');
const lockShared = lockQuery('pg_advisory_xact_lock_shared');

interface Signal {
  channel: Channel;
  payload: string;
}

const notify = prepared((db, {channel, payload}: Signal) =>
  db.selectNoFrom(sql`pg_notify(${channel}, ${payload})`.as('sent')),
);

/** The pool as Kysely takes it, with the statements of `prepared` sent under their names. */
const naming = (pool: Pool): PostgresPool => ({
  end: () => pool.end(),
  connect: async () => {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]): Promise<unknown> =>
      client.query({text, values, name: statementNames.get(text)});
    return {query: query as PostgresPoolClient['query'], release: client.release};
  },
});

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
  const db: Sql = new Kysely({dialect: new PostgresDialect({pool: naming(pool)})});
  const dialect = 'postgres';

  return {
    dialect,
    sql: db,
    aside: {dialect, sql: db},
    write: async work => {
      const hints: Signal[] = [];
      const result = await db.transaction().execute(trx => {
        const tx: Reader = {dialect, sql: trx};
        return work({
          dialect,
          sql: trx,
          lock: async (key, mode) => {
            await (mode ? lockShared : lockAlone)(tx, {key});
          },
          signal: async (channel, payload, kind) => {
            await (kind ? hints.push({channel, payload}) : notify(tx, {channel, payload}));
          },
        });
      });
      for (const hint of hints) {
        await notify({dialect, sql: db}, hint).catch(lost);
      }
      return result;
    },
    listen: listener => {
      listeners.push(listener);
    },
    close: async () => {
      await Promise.all([unsubscribe(), db.destroy()]);
    },
  };
}
