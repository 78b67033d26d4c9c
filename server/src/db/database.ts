import type {Kysely, QueryResult} from 'kysely';
import type {Tables} from './schema';

export type Sql = Kysely<Tables>;

/** Anything that can be queried: the database (committed data only) or a transaction. */
export interface Reader {
  readonly dialect: 'sqlite' | 'postgres';
  readonly sql: Sql;
  /** For `prepared`: SQLite answers a small query sooner than Kysely can pass it on. */
  execute?<Row>(text: string, parameters: readonly unknown[]): QueryResult<Row>;
}

export type Channel = 'events' | 'mail';
/** `missed` comes after a time in which this process could not hear signals. */
export type Listener = (channel: Channel | 'missed', payload: string) => void;

export interface Transaction extends Reader {
  /**
   * Waits until no other transaction holds `key`. Take it before a read that decides a write.
   * SQLite runs one write at a time, so only PostgreSQL shows a missing lock.
   * Shared holders wait only for an exclusive one.
   */
  lock(key: string, mode?: 'shared'): Promise<void>;
  /**
   * Tells the listeners of every server process, if and when the transaction commits.
   * PostgreSQL commits such transactions one at a time. A `hint` spares it that by following the
   * commit, and so is lost if the server dies in between.
   */
  signal(channel: Channel, payload: string, kind?: 'hint'): Promise<void>;
}

export interface Database extends Reader {
  /**
   * For a query that reads much and returns little. SQLite would otherwise run it on the thread
   * that takes punches.
   */
  readonly aside: Reader;
  /**
   * Runs `work` atomically and resolves once it is on disk. `work` must await nothing but `tx`:
   * other writes wait for it, and a nested `write` would wait for ever.
   */
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  listen(listener: Listener): void;
  close(): Promise<void>;
}
