import {sql, type SelectQueryBuilder} from 'kysely';
import {z} from 'zod';
import {id, PAGE_SIZE, refuse, text, type Page} from '@workplace/core';

interface Order<Row> {
  /** A column that is never null, and the column that breaks its ties: `['tasks.dueAt', 'tasks.id']`. */
  by: [string, string];
  /** Whether the first column is a number or text. */
  type: 'number' | 'text';
  direction: 'asc' | 'desc';
  /** The same two values, read from a selected row. */
  keyOf(row: Row): [string | number, string];
  size?: number;
}

const CURSORS = {number: z.tuple([z.int(), id]), text: z.tuple([text(400), id])};

export function readCursor(cursor: string, type: keyof typeof CURSORS): [string | number, string] {
  try {
    return CURSORS[type].parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw refuse.badCursor();
  }
}

/** One page of a query. The cursor is the last row's key, so a deep page costs what the first does. */
export async function paged<Db, Table extends keyof Db, Row>(
  query: SelectQueryBuilder<Db, Table, Row>,
  cursor: string | undefined,
  {by, type, direction, keyOf, size = PAGE_SIZE}: Order<Row>,
): Promise<Page<Row>> {
  const [first, second] = [sql.ref(by[0]), sql.ref(by[1])];
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const rest = cursor
    ? query.where(
        sql<boolean>`(${first}, ${second}) ${beyond} (${sql.join(readCursor(cursor, type))})`,
      )
    : query;
  const rows = (await rest
    .orderBy(first, direction)
    .orderBy(second, direction)
    .limit(size + 1)
    .execute()) as Row[];
  return pageOfRows(rows, keyOf, size);
}

/** A page from rows in order, of which one more than its size was asked for. */
export function pageOfRows<Row>(
  rows: Row[],
  keyOf: Order<Row>['keyOf'],
  size = PAGE_SIZE,
): Page<Row> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}

export const mapPage = <Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> => ({
  items: page.items.map(toItem),
  nextCursor: page.nextCursor,
});
