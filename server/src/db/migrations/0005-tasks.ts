import {key, ref, required} from '../columns';
import type {Transaction} from '../database';

export async function up({sql: {schema}}: Transaction): Promise<void> {
  await schema
    .createTable('tasks')
    .addColumn('id', 'text', key)
    .addColumn('companyId', 'text', ref('companies'))
    .addColumn('assignerId', 'text', ref('users'))
    .addColumn('assigneeId', 'text', ref('users'))
    .addColumn('title', 'text', required)
    .addColumn('detail', 'text', required)
    .addColumn('dueAt', 'bigint', required)
    .addColumn('durationMs', 'bigint', required)
    .addColumn('progress', 'integer', required)
    .addColumn('newDue', 'bigint')
    .addColumn('extensionReason', 'text')
    .addColumn('extensionAskedAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  for (const [name, person] of [
    ['tasksByAssignee', 'assigneeId'],
    ['tasksByAssigner', 'assignerId'],
  ] as const) {
    await schema.createIndex(name).on('tasks').columns([person, 'progress', 'dueAt']).execute();
  }
}
