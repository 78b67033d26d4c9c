import {refuse, type ParsedOf, type ReplyOf} from '@workplace/core';
import {
  afterChoice,
  afterLog,
  afterSnooze,
  customerRefusals,
  dueTimeAnswered,
  rightsOver,
  type Act,
  type Customer,
  type customersApi,
  type FollowUp,
} from '@workplace/core/customers';
import {toIso, toIsoOrNull} from '@workplace/core/time';
import type {Actor} from '../accounts/actor';
import {peopleNamed} from '../accounts/users';
import type {Reader, Transaction} from '../db/database';
import {createOnce} from '../db/records';
import {changeCustomer, findCustomer} from './access';
import {millisOrNull} from './store';
import type {FollowUpRow} from './tables';

type Api = typeof customersApi;

/** A device whose clock is fast cannot act in the future, where nobody could overrule it. */
export const actOf = (actor: Actor, at?: string): Act => ({
  at: Math.min(at ? Date.parse(at) : Infinity, Date.now()),
  zone: actor.timeZone,
});

/** Looks up the authors of these entries, and returns how to show each. */
export async function followUpsShown(
  reader: Reader,
  rows: readonly FollowUpRow[],
): Promise<(row: FollowUpRow) => FollowUp> {
  const person = await peopleNamed(
    reader,
    rows.map(row => row.authorId),
  );
  return row => ({
    ...row,
    author: person(row.authorId),
    at: toIso(row.at),
    dueAt: toIsoOrNull(row.dueAt),
  });
}

export async function logFollowUp(
  tx: Transaction,
  actor: Actor,
  {customerId, method, text, ...body}: ParsedOf<Api['log']>['body'],
): Promise<ReplyOf<Api['log']>> {
  const row = await createOnce<FollowUpRow>(tx, {
    id: body.id,
    find: id => tx.sql.selectFrom('followUps').selectAll().where('id', '=', id).executeTakeFirst(),
    isOwn: stored => stored.authorId === actor.userId,
    async create(id) {
      const entry: FollowUpRow = {
        id,
        customerId,
        authorId: actor.userId,
        at: 0,
        method,
        text,
        dueAt: null,
      };
      await changeCustomer(tx, actor, customerId, customer => {
        const act = actOf(actor, body.at);
        entry.at = act.at;
        entry.dueAt = millisOrNull(dueTimeAnswered(customer, act));
        // A copy, so that the version rises even for an old entry that changes no time.
        return {...afterLog(customer, {...act, text, next: body.nextFollowUpAt})};
      });
      await tx.sql.insertInto('followUps').values(entry).execute();
      return entry;
    },
  });
  const customer = await findCustomer(tx, row.customerId);
  if (!customer || !rightsOver(customer, actor).see) {
    throw refuse.idTaken();
  }
  return {...(await followUpsShown(tx, [row]))(row), customer};
}

/** Applies a snooze or a new time once, however often it is sent. */
const replanOnce = (
  tx: Transaction,
  actor: Actor,
  customerId: string,
  {id, at}: {id?: string; at?: string},
  replan: (customer: Customer, act: Act) => Customer,
): Promise<Customer> =>
  changeCustomer(tx, actor, customerId, async customer => {
    const isNew =
      !id ||
      (await tx.sql
        .insertInto('customerActs')
        .values({customerId, id})
        .onConflict(clash => clash.doNothing())
        .returning('id')
        .executeTakeFirst());
    return isNew ? replan(customer, actOf(actor, at)) : customer;
  });

export const snooze = (
  tx: Transaction,
  actor: Actor,
  id: string,
  body: ParsedOf<Api['snooze']>['body'],
): Promise<Customer> =>
  replanOnce(tx, actor, id, body, (customer, {at}) => {
    // A queued snooze whose reminder has gone meanwhile is no fault of its sender.
    if (!customer.nextFollowUpAt && !body.at) {
      throw customerRefusals.nothingToSnooze();
    }
    return afterSnooze(customer, body.until, at);
  });

export const setNextTime = (
  tx: Transaction,
  actor: Actor,
  id: string,
  body: ParsedOf<Api['plan']>['body'],
): Promise<Customer> =>
  replanOnce(tx, actor, id, body, (customer, act) =>
    afterChoice(customer, body.nextFollowUpAt, act),
  );
