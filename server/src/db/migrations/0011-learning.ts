import {key, partOf, ref, required} from '../columns';
import type {Transaction} from '../database';

export async function up({sql: {schema}}: Transaction): Promise<void> {
  const steps = [
    schema
      .createTable('learningItems')
      .addColumn('id', 'text', key)
      .addColumn('authorId', 'text', ref('users'))
      .addColumn('track', 'text', required)
      .addColumn('category', 'text')
      .addColumn('weekOf', 'text', column => column.unique())
      .addColumn('sampleLanguage', 'text')
      .addColumn('title', 'text', required)
      .addColumn('summary', 'text', required)
      .addColumn('body', 'text', required)
      .addColumn('audioUrl', 'text')
      .addColumn('minutes', 'integer', required)
      .addColumn('publishedAt', 'bigint', required),
    schema
      .createIndex('learningItemsByTrack')
      .on('learningItems')
      .columns(['track', 'publishedAt', 'id']),
    schema
      .createTable('coachQuestions')
      .addColumn('id', 'text', key)
      .addColumn('itemId', 'text', partOf('learningItems'))
      .addColumn('userId', 'text', ref('users'))
      .addColumn('text', 'text', required)
      .addColumn('askedAt', 'bigint', required)
      .addColumn('answer', 'text')
      .addColumn('answeredAt', 'bigint'),
    schema
      .createIndex('coachQuestionsByItem')
      .on('coachQuestions')
      .columns(['itemId', 'askedAt', 'id']),
    schema
      .createIndex('coachQuestionsByAsker')
      .on('coachQuestions')
      .columns(['userId', 'askedAt', 'id']),
    schema
      .createIndex('coachQuestionsByAnswer')
      .on('coachQuestions')
      .columns(['answeredAt', 'askedAt', 'id']),
    schema.createTable('learningSeeds').addColumn('name', 'text', key),
  ];
  for (const step of steps) {
    await step.execute();
  }
}
