import {ref, required} from '../columns';
import type {Transaction} from '../database';

export async function up({sql: {schema}}: Transaction): Promise<void> {
  await schema
    .createTable('punchReviews')
    .addColumn('punchId', 'text', column => ref('punches')(column).primaryKey())
    .addColumn('reviewedBy', 'text', ref('users'))
    .addColumn('reviewedAt', 'bigint', required)
    .execute();
  await schema.alterTable('rules').addColumn('retiredAt', 'bigint').execute();
}
