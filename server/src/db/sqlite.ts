import {setImmediate as nextTurn} from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type QueryResult,
} from 'kysely';
import {LRUCache} from 'lru-cache';
import {readerThreadOn} from './aside';
import type {Channel, Database, Listener, Reader, Sql, Transaction} from './database';

const MAX_WRITES_PER_COMMIT = 128;
const MAX_GATHERING_MS = 20;

const done = async (): Promise<void> => {};

const unsupported = (): never => {
  throw new Error('Use Database.write for transactions, and page long reads');
};

/** One connection, with statements prepared once, which Kysely's own SQLite dialect does not do. */
function readerOver(file: Sqlite.Database): Required<Reader> {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: text => file.prepare(text),
  });
  function execute<Row>(text: string, parameters: readonly unknown[]): QueryResult<Row> {
    const statement = statements.memo(text);
    return statement.reader
      ? {rows: statement.all(parameters) as Row[]}
      : {rows: [], numAffectedRows: BigInt(statement.run(parameters).changes)};
  }
  const sql = kyselyOver({executeQuery: async query => execute(query.sql, query.parameters)});
  return {dialect: 'sqlite', sql, execute};
}

function kyselyOver({executeQuery}: Pick<DatabaseConnection, 'executeQuery'>): Sql {
  const connection: DatabaseConnection = {executeQuery, streamQuery: unsupported};
  return new Kysely({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: db => new SqliteIntrospector(db),
      createDriver: () => ({
        init: done,
        acquireConnection: async () => connection,
        releaseConnection: done,
        beginTransaction: unsupported,
        commitTransaction: unsupported,
        rollbackTransaction: unsupported,
        destroy: done,
      }),
    },
  });
}

interface Write {
  /** Does the work and returns what to call once it is committed. */
  run(): Promise<() => void>;
  fail(error: unknown): void;
}

/**
 * The embedded database. Writes that arrive together share one commit, and so one disk sync; each
 * has its own savepoint, so one that throws leaves the others whole.
 */
export function openSqlite(path: string): Database {
  const writer = new Sqlite(path);
  writer.pragma('journal_mode = WAL');
  writer.pragma('synchronous = FULL');
  writer.pragma('foreign_keys = ON');
  // 16 MB. A rush rewrites the same index pages, which a longer log then copies back only once.
  writer.pragma('wal_autocheckpoint = 4000');
  // What a savepoint may have to undo would otherwise go to a temporary file, page by page.
  writer.pragma('temp_store = MEMORY');
  const reader = new Sqlite(path, {readonly: true});
  const {dialect, sql, execute} = readerOver(writer);
  const thread = readerThreadOn(path);
  const savepoint = writer.prepare('SAVEPOINT work');
  const release = writer.prepare('RELEASE work');
  const listeners: Listener[] = [];
  const waiting: Write[] = [];
  let draining: Promise<void> | undefined;

  async function attempt(write: Write): Promise<() => void> {
    savepoint.run();
    try {
      const settle = await write.run();
      release.run();
      return settle;
    } catch (error) {
      // After a fault such as a full disk, SQLite has already undone the whole group.
      if (!writer.inTransaction) {
        throw error;
      }
      writer.exec('ROLLBACK TO work; RELEASE work');
      return () => write.fail(error);
    }
  }

  /** Does writes for as long as each turn of the event loop brings more, then commits them. */
  async function commitGroup(): Promise<void> {
    const group = waiting.splice(0, MAX_WRITES_PER_COMMIT);
    const outcomes: (() => void)[] = [];
    const deadline = performance.now() + MAX_GATHERING_MS;
    try {
      writer.exec('BEGIN IMMEDIATE');
      while (outcomes.length < group.length) {
        for (const write of group.slice(outcomes.length)) {
          outcomes.push(await attempt(write));
        }
        await nextTurn();
        if (performance.now() < deadline) {
          group.push(...waiting.splice(0, MAX_WRITES_PER_COMMIT - group.length));
        }
      }
      writer.exec('COMMIT');
    } catch (error) {
      if (writer.inTransaction) {
        writer.exec('ROLLBACK');
      }
      group.forEach(write => write.fail(error));
      return;
    }
    outcomes.forEach(settle => settle());
  }

  async function drain(): Promise<void> {
    while (waiting.length > 0) {
      // Answers to the last group go out first, and the caller's own turn ends.
      await nextTurn();
      await commitGroup();
    }
    draining = undefined;
  }

  return {
    ...readerOver(reader),
    aside: {dialect, sql: kyselyOver(thread)},
    write: work =>
      new Promise((resolve, fail) => {
        const signals: [Channel, string][] = [];
        const tx: Transaction = {
          dialect,
          sql,
          execute,
          lock: done,
          signal: async (channel, payload) => {
            signals.push([channel, payload]);
          },
        };
        const run = async (): Promise<() => void> => {
          const result = await work(tx);
          return () => {
            resolve(result);
            signals.forEach(signal => listeners.forEach(listener => listener(...signal)));
          };
        };
        waiting.push({run, fail});
        draining ??= drain();
      }),
    listen: listener => {
      listeners.push(listener);
    },
    close: async () => {
      await draining;
      await thread.close();
      reader.close();
      writer.close();
    },
  };
}
