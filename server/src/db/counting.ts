import {sql, type SelectQueryBuilder} from 'kysely';

/** How many rows a query that selects nothing yet would give. */
export async function countOf<Db, Table extends keyof Db>(
  query: SelectQueryBuilder<Db, Table, object>,
): Promise<number> {
  const row = await query.select(sql<number>`count(*)`.as('count')).executeTakeFirstOrThrow();
  return (row as {count: number}).count;
}
