import {key, partOf, ref, required} from '../columns';
import type {Transaction} from '../database';

export async function up({sql: {schema}}: Transaction): Promise<void> {
  await schema
    .createTable('announcements')
    .addColumn('id', 'text', key)
    .addColumn('companyId', 'text', ref('companies'))
    .addColumn('authorId', 'text', ref('users'))
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('imageUrl', 'text')
    .addColumn('postedAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('announcementsByCompany')
    .on('announcements')
    .columns(['companyId', 'postedAt', 'id'])
    .execute();
  await schema
    .createTable('announcementReads')
    .addColumn('announcementId', 'text', partOf('announcements'))
    .addColumn('userId', 'text', ref('users'))
    .addColumn('readAt', 'bigint', required)
    .addPrimaryKeyConstraint('announcementReadsKey', ['announcementId', 'userId'])
    .execute();
}
