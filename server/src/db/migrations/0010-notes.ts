import {key, ref, required} from '../columns';
import type {Transaction} from '../database';

export async function up({sql: {schema}}: Transaction): Promise<void> {
  await schema
    .createTable('notes')
    .addColumn('id', 'text', key)
    .addColumn('ownerId', 'text', ref('users'))
    .addColumn('blocks', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('updatedAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('notesByOwner')
    .on('notes')
    .columns(['ownerId', 'updatedAt', 'id'])
    .execute();
}
