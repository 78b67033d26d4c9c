import path from 'node:path';
import type {FastifyBaseLogger} from 'fastify';
import {SetupError, type Settings} from '../settings';
import type {Database, Transaction} from './database';
import {migrations} from './migrations';
import {openPostgres} from './postgres';
import {openSqlite} from './sqlite';

/** Applies what is missing, all or nothing. Kysely's migrator is not atomic on SQLite. */
async function migrate(tx: Transaction): Promise<void> {
  await tx.lock('migrations');
  await tx.sql.schema
    .createTable('migrations')
    .ifNotExists()
    .addColumn('name', 'text', column => column.primaryKey())
    .execute();
  const rows = await tx.sql.selectFrom('migrations').select('name').execute();
  const applied = rows.map(row => row.name);
  const unknown = applied.filter(name => !(name in migrations));
  if (unknown.length > 0) {
    throw new SetupError(
      `This database was written by a newer Workplace (it has ${unknown.join(', ')}). Upgrade the server.`,
    );
  }
  for (const [name, up] of Object.entries(migrations)) {
    if (!applied.includes(name)) {
      await up(tx);
      await tx.sql.insertInto('migrations').values({name}).execute();
    }
  }
}

async function connect(settings: Settings, log: FastifyBaseLogger): Promise<Database> {
  try {
    return settings.databaseUrl
      ? await openPostgres(settings.databaseUrl, log)
      : openSqlite(path.join(settings.dataDir, 'workplace.sqlite'));
  } catch (error) {
    throw new SetupError(`Cannot open the database: ${String(error)}`);
  }
}

export async function openDatabase(settings: Settings, log: FastifyBaseLogger): Promise<Database> {
  const db = await connect(settings, log);
  try {
    await db.write(migrate);
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}
