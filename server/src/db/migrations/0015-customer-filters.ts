import type {Transaction} from '../database';

export async function up({sql: {schema}}: Transaction): Promise<void> {
  await schema
    .createIndex('customerShelvesByPlan')
    .on('customerShelves')
    .columns(['holder', 'status', 'nextFollowUpAt', 'quietSince', 'customerId'])
    .execute();
}
