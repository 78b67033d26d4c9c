// Changes that need the server's word, such as on duplicates and rights, and so are not queued.
import type {InputOf} from '@workplace/core';
import {customersApi as api, type Customer} from '@workplace/core/customers';
import {write} from 'services/api/queries';
import {batchesOf, forgetCustomer, keepCustomer} from './device';

function kept(customer: Customer): Customer {
  keepCustomer(customer);
  return customer;
}

export const updateCustomer = (
  id: string,
  body: InputOf<typeof api.update>['body'],
): Promise<Customer> => write('customer', api.update, {params: {id}, body}).then(kept);

export const reserveCustomer = (id: string): Promise<Customer> =>
  write('customer', api.reserve, {params: {id}}).then(kept);

export const restoreCustomer = (id: string): Promise<Customer> =>
  write('customer', api.restore, {params: {id}}).then(kept);

export async function deleteCustomer(id: string): Promise<void> {
  await write('customer', api.remove, {params: {id}});
  forgetCustomer(id);
}

export async function assignCustomers(
  all: readonly string[],
  ownerId: string | null,
): Promise<void> {
  for (const ids of batchesOf(all)) {
    await write('customer', api.assignMany, {body: {ids, ownerId}});
  }
}
