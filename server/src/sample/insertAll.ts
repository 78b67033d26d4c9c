import type {Insertable} from 'kysely';
import {insertRows} from '../db/bulk';
import type {Database} from '../db/database';
import type {Tables} from '../db/schema';

export const insertAll = <Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> => db.write(tx => insertRows(tx, table, rows));
