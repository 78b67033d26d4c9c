import {sql} from 'kysely';
import {required} from '../columns';
import type {Transaction} from '../database';

/** Passages of the first Learning samples that their books do not bear out, each with its correction. */
const CORRECTIONS = [
  [
    'He credits the good ending of most of these partnerships to settling,',
    'All of these partnerships ended on good terms, which he puts down largely to settling,',
  ],
  ['这些合伙大多善始善终，是因为', '这些合伙全都好聚好散，很大程度上是因为'],
  [
    'The workers each take a few steps of the job, and together make',
    'Each worker takes one step of the job, or at most two or three, and together they make',
  ],
  ['工人各自负责几道工序，', '每个工人只负责一道工序，至多两三道，'],
];

export async function up({sql: db}: Transaction): Promise<void> {
  const {schema} = db;
  const steps = [
    schema.alterTable('announcements').addColumn('editedAt', 'bigint'),
    schema
      .alterTable('announcements')
      .addColumn('readCount', 'integer', column => required(column).defaultTo(0)),
    // Counting the members, and finding the admins, then read nothing but an index.
    schema
      .createIndex('membershipsCurrent')
      .on('memberships')
      .columns(['companyId', 'userId', 'leftAt'])
      .where(sql.ref('leftAt'), 'is', null),
    schema
      .createIndex('membershipsOfAdmins')
      .on('memberships')
      .columns(['companyId', 'role', 'userId', 'leftAt'])
      .where(sql.ref('leftAt'), 'is', null)
      .where(sql.ref('role'), '=', 'admin'),
    schema
      .createIndex('approvalsPending')
      .on('approvals')
      .columns(['companyId', 'start'])
      .where(sql.ref('state'), '=', 'pending'),
    schema
      .createIndex('objectivesByCompany')
      .on('objectives')
      .columns(['companyId', 'createdAt', 'id']),
  ];
  for (const step of steps) {
    await step.execute();
  }
  await sql`
    update announcements set "readCount" = (
      select count(*) from "announcementReads" marks
      where marks."announcementId" = announcements.id and exists (
        select 1 from memberships
        where memberships."userId" = marks."userId"
          and memberships."companyId" = announcements."companyId"
          and memberships."leftAt" is null))`.execute(db);
  // Only the passage is replaced, so whatever an editor has changed stays.
  for (const [wrong, right] of CORRECTIONS) {
    await sql`
      update "learningItems" set body = replace(body, ${wrong}, ${right})
      where "sampleLanguage" is not null`.execute(db);
  }
}
