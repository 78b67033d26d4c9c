import {sql} from 'kysely';
import {key, optionalRef, partOf, ref, required} from '../columns';
import type {Transaction} from '../database';

export async function up({sql: {schema}, dialect}: Transaction): Promise<void> {
  // A prefix is a range only in byte order, which is SQLite's own.
  const byteText = sql.raw(dialect === 'postgres' ? 'text collate "C"' : 'text');
  const storedInKey = sql.raw(dialect === 'sqlite' ? 'without rowid' : '');
  const steps = [
    schema
      .createTable('customers')
      .addColumn('id', 'text', key)
      .addColumn('scope', 'text', required)
      .addColumn('companyId', 'text', optionalRef('companies'))
      .addColumn('ownerId', 'text', optionalRef('users'))
      .addColumn('managerIds', 'text', required)
      .addColumn('name', 'text', required)
      .addColumn('org', 'text')
      .addColumn('title', 'text')
      .addColumn('phone', 'text')
      .addColumn('phoneKey', 'text')
      .addColumn('email', 'text')
      .addColumn('addressText', 'text')
      .addColumn('tags', 'text', required)
      .addColumn('searchText', 'text', required)
      .addColumn('nextFollowUpAt', 'bigint')
      .addColumn('nextSource', 'text')
      .addColumn('decidedAt', 'bigint')
      .addColumn('cadence', 'text')
      .addColumn('usualTime', 'text', required)
      .addColumn('usualZone', 'text', required)
      .addColumn('lastContactAt', 'bigint')
      .addColumn('lastNote', 'text')
      .addColumn('status', 'text', required)
      .addColumn('reservedAt', 'bigint')
      .addColumn('createdBy', 'text', ref('users'))
      .addColumn('createdAt', 'bigint', required)
      .addColumn('version', 'integer', required),
    schema.createIndex('customersByPhone').on('customers').columns(['phoneKey', 'companyId']),
    schema.createIndex('customersByCompany').on('customers').columns(['companyId', 'createdAt']),
    schema.createIndex('customersByOwner').on('customers').columns(['ownerId', 'createdAt']),
    schema
      .createTable('customerShelves')
      .addColumn('customerId', 'text', partOf('customers'))
      .addColumn('holder', 'text', required)
      .addColumn('status', 'text', required)
      .addColumn('sortName', byteText, required)
      .addColumn('nextFollowUpAt', 'bigint')
      .addColumn('remindAt', 'bigint')
      .addColumn('quietSince', 'bigint', required)
      .addPrimaryKeyConstraint('customerShelvesKey', ['customerId', 'holder'])
      .modifyEnd(storedInKey),
    schema
      .createIndex('customerShelvesByName')
      .on('customerShelves')
      .columns(['holder', 'status', 'sortName', 'customerId', 'nextFollowUpAt', 'quietSince']),
    schema
      .createIndex('customerShelvesByReminder')
      .on('customerShelves')
      .columns(['holder', 'remindAt', 'customerId']),
    schema
      .createTable('customerTerms')
      .addColumn('holderHash', 'bigint', required)
      .addColumn('term', byteText, required)
      .addColumn('customerId', 'text', required)
      .addColumn('shared', 'integer', required)
      .addPrimaryKeyConstraint('customerTermsKey', ['holderHash', 'term', 'customerId'])
      .modifyEnd(storedInKey),
    schema
      .createTable('customerActs')
      .addColumn('customerId', 'text', partOf('customers'))
      .addColumn('id', 'text', required)
      .addPrimaryKeyConstraint('customerActsKey', ['customerId', 'id']),
    schema
      .createTable('followUps')
      .addColumn('id', 'text', key)
      .addColumn('customerId', 'text', partOf('customers'))
      .addColumn('authorId', 'text', ref('users'))
      .addColumn('at', 'bigint', required)
      .addColumn('method', 'text', required)
      .addColumn('text', 'text', required)
      .addColumn('dueAt', 'bigint'),
    schema.createIndex('followUpsByCustomer').on('followUps').columns(['customerId', 'at', 'id']),
    schema.createIndex('followUpsByAuthor').on('followUps').columns(['authorId', 'at']),
  ];
  for (const step of steps) {
    await step.execute();
  }
}
