import type {FastifyBaseLogger} from 'fastify';
import {Kysely, PostgresDialect, sql} from 'kysely';
import {SECOND} from '@workplace/core/time';
import type {Channel, Database, Listener, Sql} from './database';

export async function openPostgres(url: string, log: FastifyBaseLogger): Promise<Database> {
  const {default: pg} = await import('pg');
  // Instants, counts and sums all fit a double; left alone they would arrive as strings.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const config = {connectionString: url, connectionTimeoutMillis: 10 * SECOND};
  const lost = (error: Error): void => log.warn(`Lost a database connection: ${error.message}`);
  const pool = new pg.Pool(config).on('error', () => {});
  pool.on('connect', client => client.on('error', lost));
  const db: Sql = new Kysely({dialect: new PostgresDialect({pool})});
  const listeners: Listener[] = [];
  let subscriber: InstanceType<typeof pg.Client>;
  let retry: NodeJS.Timeout | undefined;

  async function subscribe(): Promise<void> {
    subscriber = new pg.Client(config);
    subscriber.on('error', lost).once('end', () => {
      retry = setTimeout(() => subscribe().catch(lost), SECOND);
    });
    subscriber.on('notification', ({channel, payload = ''}) =>
      listeners.forEach(listener => listener(channel as Channel, payload)),
    );
    await subscriber.connect();
    await subscriber.query('LISTEN events; LISTEN mail');
  }

  await sql`select 1`.execute(db);
  await subscribe();
  return {
    dialect: 'postgres',
    sql: db,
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
      clearTimeout(retry);
      await Promise.all([subscriber.removeAllListeners('end').end(), db.destroy()]);
    },
  };
}
