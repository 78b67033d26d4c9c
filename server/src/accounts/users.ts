import {randomUUID} from 'node:crypto';
import type {Me} from '@workplace/core/accounts';
import type {Person} from '@workplace/core/companies';
import {toIso} from '@workplace/core/time';
import {membershipOf, reportsOf, showCompany} from '../companies/queries';
import type {Reader, Transaction} from '../db/database';
import {found} from '../db/records';

/** The id of the user with this email, who is created if new. */
export async function userIdFor({sql}: Transaction, email: string): Promise<string> {
  const name = email.slice(0, email.indexOf('@')).slice(0, 80);
  const {id} = await sql
    .insertInto('users')
    .values({id: randomUUID(), email, name, createdAt: Date.now()})
    .onConflict(clash => clash.column('email').doUpdateSet({email}))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function readMe(reader: Reader, userId: string): Promise<Me> {
  const user = found(
    await reader.sql.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst(),
  );
  const membership = await membershipOf(reader, userId);
  return {
    ...user,
    createdAt: toIso(user.createdAt),
    company: membership ? await showCompany(reader, membership.companyId, membership.role) : null,
    role: membership?.role ?? null,
    superiorId: membership?.superiorId ?? null,
    isSuperior: (await reportsOf(reader, userId)).length > 0,
  };
}

/** Looks up the people that a page of records names, in one query. Former members are found too. */
export async function peopleNamed(
  {sql}: Reader,
  ids: readonly (string | null)[],
): Promise<(id: string) => Person> {
  const wanted = [...new Set(ids)].filter(id => id !== null);
  const rows = wanted.length
    ? await sql
        .selectFrom('users')
        .select(['id', 'name', 'avatarUrl'])
        .where('id', 'in', wanted)
        .execute()
    : [];
  const people = new Map(rows.map(person => [person.id, person]));
  return id => found(people.get(id));
}
