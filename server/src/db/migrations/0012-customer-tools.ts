import {partOf} from '../columns';
import type {Transaction} from '../database';

export async function up({sql: {schema}}: Transaction): Promise<void> {
  await schema
    .createTable('customerReportSchedules')
    .addColumn('userId', 'text', column => partOf('users')(column).primaryKey())
    .addColumn('weekday', 'integer')
    .addColumn('clearedOn', 'text', column => column.notNull())
    .execute();
}
