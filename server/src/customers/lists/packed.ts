import type {AliasedRawBuilder} from 'kysely';
import {customerSchema, type Customer} from '@workplace/core/customers';
import type {Reader} from '../../db/database';
import {jsonRow} from '../../db/json';
import {toCustomer} from '../store';
import type {CustomerRow} from '../tables';

/** A listed customer, and what the list is sorted by. */
export interface Packed {
  key: string;
  customer: string;
}

const COLUMNS = customerSchema.keyof().options;
const BLANK: Record<string, unknown> = Object.fromEntries(COLUMNS.map(column => [column, null]));

/** A customer's row as one JSON text. Drivers take longer over its many columns than JSON does. */
export const packedCustomer = (dialect: Reader['dialect']): AliasedRawBuilder<string, 'customer'> =>
  jsonRow(
    dialect,
    COLUMNS.map(column => `customers.${column}`),
  ).as('customer');

export function unpacked({customer}: Packed): Customer {
  const values = JSON.parse(customer) as unknown[];
  const row = {...BLANK};
  COLUMNS.forEach((column, index) => (row[column] = values[index]));
  return toCustomer(row as unknown as CustomerRow);
}
