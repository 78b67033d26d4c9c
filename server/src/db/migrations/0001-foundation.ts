import {sql} from 'kysely';
import {key, optionalRef, ref, required} from '../columns';
import type {Transaction} from '../database';

export async function up({sql: {schema}}: Transaction): Promise<void> {
  const steps = [
    schema
      .createTable('secrets')
      .addColumn('name', 'text', key)
      .addColumn('value', 'text', required),
    schema
      .createTable('users')
      .addColumn('id', 'text', key)
      .addColumn('email', 'text', column => column.notNull().unique())
      .addColumn('name', 'text', required)
      .addColumn('avatarUrl', 'text')
      .addColumn('timeZone', 'text')
      .addColumn('region', 'text')
      .addColumn('language', 'text')
      .addColumn('createdAt', 'bigint', required),
    schema
      .createTable('signInCodes')
      .addColumn('email', 'text', key)
      .addColumn('hash', 'text', required)
      .addColumn('triesLeft', 'integer', required)
      .addColumn('expiresAt', 'bigint', required),
    schema
      .createTable('allowances')
      .addColumn('name', 'text', key)
      .addColumn('used', 'integer', required)
      .addColumn('resetsAt', 'bigint', required),
    schema
      .createTable('sessions')
      .addColumn('id', 'text', key)
      .addColumn('userId', 'text', ref('users'))
      .addColumn('refreshHash', 'text', column => column.notNull().unique())
      .addColumn('previousHash', 'text', column => column.unique())
      .addColumn('expiresAt', 'bigint', required),
    schema
      .createTable('companies')
      .addColumn('id', 'text', key)
      .addColumn('name', 'text', required)
      .addColumn('timeZone', 'text', required)
      .addColumn('inviteCode', 'text', column => column.notNull().unique())
      .addColumn('createdBy', 'text', ref('users')),
    schema
      .createTable('memberships')
      .addColumn('id', 'text', key)
      .addColumn('companyId', 'text', ref('companies'))
      .addColumn('userId', 'text', ref('users'))
      .addColumn('role', 'text', required)
      .addColumn('superiorId', 'text', optionalRef('users'))
      .addColumn('joinedAt', 'bigint', required)
      .addColumn('leftAt', 'bigint'),
    schema
      .createIndex('membershipsOneAtATime')
      .on('memberships')
      .column('userId')
      .unique()
      .where(sql.ref('leftAt'), 'is', null),
    schema.createIndex('membershipsByUser').on('memberships').columns(['userId', 'joinedAt']),
    schema.createIndex('membershipsByCompany').on('memberships').columns(['companyId', 'userId']),
    schema.createIndex('membershipsBySuperior').on('memberships').column('superiorId'),
    schema
      .createTable('media')
      .addColumn('id', 'text', key)
      .addColumn('ownerId', 'text', ref('users'))
      .addColumn('mimeType', 'text', required)
      .addColumn('bytes', 'integer', required)
      .addColumn('holderKind', 'text')
      .addColumn('holderId', 'text')
      .addColumn('discardAt', 'bigint'),
    schema.createIndex('mediaByHolder').on('media').column('holderId'),
    schema.createIndex('mediaByDiscard').on('media').column('discardAt'),
    schema
      .createTable('mails')
      .addColumn('id', 'text', key)
      .addColumn('message', 'text', required)
      .addColumn('attempts', 'integer', required)
      .addColumn('nextTryAt', 'bigint', required)
      .addColumn('giveUpAt', 'bigint', required),
    schema.createIndex('mailsByNextTry').on('mails').column('nextTryAt'),
  ];
  for (const step of steps) {
    await step.execute();
  }
}
