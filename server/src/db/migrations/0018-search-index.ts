import {sql} from 'kysely';
import {insertRows} from '../bulk';
import {required} from '../columns';
import type {Transaction} from '../database';

const BLOCK = 28 * 64;

const slotOf = (position: number): string =>
  String.fromCharCode(0x21 + Math.floor((position % BLOCK) / 64), 0x3f + (position % 64));

type Table = 'customerWords' | 'customerHoldings';

async function createTables({sql: {schema}, dialect}: Transaction): Promise<void> {
  // A prefix is a range only in byte order, which is SQLite's own.
  const byteText = sql.raw(dialect === 'postgres' ? 'text collate "C"' : 'text');
  const keys = {customerWords: ['block', 'key'], customerHoldings: ['key', 'block']} as const;
  for (const [table, columns] of Object.entries(keys)) {
    await schema
      .createTable(table)
      .addColumn('block', 'bigint', required)
      .addColumn('key', byteText, required)
      .addColumn('slots', 'text', required)
      .addPrimaryKeyConstraint(`${table}Key`, [...columns])
      // Holdings are long, and SQLite reads the whole of a row that is stored in its key to compare it.
      .modifyEnd(sql.raw(dialect === 'sqlite' && table === 'customerWords' ? 'without rowid' : ''))
      .execute();
  }
}

async function numberCustomers({sql: db}: Transaction): Promise<void> {
  await db.schema
    .alterTable('customers')
    .addColumn('position', 'bigint', column => required(column).defaultTo(0))
    .execute();
  await sql`
    update customers set position = numbered.place - 1
    from (
      select id, row_number() over (order by coalesce("companyId", "createdBy"), "createdAt", id) as place
      from customers) numbered
    where numbered.id = customers.id`.execute(db);
  await db.schema
    .createIndex('customersByPosition')
    .on('customers')
    .columns(['position', 'id'])
    .execute();
}

function store(
  tx: Transaction,
  table: Table,
  block: number,
  postings: {key: string; position: number}[],
): Promise<void> {
  const slotsByKey = new Map<string, string>();
  for (const {key, position} of postings) {
    slotsByKey.set(key, (slotsByKey.get(key) ?? '') + slotOf(position));
  }
  return insertRows(
    tx,
    table,
    [...slotsByKey].map(([key, slots]) => ({block, key, slots})),
  );
}

/** Returns whether the block holds any customer. */
async function fileBlock(tx: Transaction, block: number): Promise<boolean> {
  const inBlock = tx.sql
    .selectFrom('customers')
    .select('position')
    .where('position', '>=', block * BLOCK)
    .where('position', '<', (block + 1) * BLOCK);
  const customers = await inBlock.select('searchText').execute();
  const words = customers.flatMap(({position, searchText}) =>
    [...new Set(searchText.split(' '))].filter(Boolean).map(key => ({key, position})),
  );
  await store(tx, 'customerWords', block, words);
  const shelves = await inBlock
    .innerJoin('customerShelves as shelf', 'customerId', 'id')
    .select(['holder', 'shelf.status'])
    .execute();
  const holdings = shelves.map(row => ({
    key: `${row.holder} ${row.status}`,
    position: row.position,
  }));
  await store(tx, 'customerHoldings', block, holdings);
  return customers.length > 0;
}

/** `customerTerms` held nothing that is not in `customers.searchText` and the shelves. */
export async function up(tx: Transaction): Promise<void> {
  await tx.sql.schema.dropTable('customerTerms').execute();
  await createTables(tx);
  await numberCustomers(tx);
  for (let block = 0; await fileBlock(tx, block);) {
    block++;
  }
}
