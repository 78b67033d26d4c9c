import {sql, type RawBuilder} from 'kysely';
import type {Reader} from './database';

/** These columns of a row, as a JSON array. */
function arrayOf(dialect: Reader['dialect'], columns: readonly string[]): RawBuilder<unknown> {
  const row = sql.join(columns.map(column => sql.ref(column)));
  return dialect === 'sqlite' ? sql`json_array(${row})` : sql`json_build_array(${row})`;
}

/** These columns of a row, as the text of a JSON array. */
export const jsonRow = (
  dialect: Reader['dialect'],
  columns: readonly string[],
): RawBuilder<string> => sql`cast(${arrayOf(dialect, columns)} as text)`;

/** An aggregate: the group's rows as the text of a JSON array of arrays. */
export function jsonRows({dialect}: Reader, columns: readonly string[]): RawBuilder<string> {
  const row = arrayOf(dialect, columns);
  return dialect === 'sqlite' ? sql`json_group_array(${row})` : sql`cast(json_agg(${row}) as text)`;
}

/** Whether a column is in the JSON array `list`. The statement is the same however long that is. */
export function isAmong(
  dialect: Reader['dialect'],
  column: string,
  type: 'bigint' | 'text',
  list: string,
): RawBuilder<boolean> {
  return dialect === 'sqlite'
    ? sql`${sql.ref(column)} in (select value from json_each(${list}))`
    : sql`${sql.ref(column)} = any(array(
        select cast(value as ${sql.raw(type)}) from json_array_elements_text(${list})))`;
}
