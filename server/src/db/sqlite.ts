import Sqlite from 'better-sqlite3';
import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type QueryResult,
} from 'kysely';
import {LRUCache} from 'lru-cache';
import {readerThreadOn} from './aside';
import type {Channel, Database, Listener, Sql, Transaction} from './database';

const MAX_WRITES_PER_COMMIT = 128;

const done = async (): Promise<void> => {};

const unsupported = (): never => {
  throw new Error('Use Database.write for transactions, and page long reads');
};

type Runner = Pick<DatabaseConnection, 'executeQuery'>;

/** As Kysely's own SQLite dialect runs queries, but with statements prepared once. */
function runnerOn(file: Sqlite.Database): Runner {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: text => file.prepare(text),
  });
  return {
    async executeQuery<Row>({sql, parameters}: CompiledQuery): Promise<QueryResult<Row>> {
      const statement = statements.memo(sql);
      return statement.reader
        ? {rows: statement.all(parameters) as Row[]}
        : {rows: [], numAffectedRows: BigInt(statement.run(parameters).changes)};
    },
  };
}

function kyselyOver({executeQuery}: Runner): Sql {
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
  const reader = new Sqlite(path, {readonly: true});
  const writerSql = kyselyOver(runnerOn(writer));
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

  async function commit(group: Write[]): Promise<void> {
    const outcomes: (() => void)[] = [];
    try {
      writer.exec('BEGIN IMMEDIATE');
      for (const write of group) {
        outcomes.push(await attempt(write));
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
      await new Promise(setImmediate);
      await commit(waiting.splice(0, MAX_WRITES_PER_COMMIT));
    }
    draining = undefined;
  }

  return {
    dialect: 'sqlite',
    sql: kyselyOver(runnerOn(reader)),
    aside: {dialect: 'sqlite', sql: kyselyOver(thread)},
    write: work =>
      new Promise((resolve, fail) => {
        const signals: [Channel, string][] = [];
        const tx: Transaction = {
          dialect: 'sqlite',
          sql: writerSql,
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
