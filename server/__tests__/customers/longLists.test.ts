import {expect, test} from 'vitest';
import {companiesApi} from '@workplace/core/companies';
import {
  customersApi as api,
  isListed,
  matchesSearch,
  passesFilter,
  searchOf,
  searchTermsOf,
} from '@workplace/core/customers';
import {importFile} from '../customerTools/support';
import {testServer} from '../support/server';
import {add, due, entry, on} from './support';

// Each word is too common to be walked in one go, and Tools and Foods meet only in the last row.
const ROWS = Array.from({length: 800}, (_, n) =>
  [
    `Lead ${n}`,
    n === 799 ? 'Tools and Foods' : ['Acme Tools', 'Acme Foods'][n % 2],
    `020 7946 ${1000 + n}`,
    n % 100 === 0 ? '2026-06-02' : n < 400 ? '2026-08-01' : '',
  ].join(),
);

const VIEWS = ['mine', 'company', 'reserve'].flatMap(list =>
  [undefined, 'due', 'unplanned', 'cold'].flatMap(filter =>
    [undefined, 'tools', 'foods tools', 'acme lea 79', 'acme foo'].map(q => ({list, filter, q})),
  ),
);

async function expectAsOnDevice(person, role, all) {
  const viewer = {userId: person.id, companyId: all[0].companyId, role};
  const terms = new Map(all.map(one => [one, searchTermsOf(one)]));
  for (const {list, filter, q} of VIEWS) {
    const expected = all
      .filter(one => isListed(one, list, viewer))
      .filter(one => !filter || passesFilter(one, filter, Date.now()))
      .filter(one => !q || matchesSearch(terms.get(one), searchOf(q)));
    const listed = await person.list(api.list, {query: {list, filter, q}});
    expect(listed.map(({id}) => id).sort(), `${role} ${list} ${filter} ${q}`).toEqual(
      expected.map(({id}) => id).sort(),
    );
  }
}

test('long lists, searched and filtered, hold what the rules say, also after their holder leaves', async () => {
  const server = await testServer();
  const {admin, ann} = await server.team(null);
  await server.at('2026-06-01 10:00');
  await importFile(ann, ['Name,Company,Phone,Next follow-up', ...ROWS].join('\n'), {
    scope: 'company',
  });
  const company = list => admin.list(api.list, {query: {list}});
  const imported = await company('company');
  expect(imported).toHaveLength(800);
  const [ofAnn, ofAdmin] = [
    await add(ann, {org: 'Tools'}),
    await add(admin, {org: 'Foods, Tools'}),
  ];
  const personal = [ofAnn, await admin.call(api.reserve, on(ofAdmin))];
  await server.at('2026-07-10 10:00');
  const named = n => imported.find(({name}) => name === `Lead ${n}`);
  await admin.call(api.assignMany, {body: {ids: [named(2).id, named(799).id], ownerId: admin.id}});
  await admin.call(api.reserve, on(named(2)));
  await ann.call(api.reserve, on(named(100)));
  await ann.call(api.log, entry(named(798)));
  const everyone = async () => [
    ...(await company('company')),
    ...(await company('reserve')).filter(({scope}) => scope === 'company'),
    ...personal,
  ];
  await expectAsOnDevice(admin, 'admin', await everyone());
  await expectAsOnDevice(ann, 'member', await everyone());
  expect(await due(admin)).toEqual([]);

  await admin.call(companiesApi.removeMember, {params: {userId: ann.id}});
  expect(await due(admin)).toHaveLength(7);
  expect(await ann.list(api.list, {query: {q: 'tools'}})).toMatchObject([{id: ofAnn.id}]);
  await admin.call(api.assign, on(named(4), {ownerId: admin.id}));
  expect(await admin.list(api.list, {query: {q: 'tools'}})).toHaveLength(2);
});
