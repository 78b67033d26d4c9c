import {sql, type Kysely} from 'kysely';
import type {Transaction} from '../db/database';
import {connect, migrate} from '../db/open';
import {readWhole, type FileStore} from '../media/store';
import type {MediaRow} from '../media/tables';
import {SetupError, type Settings} from '../settings';
import {countRows, tablesOf} from './catalogue';

export type Row = Record<string, string | number | null>;

/** All records of an installation at one instant, in a form that suits either database. */
export interface Records {
  migrations: string[];
  /** The number of rows, by table. */
  counts: Record<string, number>;
  rows(table: string): AsyncIterable<Row>;
}

export interface CopiedFiles {
  files: number;
  /** The ids of files that a record holds but that were not found whole. */
  lost: string[];
}

export interface Copied extends CopiedFiles {
  records: number;
}

const ROWS_PER_INSERT = 200;
const FILES_AT_ONCE = 8;

async function* inBatches<Item>(items: AsyncIterable<Item>, size: number): AsyncIterable<Item[]> {
  let batch: Item[] = [];
  for await (const item of items) {
    if (batch.push(item) === size) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}

export const totalOf = ({counts}: Records): number =>
  Object.values(counts).reduce((sum, count) => sum + count, 0);

export function expectRows({counts}: Records, table: string, copied: number): void {
  if (copied !== counts[table]) {
    throw new SetupError(`${table} has ${counts[table] ?? 0} rows, but ${copied} were copied.`);
  }
}

export async function copyFiles(
  records: Records,
  from: FileStore,
  to: FileStore,
): Promise<CopiedFiles> {
  const copied: CopiedFiles = {files: 0, lost: []};
  async function copy(row: MediaRow): Promise<void> {
    const bytes = await readWhole(from, row.id);
    if (bytes?.length === row.bytes) {
      await to.put(row.id, bytes);
      copied.files++;
    } else if (row.holderId) {
      // A file that nothing holds may be an upload under way, which the app will repeat.
      copied.lost.push(row.id);
    }
  }
  for await (const batch of inBatches(records.rows('media'), FILES_AT_ONCE)) {
    await Promise.all((batch as unknown as MediaRow[]).map(copy));
  }
  return copied;
}

async function refuseUnlessEmpty(tx: Transaction): Promise<void> {
  await tx.lock('migrations');
  if ((await tablesOf(tx)).length > 0) {
    throw new SetupError(
      'The database already holds data, and was left as it is. Name a new DATA_DIR, or an empty database in DATABASE_URL.',
    );
  }
}

/** Builds the tables as they were when the records were written, fills them, and upgrades them. */
async function fill(tx: Transaction, records: Records): Promise<void> {
  await refuseUnlessEmpty(tx);
  await migrate(tx, records.migrations);
  const tables = await tablesOf(tx);
  const untyped = tx.sql as unknown as Kysely<Record<string, Row>>;
  // Rows that migrations write, such as their own names, are among the records too.
  for (const table of tables.toReversed()) {
    await untyped.deleteFrom(table).execute();
  }
  const strays = Object.keys(records.counts).filter(table => !tables.includes(table));
  if (strays.length > 0) {
    throw new SetupError(`These tables are not Workplace's own: ${strays.join(', ')}.`);
  }
  for (const table of tables) {
    for await (const batch of inBatches(records.rows(table), ROWS_PER_INSERT)) {
      await untyped.insertInto(table).values(batch).execute();
    }
    expectRows(records, table, await countRows(tx, table));
    if (tx.dialect === 'postgres') {
      // Until it has seen a table's size, the planner would read whole tables.
      await sql`analyze ${sql.table(table)}`.execute(tx.sql);
    }
  }
  await migrate(tx);
}

/** Fills an empty installation. The records come last and in one commit, so a failure can be repeated. */
export async function install(
  settings: Settings,
  records: Records,
  bringFiles: () => Promise<CopiedFiles>,
): Promise<Copied> {
  const db = await connect(settings, console);
  try {
    await db.write(refuseUnlessEmpty);
    const copied = await bringFiles();
    await db.write(tx => fill(tx, records));
    return {...copied, records: totalOf(records)};
  } finally {
    await db.close();
  }
}
