import {CompiledQuery, type Insertable} from 'kysely';
import type {Transaction} from './database';
import type {Tables} from './schema';

const MOST_AT_ONCE = 128;

const NO_QUERY = CompiledQuery.raw('');
const statements = new Map<string, string>();

function statementFor(
  dialect: Transaction['dialect'],
  into: string,
  width: number,
  count: number,
  ending: string,
): string {
  const key = `${dialect} ${count} ${into} ${ending}`;
  let text = statements.get(key);
  if (!text) {
    let last = 0;
    const mark = (): string => (dialect === 'sqlite' ? '?' : `$${++last}`);
    const row = (): string => `(${Array.from({length: width}, mark).join()})`;
    text = `insert into ${into} values ${Array.from({length: count}, row).join()} ${ending}`;
    statements.set(key, text);
  }
  return text;
}

/**
 * Inserts any number of rows; a column that only some have is null in the others. Kysely takes
 * longer to build such a statement than the database does to run it, so each is written once, for
 * a power of two of rows. `ending` is SQL to follow the rows, such as what to do on a conflict.
 */
export async function insertRows<Table extends keyof Tables>(
  {dialect, sql}: Transaction,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
  ending = '',
): Promise<void> {
  const names = new Set<keyof Insertable<Tables[Table]>>();
  for (const row of rows) {
    for (const name in row) {
      names.add(name);
    }
  }
  const columns = [...names];
  const into = `"${table}" ("${columns.join('", "')}")`;
  for (let start = 0; start < rows.length;) {
    const count = Math.min(MOST_AT_ONCE, 2 ** Math.floor(Math.log2(rows.length - start)));
    const values: unknown[] = [];
    for (const row of rows.slice(start, (start += count))) {
      columns.forEach(column => values.push(row[column] ?? null));
    }
    const text = statementFor(dialect, into, columns.length, count, ending);
    await sql.executeQuery({...NO_QUERY, sql: text, parameters: values});
  }
}
