import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import {SetupError, type Settings} from '../settings';
import type {Database, Transaction} from './database';
import {migrations} from './migrations';
import {openPostgres, type Log} from './postgres';
import {openSqlite} from './sqlite';

export const sqliteFileOf = ({dataDir}: Settings): string => path.join(dataDir, 'workplace.sqlite');

export function refuseNewer(what: 'database' | 'backup', applied: readonly string[]): void {
  const unknown = applied.filter(name => !(name in migrations));
  if (unknown.length > 0) {
    throw new SetupError(
      `This ${what} was written by a newer Workplace (it has ${unknown.join(', ')}). Upgrade the server.`,
    );
  }
}

/** Applies what is missing, all or nothing. Kysely's migrator is not atomic on SQLite. */
export async function migrate(tx: Transaction, wanted = Object.keys(migrations)): Promise<void> {
  await tx.lock('migrations');
  await tx.sql.schema
    .createTable('migrations')
    .ifNotExists()
    .addColumn('name', 'text', column => column.primaryKey())
    .execute();
  const rows = await tx.sql.selectFrom('migrations').select('name').execute();
  const applied = rows.map(row => row.name);
  refuseNewer('database', applied);
  for (const [name, up] of Object.entries(migrations)) {
    if (wanted.includes(name) && !applied.includes(name)) {
      await up(tx);
      await tx.sql.insertInto('migrations').values({name}).execute();
    }
  }
}

/** The database as it is, with no migration applied. */
export async function connect(settings: Settings, log: Log): Promise<Database> {
  try {
    if (settings.databaseUrl) {
      return await openPostgres(settings.databaseUrl, log);
    }
    await mkdir(settings.dataDir, {recursive: true, mode: 0o700});
    return openSqlite(sqliteFileOf(settings));
  } catch (error) {
    throw new SetupError(`Cannot open the database: ${String(error)}`);
  }
}

export async function openDatabase(settings: Settings, log: Log): Promise<Database> {
  const db = await connect(settings, log);
  try {
    await db.write(migrate);
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}
