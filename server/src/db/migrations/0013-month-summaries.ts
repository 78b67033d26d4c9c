import {partOf, required} from '../columns';
import type {Transaction} from '../database';

export async function up({sql: {schema}}: Transaction): Promise<void> {
  await schema
    .createTable('monthSummaries')
    .addColumn('companyId', 'text', partOf('companies'))
    .addColumn('month', 'text', required)
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('basis', 'text', required)
    .addColumn('recordCount', 'integer', required)
    .addColumn('punchCount', 'integer', required)
    .addColumn('punchesUntil', 'bigint', required)
    .addColumn('judgedAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint')
    .addColumn('summary', 'text', required)
    .addPrimaryKeyConstraint('monthSummariesKey', ['companyId', 'month', 'userId'])
    .execute();
}
