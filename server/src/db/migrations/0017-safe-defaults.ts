import {required} from '../columns';
import type {Transaction} from '../database';

export async function up({sql: {schema}}: Transaction): Promise<void> {
  await schema
    .createTable('spareCodes')
    .addColumn('email', 'text', required)
    .addColumn('hash', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('spareCodesKey', ['email', 'hash'])
    .execute();
  // Earlier stays do not say who ended them, so nobody is barred by this.
  await schema
    .alterTable('memberships')
    .addColumn('barred', 'integer', column => column.notNull().defaultTo(0))
    .execute();
}
