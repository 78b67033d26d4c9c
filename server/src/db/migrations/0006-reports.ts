import {key, partOf, ref, required} from '../columns';
import type {Transaction} from '../database';

export async function up({sql: {schema}}: Transaction): Promise<void> {
  const steps = [
    schema
      .createTable('reports')
      .addColumn('id', 'text', key)
      .addColumn('companyId', 'text', ref('companies'))
      .addColumn('authorId', 'text', ref('users'))
      .addColumn('type', 'text', required)
      .addColumn('periodStart', 'text', required)
      .addColumn('done', 'text', required)
      .addColumn('plan', 'text', required)
      .addColumn('issues', 'text', required)
      .addColumn('revision', 'integer', required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('updatedAt', 'bigint', required)
      .addUniqueConstraint('reportsOneAPeriod', ['authorId', 'companyId', 'type', 'periodStart']),
    schema
      .createIndex('reportsByAuthor')
      .on('reports')
      .columns(['authorId', 'companyId', 'createdAt', 'id']),
    schema.createIndex('reportsByPeriod').on('reports').columns(['companyId', 'periodStart', 'id']),
    schema
      .createTable('reportRecipients')
      .addColumn('reportId', 'text', partOf('reports'))
      .addColumn('userId', 'text', ref('users'))
      .addColumn('receivedAt', 'bigint', required)
      .addPrimaryKeyConstraint('reportRecipientsKey', ['reportId', 'userId']),
    schema
      .createIndex('reportRecipientsByUser')
      .on('reportRecipients')
      .columns(['userId', 'receivedAt', 'reportId']),
  ];
  for (const step of steps) {
    await step.execute();
  }
}
