import {sql, type RawBuilder} from 'kysely';
import type {Reader} from './database';

/** An aggregate: the group's rows as the text of a JSON array of arrays. */
export function jsonRows({dialect}: Reader, columns: readonly string[]): RawBuilder<string> {
  const row = sql.join(columns.map(column => sql.ref(column)));
  return dialect === 'sqlite'
    ? sql`json_group_array(json_array(${row}))`
    : sql`cast(json_agg(json_build_array(${row})) as text)`;
}
