import {expect, onTestFinished, test} from 'vitest';
import {migrations} from '../src/db/migrations';
import {connect, migrate} from '../src/db/open';
import {SAMPLES} from '../src/learning/samples';
import {readSettings} from '../src/settings';
import {scratchFolder} from './operations/support';
import {freshDatabaseUrl} from './support/server';

const OLD_BODY =
  'Franklin set up several of his workmen in printing houses of their own. He credits the good ending of most of these partnerships to settling, in writing and beforehand, what each side was to do.';

test('an upgrade counts the read marks of current members, and corrects only the samples', async () => {
  const env = {DATA_DIR: await scratchFolder(), DATABASE_URL: await freshDatabaseUrl()};
  const db = await connect(readSettings(true, env), console);
  onTestFinished(() => db.close());
  const people = ['admin', 'stays', 'left'];
  const inCompany = {companyId: 'acme'};
  const post = {...inCompany, authorId: 'admin', title: '', body: '', postedAt: 0};
  const item = {
    authorId: 'admin',
    track: 'coaching',
    title: '',
    summary: '',
    minutes: 1,
    publishedAt: 0,
  };
  const rows = {
    users: people.map(id => ({id, email: id, name: id, createdAt: 0})),
    companies: {id: 'acme', name: '', timeZone: 'UTC', inviteCode: 'A', createdBy: 'admin'},
    memberships: people.map(id => ({
      ...inCompany,
      id,
      userId: id,
      role: 'member',
      joinedAt: 0,
      leftAt: id === 'left' ? 1 : null,
    })),
    announcements: ['read', 'unread'].map(id => ({...post, id})),
    announcementReads: ['stays', 'left'].map(userId => ({
      announcementId: 'read',
      userId,
      readAt: 0,
    })),
    learningItems: [
      {...item, id: 'edited', sampleLanguage: 'en', body: `${OLD_BODY} Ask Maya.`},
      {...item, id: 'own', sampleLanguage: null, body: OLD_BODY},
    ],
  };
  await db.write(async tx => {
    await migrate(
      tx,
      Object.keys(migrations).filter(name => name < '0014'),
    );
    for (const [table, values] of Object.entries(rows)) {
      await tx.sql.insertInto(table).values(values).execute();
    }
  });

  await db.write(migrate);
  const all = (table, by = 'id') => db.sql.selectFrom(table).selectAll().orderBy(by).execute();
  expect(await all('announcements')).toMatchObject([
    {readCount: 1, editedAt: null},
    {readCount: 0},
  ]);
  expect(await all('announcementReads', 'userId')).toHaveLength(2);
  const [corrected] = SAMPLES.find(({track}) => track === 'coaching').en.body.split('\n');
  expect(await all('learningItems')).toMatchObject([
    {body: `${corrected} Ask Maya.`},
    {body: OLD_BODY},
  ]);
});
