import {key, partOf, ref, required} from '../columns';
import type {Transaction} from '../database';

export async function up({sql: {schema}}: Transaction): Promise<void> {
  const steps = [
    schema
      .createTable('objectives')
      .addColumn('id', 'text', key)
      .addColumn('companyId', 'text', ref('companies'))
      .addColumn('ownerId', 'text', ref('users'))
      .addColumn('title', 'text', required)
      .addColumn('period', 'text', required)
      .addColumn('createdAt', 'bigint', required),
    schema
      .createIndex('objectivesByPeriod')
      .on('objectives')
      .columns(['companyId', 'period', 'createdAt', 'id']),
    schema
      .createTable('keyResults')
      .addColumn('id', 'text', key)
      .addColumn('objectiveId', 'text', partOf('objectives'))
      .addColumn('position', 'integer', required)
      .addColumn('title', 'text', required)
      .addColumn('progress', 'integer', required)
      .addUniqueConstraint('keyResultsInOrder', ['objectiveId', 'position']),
    schema
      .createTable('keyResultUpdates')
      .addColumn('id', 'text', key)
      .addColumn('keyResultId', 'text', partOf('keyResults'))
      .addColumn('position', 'integer', required)
      .addColumn('authorId', 'text', ref('users'))
      .addColumn('at', 'bigint', required)
      .addColumn('text', 'text', required)
      .addColumn('value', 'integer', required)
      .addUniqueConstraint('keyResultUpdatesInOrder', ['keyResultId', 'position']),
  ];
  for (const step of steps) {
    await step.execute();
  }
}
