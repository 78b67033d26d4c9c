import type {Insertable} from 'kysely';
import type {Database} from '../db/database';
import type {Tables} from '../db/schema';

export async function insertAll<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  await db.write(async ({sql}) => {
    for (let start = 0; start < rows.length; start += 500) {
      await sql
        .insertInto(table)
        .values(rows.slice(start, start + 500))
        .execute();
    }
  });
}
