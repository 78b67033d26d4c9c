import {sql} from 'kysely';
import type {Reader} from '../db/database';

interface Link {
  name: string;
  /** A table that it refers to, if any. */
  parent: string | null;
  /** The column that holds the parent's id. */
  via: string | null;
}

const LINKS = {
  sqlite: sql<Link>`
    select tables.name, keys."table" as parent, keys."from" as via
    from pragma_table_list tables left join pragma_foreign_key_list(tables.name) keys
    where tables.schema = 'main' and tables.type = 'table' and tables.name not glob 'sqlite_*'`,
  postgres: sql<Link>`
    select tables.relname as name, parents.relname as parent, columns.attname as via
    from pg_class tables
    join pg_namespace schemas on schemas.oid = tables.relnamespace
    left join pg_constraint keys on keys.conrelid = tables.oid and keys.contype = 'f'
    left join pg_class parents on parents.oid = keys.confrelid
    left join pg_attribute columns on columns.attrelid = tables.oid and columns.attnum = keys.conkey[1]
    where tables.relkind = 'r' and schemas.nspname = current_schema()`,
};

export const linksOf = async (reader: Reader): Promise<Link[]> =>
  (await LINKS[reader.dialect].execute(reader.sql)).rows;

/** Every table that the database has, each after those that it refers to. */
export async function tablesOf(reader: Reader): Promise<string[]> {
  let waiting = await linksOf(reader);
  const ordered: string[] = [];
  while (waiting.length > 0) {
    const names = [...new Set(waiting.map(link => link.name))].sort();
    const blocked = waiting.filter(link => link.parent && names.includes(link.parent));
    const free = names.filter(name => !blocked.some(link => link.name === name));
    if (free.length === 0) {
      throw new Error(`Foreign keys form a circle among ${names.join(', ')}`);
    }
    ordered.push(...free);
    waiting = waiting.filter(link => !free.includes(link.name));
  }
  return ordered;
}

export async function countRows(reader: Reader, table: string): Promise<number> {
  const query = sql<{count: number}>`select count(*) as count from ${sql.table(table)}`;
  return (await query.execute(reader.sql)).rows[0]?.count ?? 0;
}
