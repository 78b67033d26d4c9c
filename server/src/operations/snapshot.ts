import {existsSync} from 'node:fs';
import Sqlite from 'better-sqlite3';
import {Kysely, sql, SqliteDialect} from 'kysely';
import type {Reader, Sql} from '../db/database';
import {connect, sqliteFileOf} from '../db/open';
import {SetupError, type Settings} from '../settings';
import {countRows, tablesOf} from './catalogue';
import type {Records, Row} from './records';

// A snapshot never migrates, so a newer release can back up an older one's database unchanged.

type Work<Result> = (records: Records) => Promise<Result>;

async function recordsIn(reader: Reader, rows: Records['rows']): Promise<Records> {
  const tables = await tablesOf(reader);
  if (!tables.includes('migrations')) {
    throw new SetupError('The database holds no Workplace data.');
  }
  const counts: Records['counts'] = {};
  for (const table of tables) {
    counts[table] = await countRows(reader, table);
  }
  const applied = await reader.sql.selectFrom('migrations').select('name').execute();
  return {migrations: applied.map(row => row.name), counts, rows};
}

/** With `alone`, it refuses a database that a server has open, and keeps servers out meanwhile. */
export async function withSqliteSnapshot<Result>(
  settings: Settings,
  work: Work<Result>,
  {alone = false} = {},
): Promise<Result> {
  const path = sqliteFileOf(settings);
  if (!existsSync(path)) {
    throw new SetupError(`There is no database at ${path}. Set DATA_DIR as the server has it.`);
  }
  const file = new Sqlite(path, alone ? {timeout: 0} : {readonly: true});
  async function* rows(table: string): AsyncIterable<Row> {
    yield* file.prepare<[], Row>(`select * from "${table}"`).iterate();
  }
  try {
    file.exec(alone ? 'PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE' : 'BEGIN');
    const db: Sql = new Kysely({dialect: new SqliteDialect({database: file})});
    return await work(await recordsIn({dialect: 'sqlite', sql: db}, rows));
  } catch (error) {
    const inUse = error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY';
    throw inUse ? new SetupError(`${path} is in use. Stop the server first.`) : error;
  } finally {
    file.close();
  }
}

async function* throughCursor(trx: Sql, table: string): AsyncIterable<Row> {
  await sql`declare batch no scroll cursor for select * from ${sql.table(table)}`.execute(trx);
  let rows: Row[];
  do {
    ({rows} = await sql<Row>`fetch 500 from batch`.execute(trx));
    yield* rows;
  } while (rows.length > 0);
  await sql`close batch`.execute(trx);
}

/** Gives `work` the records as they are now, whatever servers write meanwhile. */
export async function withSnapshot<Result>(
  settings: Settings,
  work: Work<Result>,
): Promise<Result> {
  if (!settings.databaseUrl) {
    return withSqliteSnapshot(settings, work);
  }
  const db = await connect(settings, console);
  return db.sql
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async trx =>
      work(await recordsIn({dialect: 'postgres', sql: trx}, table => throughCursor(trx, table))),
    )
    .finally(() => db.close());
}
