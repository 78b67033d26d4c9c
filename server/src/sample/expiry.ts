import {sql, type RawBuilder} from 'kysely';
import {SAMPLE_DOMAIN} from '@workplace/core/sample';
import {DAY} from '@workplace/core/time';
import type {Context} from '../area';
import {deleteCustomer, toCustomer} from '../customers/store';
import type {Transaction} from '../db/database';
import {linksOf, tablesOf} from '../operations/catalogue';

/** A sample serves for the day on which it was made, and that day is over by then in every zone. */
const LIFE_MS = 2 * DAY;

/** Deletes these users and every row that leads to one by foreign keys, whatever its area. */
async function deletePeople(tx: Transaction, userIds: string[]): Promise<void> {
  const links = await linksOf(tx);
  function theirsIn(table: string): RawBuilder<boolean> {
    if (table === 'users') {
      return sql`id in (${sql.join(userIds)})`;
    }
    const ways = links.flatMap(({name, parent, via}) =>
      name === table && parent && via
        ? sql`${sql.ref(via)} in (select id from ${sql.table(parent)} where ${theirsIn(parent)})`
        : [],
    );
    return sql`(${sql.join([sql`1 = 0`, ...ways], sql` or `)})`;
  }

  // Their search terms have no foreign key.
  const customers = tx.sql.selectFrom('customers').selectAll().where(theirsIn('customers'));
  for (const row of await customers.execute()) {
    await deleteCustomer(tx, toCustomer(row));
  }
  for (const table of (await tablesOf(tx)).toReversed()) {
    await sql`delete from ${sql.table(table)} where ${theirsIn(table)}`.execute(tx.sql);
  }
}

/** Each old sample goes in a write of its own, with everything that a visitor added to it. */
export async function deleteOldSamples({db, files}: Context): Promise<void> {
  const people = await db.sql
    .selectFrom('users')
    .select(['id', 'email'])
    .where('email', 'like', `%.${SAMPLE_DOMAIN}`)
    .where('createdAt', '<', Date.now() - LIFE_MS)
    .execute();
  const domainOf = ({email}: {email: string}): string => email.slice(email.indexOf('@'));
  for (const domain of new Set(people.map(domainOf))) {
    const userIds = people.filter(one => domainOf(one) === domain).map(one => one.id);
    const uploads = db.sql.selectFrom('media').select('id').where('ownerId', 'in', userIds);
    for (const {id} of await uploads.execute()) {
      await files.remove(id);
    }
    await db.write(tx => deletePeople(tx, userIds));
  }
}
