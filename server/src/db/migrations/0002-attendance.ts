import {sql} from 'kysely';
import {key, optionalRef, ref, required} from '../columns';
import type {Transaction} from '../database';

export async function up({sql: {schema}}: Transaction): Promise<void> {
  const steps = [
    schema
      .createTable('attendanceRevisions')
      .addColumn('companyId', 'text', column => ref('companies')(column).primaryKey())
      .addColumn('revision', 'integer', required)
      .addColumn('stamp', 'text', required),
    schema
      .createTable('rules')
      .addColumn('id', 'text', key)
      .addColumn('companyId', 'text', ref('companies'))
      .addColumn('isDefault', 'integer', required),
    schema.createIndex('rulesByCompany').on('rules').column('companyId'),
    schema
      .createTable('ruleVersions')
      .addColumn('id', 'text', key)
      .addColumn('ruleId', 'text', ref('rules'))
      .addColumn('revision', 'integer', required)
      .addColumn('fields', 'text', required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('createdBy', 'text', ref('users')),
    schema.createIndex('ruleVersionsByRule').on('ruleVersions').column('ruleId'),
    schema
      .createTable('ruleDates')
      .addColumn('ruleId', 'text', ref('rules'))
      .addColumn('date', 'text', required)
      .addColumn('kind', 'text', required)
      .addColumn('name', 'text', required)
      .addPrimaryKeyConstraint('ruleDatesKey', ['ruleId', 'date']),
    schema
      .createTable('ruleAssignments')
      .addColumn('companyId', 'text', ref('companies'))
      .addColumn('userId', 'text', ref('users'))
      .addColumn('ruleId', 'text', optionalRef('rules'))
      .addColumn('effectiveFrom', 'text', required)
      .addColumn('revision', 'integer', required),
    schema.createIndex('ruleAssignmentsByCompany').on('ruleAssignments').column('companyId'),
    schema
      .createTable('closures')
      .addColumn('id', 'text', key)
      .addColumn('companyId', 'text', ref('companies'))
      .addColumn('month', 'text', required)
      .addColumn('revision', 'integer', required)
      .addColumn('closedAt', 'bigint', required)
      .addColumn('closedBy', 'text', ref('users'))
      .addColumn('reopenedAt', 'bigint')
      .addColumn('reopenedBy', 'text', optionalRef('users'))
      .addColumn('reopenReason', 'text'),
    schema.createIndex('closuresByCompany').on('closures').columns(['companyId', 'month']),
    schema
      .createTable('punches')
      .addColumn('id', 'text', key)
      .addColumn('companyId', 'text', ref('companies'))
      .addColumn('userId', 'text', ref('users'))
      .addColumn('kind', 'text', required)
      .addColumn('at', 'bigint', required)
      .addColumn('lat', 'double precision')
      .addColumn('lng', 'double precision')
      .addColumn('accuracyM', 'double precision')
      .addColumn('deviceTime', 'bigint', required)
      .addColumn('serverTime', 'bigint', required)
      .addColumn('flags', 'text', required)
      .addColumn('note', 'text')
      .addColumn('photoUrl', 'text')
      .addColumn('closureId', 'text', optionalRef('closures'))
      .addColumn('enteredBy', 'text', optionalRef('users')),
    // It holds all that the judge reads, so that a month is read without visiting the table.
    schema
      .createIndex('punchesByPerson')
      .on('punches')
      .columns(['userId', 'at', 'companyId', 'id', 'kind', 'lat', 'lng', 'closureId']),
    schema
      .createIndex('punchesFlagged')
      .on('punches')
      .columns(['companyId', 'at', 'id'])
      .where(sql.ref('flags'), '<>', ''),
    schema
      .createTable('absences')
      .addColumn('id', 'text', key)
      .addColumn('companyId', 'text', ref('companies'))
      .addColumn('userId', 'text', ref('users'))
      .addColumn('type', 'text', required)
      .addColumn('leaveType', 'text')
      .addColumn('start', 'bigint', required)
      .addColumn('end', 'bigint', required)
      .addColumn('approverId', 'text', ref('users'))
      .addColumn('revision', 'integer', required),
    schema.createIndex('absencesByPerson').on('absences').columns(['userId', 'end']),
    schema
      .createTable('adjustments')
      .addColumn('id', 'text', key)
      .addColumn('companyId', 'text', ref('companies'))
      .addColumn('userId', 'text', ref('users'))
      .addColumn('kind', 'text', required)
      .addColumn('date', 'text', required)
      .addColumn('target', 'text', required)
      .addColumn('reason', 'text', required)
      .addColumn('madeBy', 'text', ref('users'))
      .addColumn('madeAt', 'bigint', required)
      .addColumn('undoReason', 'text')
      .addColumn('undoneBy', 'text', optionalRef('users'))
      .addColumn('undoneAt', 'bigint'),
    schema.createIndex('adjustmentsByPerson').on('adjustments').columns(['userId', 'date']),
  ];
  for (const step of steps) {
    await step.execute();
  }
}
