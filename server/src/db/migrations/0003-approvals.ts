import {key, ref, required} from '../columns';
import type {Transaction} from '../database';

export async function up({sql: {schema}}: Transaction): Promise<void> {
  await schema
    .createTable('approvals')
    .addColumn('id', 'text', key)
    .addColumn('companyId', 'text', ref('companies'))
    .addColumn('applicantId', 'text', ref('users'))
    .addColumn('approverId', 'text', ref('users'))
    .addColumn('type', 'text', required)
    .addColumn('fields', 'text', required)
    .addColumn('amountMinor', 'bigint')
    .addColumn('start', 'bigint')
    .addColumn('end', 'bigint')
    .addColumn('month', 'text')
    .addColumn('timeZone', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('comment', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('decidedAt', 'bigint')
    .execute();
  const indexes = {
    approvalsByApplicant: ['applicantId', 'companyId', 'createdAt', 'id'],
    approvalsByApprover: ['approverId', 'companyId', 'state', 'createdAt', 'id'],
    approvalsByCompany: ['companyId', 'createdAt', 'id'],
  };
  for (const [name, columns] of Object.entries(indexes)) {
    await schema.createIndex(name).on('approvals').columns(columns).execute();
  }
}
