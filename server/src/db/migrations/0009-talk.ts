import {key, ref, required} from '../columns';
import type {Transaction} from '../database';

export async function up({sql: {schema}}: Transaction): Promise<void> {
  await schema
    .createTable('clips')
    .addColumn('id', 'text', key)
    .addColumn('companyId', 'text', ref('companies'))
    .addColumn('fromId', 'text', ref('users'))
    .addColumn('toId', 'text', ref('users'))
    .addColumn('audioUrl', 'text', required)
    .addColumn('durationSec', 'integer', required)
    .addColumn('sentAt', 'bigint', required)
    .addColumn('heardAt', 'bigint')
    .execute();
  await schema
    .createIndex('clipsByRecipient')
    .on('clips')
    .columns(['toId', 'sentAt', 'id'])
    .execute();
  await schema
    .createIndex('clipsBySender')
    .on('clips')
    .columns(['fromId', 'sentAt', 'id'])
    .execute();
  await schema.createIndex('clipsByAge').on('clips').column('sentAt').execute();
}
