import {refuse, type ParsedOf} from '@workplace/core';
import {
  afterCadence,
  afterChoice,
  blankCustomer,
  customerRefusals,
  phoneKeyOf,
  rightsOver,
  searchTermsOf,
  type Customer,
  type CustomerFields,
  type customersApi,
  type Scope,
} from '@workplace/core/customers';
import {toIso} from '@workplace/core/time';
import type {Actor} from '../accounts/actor';
import {requireMembers} from '../companies/queries';
import type {Transaction} from '../db/database';
import {createOnce, risingId} from '../db/records';
import {changeCustomer, findCustomer, lockCustomer} from './access';
import {tellAssignee} from './assignment';
import {refuseDuplicate} from './duplicates';
import {actOf} from './followUps';
import {announceCustomers, deleteCustomer, insertCustomers, type Arrival} from './store';

type NewCustomer = ParsedOf<typeof customersApi.create>['body'];
type Edit = Partial<CustomerFields> & {allowDuplicate?: boolean};

const OPTIONAL_TEXTS = ['org', 'title', 'phone', 'email', 'addressText'] as const;

async function checkedManagers(
  tx: Transaction,
  actor: Actor,
  customer: Customer,
  wanted: string[],
): Promise<string[]> {
  const managerIds = wanted.filter(id => id !== customer.ownerId);
  if (String([...managerIds].sort()) === String([...customer.managerIds].sort())) {
    return customer.managerIds;
  }
  if (customer.scope === 'company') {
    throw customerRefusals.noCoManagers();
  }
  if (!rightsOver(customer, actor).manage) {
    throw customerRefusals.ownerOnly();
  }
  await requireMembers(tx, actor.companyId, managerIds);
  return managerIds;
}

/** The customer with the fields that were sent, once they are allowed. */
async function edited(
  tx: Transaction,
  actor: Actor,
  before: Customer,
  edit: Edit,
): Promise<Customer> {
  let customer = {...before, name: edit.name ?? before.name, tags: edit.tags ?? before.tags};
  for (const field of OPTIONAL_TEXTS) {
    customer[field] = edit[field] === undefined ? before[field] : edit[field] || null;
  }
  if (edit.managerIds) {
    customer.managerIds = await checkedManagers(tx, actor, before, edit.managerIds);
  }
  if (customer.phone !== before.phone) {
    customer.phoneKey = phoneKeyOf(customer.phone, actor.region);
  }
  if (customer.phoneKey !== before.phoneKey && !edit.allowDuplicate) {
    await refuseDuplicate(tx, actor, customer.scope, customer.phoneKey);
  }
  if (edit.cadence !== undefined) {
    customer = afterCadence(customer, edit.cadence);
  }
  return edit.nextFollowUpAt === undefined || (!edit.nextFollowUpAt && !before.nextFollowUpAt)
    ? customer
    : afterChoice(customer, edit.nextFollowUpAt, actOf(actor));
}

/** A new customer's fields, with what follows from them. */
export interface Checked {
  fields: CustomerFields;
  phoneKey: string | null;
  terms: string[];
}

/** Stores many new customers for the actor inside `writeAs`. It warns of no duplicate and tells nobody. */
export async function addCustomers(
  tx: Transaction,
  actor: Actor,
  scope: Scope,
  many: readonly Checked[],
): Promise<Customer[]> {
  if (scope === 'company' && !actor.companyId) {
    throw refuse.noCompany();
  }
  const arrivals: Arrival[] = [];
  for (const {fields, phoneKey, terms} of many) {
    const blank = blankCustomer(actor, actOf(actor), {id: risingId(), scope, name: fields.name});
    const withPhone = {...blank, phone: fields.phone || null, phoneKey};
    arrivals.push({after: await edited(tx, actor, withPhone, fields), terms});
  }
  await insertCustomers(tx, arrivals);
  return arrivals.map(({after}) => after);
}

async function addCustomer(
  tx: Transaction,
  actor: Actor,
  id: string,
  {scope, ownerId = actor.userId, ...fields}: NewCustomer,
): Promise<Customer> {
  if (scope === 'company' && !actor.companyId) {
    throw refuse.noCompany();
  }
  if (ownerId !== actor.userId) {
    if (scope === 'personal' || actor.role !== 'admin') {
      throw scope === 'personal' ? customerRefusals.notCompanyCustomer() : refuse.adminOnly();
    }
    await requireMembers(tx, actor.companyId, ownerId ? [ownerId] : []);
  }
  const blank = {...blankCustomer(actor, actOf(actor), {id, scope, name: fields.name}), ownerId};
  const customer = await edited(tx, actor, blank, fields);
  await insertCustomers(tx, [{after: customer, terms: searchTermsOf(customer)}]);
  return customer;
}

export const createCustomer = (
  tx: Transaction,
  actor: Actor,
  body: NewCustomer,
): Promise<Customer> =>
  createOnce(tx, {
    id: body.id,
    find: id => findCustomer(tx, id),
    isOwn: customer => customer.createdBy === actor.userId && rightsOver(customer, actor).see,
    async create(id) {
      const customer = await addCustomer(tx, actor, id, body);
      await announceCustomers(tx, [customer]);
      await tellAssignee(tx, actor, [customer]);
      return customer;
    },
  });

export const editCustomer = (
  tx: Transaction,
  actor: Actor,
  id: string,
  edit: Edit,
): Promise<Customer> =>
  changeCustomer(tx, actor, id, customer => edited(tx, actor, customer, edit));

export const setStatus = (
  tx: Transaction,
  actor: Actor,
  id: string,
  status: Customer['status'],
): Promise<Customer> =>
  changeCustomer(tx, actor, id, customer => {
    if (!rightsOver(customer, actor).manage) {
      throw customerRefusals.ownerOnly();
    }
    const reservedAt = status === 'reserve' ? toIso(Date.now()) : null;
    return customer.status === status ? customer : {...customer, status, reservedAt};
  });

export async function removeCustomer(tx: Transaction, actor: Actor, id: string): Promise<Customer> {
  const customer = await lockCustomer(tx, actor, id);
  if (!rightsOver(customer, actor).remove) {
    throw customer.scope === 'company' ? refuse.adminOnly() : customerRefusals.ownerOnly();
  }
  if (customer.status !== 'reserve') {
    throw customerRefusals.notReserved();
  }
  await deleteCustomer(tx, customer);
  await announceCustomers(tx, [customer]);
  return customer;
}
