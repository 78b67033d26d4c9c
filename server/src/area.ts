import type {FastifyBaseLogger} from 'fastify';
import type {ExportKind} from '@workplace/core/exports';
import type {Reminder} from '@workplace/core/home';
import type {DateRange} from '@workplace/core/time';
import type {Actor} from './accounts/actor';
import type {SigningKey} from './accounts/tokens';
import type {Database, Transaction} from './db/database';
import type {Sheets} from './exports/sheet';
import type {Serve} from './http/serve';
import type {FileStore} from './media/store';
import type {HolderKind} from './media/tables';
import type {Settings} from './settings';

/** What every area is given to work with. */
export interface Context {
  settings: Settings;
  db: Database;
  files: FileStore;
  log: FastifyBaseLogger;
  signingKey: SigningKey;
  areas: readonly Area[];
}

export interface Arrival {
  companyId: string;
  userId: string;
}

export interface Departure extends Arrival {
  at: number;
}

export type MediaGuard = (context: Context, actor: Actor, holderId: string) => Promise<boolean>;
export type Exporter = (context: Context, actor: Actor, range: DateRange) => Sheets;

/** One part of the product. Its optional members are how shared features learn about it. */
export interface Area {
  routes(serve: Serve, context: Context): void;
  /** Runs at every start, before the server listens. */
  prepare?(context: Context): Promise<void>;
  /** Whether the actor may see the record that holds a file, for each kind of record. */
  mediaGuards?: Partial<Record<HolderKind, MediaGuard>>;
  /** Runs in the transaction in which a membership has just begun, perhaps not for the first time. */
  onArrival?(tx: Transaction, arrival: Arrival): Promise<void>;
  /** Runs in the transaction in which a membership has just ended. */
  onDeparture?(tx: Transaction, departure: Departure): Promise<void>;
  /** What waits for the actor now or falls due by `until`, worded in the actor's language. */
  reminders?(context: Context, actor: Actor, until: number): Promise<Reminder[]>;
  exporters?: Partial<Record<ExportKind, Exporter>>;
  /**
   * Runs hourly. No answer may depend on it having run, and running it twice must be harmless.
   * Long work asks `isStopped` between its steps.
   */
  cleanUp?(context: Context, isStopped: () => boolean): Promise<void>;
}
