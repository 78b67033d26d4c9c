import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {
  customersApi as api,
  isListed,
  matchesSearch,
  searchOf,
  searchTermsOf,
} from '@workplace/core/customers';
import {BLOCK} from '../../src/customers/postings';
import {dice} from '../../src/sample/dice';
import {importFile} from '../customerTools/support';
import {testServer} from '../support/server';
import {add, names, on} from './support';

const GIVEN = ['Ada', 'Adam', 'Ben', 'Chloé', 'Dev', '王芳', 'Hana', 'Ivo', 'Jun', 'Kofi', 'Lena'];
const FIRMS = [
  'Tools',
  'Foods',
  'Tool Hire',
  'Motors',
  '上海科技',
  'Dental',
  'Trading',
  'Textiles',
];
const SEARCHES = ['ada', 'ada tool', 'hire ben', '科技 王', 'tools foods', '1792', 'zed', 'zed t'];

/** More than a block, so that the newest customers are in a second one. */
async function largeCompany(random) {
  const server = await testServer();
  const team = await server.team(null);
  const rows = Array.from(
    {length: BLOCK + 150},
    (_, n) => `${random.pick(GIVEN)} ${n},${random.pick(FIRMS)}`,
  );
  await importFile(team.ann, ['Name,Company', ...rows].join('\n'), {scope: 'company'});
  const all = await team.admin.list(api.list, {query: {list: 'company'}});
  return {server, ...team, all: new Map(all.map(one => [one.id, one]))};
}

async function expectAsOnDevice({admin, ann, all}) {
  const customers = [...all.values()].map(one => ({...one, terms: searchTermsOf(one)}));
  for (const [person, role, list] of [
    [admin, 'admin', 'company'],
    [admin, 'admin', 'mine'],
    [ann, 'member', 'mine'],
  ]) {
    const viewer = {userId: person.id, companyId: customers[0].companyId, role};
    for (const q of SEARCHES) {
      const expected = customers.filter(
        one => isListed(one, list, viewer) && matchesSearch(one.terms, searchOf(q)),
      );
      const listed = await person.list(api.list, {query: {list, q}});
      expect(listed.map(({id}) => id).sort(), `${role} ${list} ${q}`).toEqual(
        expected.map(({id}) => id).sort(),
      );
    }
  }
}

/** Renames, reserves, deletes and adds customers, all at once, and hands a fifth to the admin. */
async function stir({admin, all}, random) {
  const ids = [...all.keys()];
  const chosen = [...new Set(Array.from({length: 40}, () => all.get(random.pick(ids))))];
  const changes = [
    one => admin.call(api.update, on(one, {name: 'Zed'})),
    one => admin.call(api.update, on(one, {org: 'Tools and Foods'})),
    one => admin.call(api.reserve, on(one)),
    async one => {
      await admin.call(api.reserve, on(one));
      await admin.call(api.remove, on(one));
      all.delete(one.id);
      return add(admin, {scope: 'company', name: 'Zed', org: 'Trading'});
    },
  ];
  const changed = await Promise.all(chosen.map(one => random.pick(changes)(one)));
  changed.forEach(one => all.set(one.id, one));
  for (const rest of [0, 1]) {
    const given = [...all.values()].filter((_, index) => index % 10 === rest);
    await admin.call(api.assignMany, {body: {ids: given.map(({id}) => id), ownerId: admin.id}});
    given.forEach(one => all.set(one.id, {...one, ownerId: admin.id}));
  }
}

test('a search over several blocks finds what the device would, whatever has changed', async () => {
  const random = dice(1);
  const company = await largeCompany(random);
  await stir(company, random);
  await expectAsOnDevice(company);
});

test('a few matches come by name, and many newest first, without repeats as more arrive', async () => {
  const {admin} = await largeCompany(dice(2));
  const few = await names(admin, {list: 'company', q: 'ada tool'});
  expect(few.length).toBeGreaterThan(40);
  expect(few).toEqual(few.toSorted());

  const numbers = (await names(admin, {list: 'company', q: 'ada'})).map(
    name => +name.split(' ')[1],
  );
  expect(numbers).toEqual(numbers.toSorted((a, b) => b - a));

  const query = {list: 'company', q: 'ada tool'};
  const first = await admin.call(api.list, {query});
  const more = Array.from({length: 100}, (_, n) => `Adam Z${n},Tools`);
  await importFile(admin, ['Name,Company', ...more].join('\n'), {scope: 'company'});
  const second = await admin.call(api.list, {query: {...query, cursor: first.nextCursor}});
  expect([...first.items, ...second.items].map(({name}) => name)).toEqual(few.slice(0, 40));
});

test('customers stored before the index are found, changed and joined by new ones', async () => {
  const random = dice(3);
  const company = await largeCompany(random);
  await company.server.context.db.write(async tx => {
    for (const step of [
      'drop table "customerWords"',
      'drop table "customerHoldings"',
      'drop index "customersByPosition"',
      'alter table customers drop column position',
      'create table "customerTerms" (term text)',
      // Terms used to run on to the end of their text, and could be cut short within a word.
      `update customers set "searchText" = "searchText" || ' tool hi' where org = 'Tool Hire'`,
      `delete from migrations where name = '0018-search-index'`,
    ]) {
      await sql.raw(step).execute(tx.sql);
    }
  });
  await company.server.restart();
  await expectAsOnDevice(company);
  await stir(company, random);
  await expectAsOnDevice(company);
});
