import {expect, test} from 'vitest';
import {customersApi as api} from '@workplace/core/customers';
import {add, entry, nextTime, on} from '../server/__tests__/customers/support';
import {iso, stage} from './support/stage';

const DANA = {
  org: 'Reed & Sons',
  title: 'Head of purchasing',
  phone: '020 7946 0123',
  email: 'dana@example.com',
  nextFollowUpAt: iso('2026-06-01 10:00'),
};

async function office(time = '2026-06-01 12:00') {
  const server = await stage();
  const team = await server.team(null);
  await server.at(time);
  return {server, ...team};
}

async function check(phone, picture) {
  await phone.shot(`customers-${picture}`);
  expect(await phone.flaws()).toEqual([]);
}

const logOf = (person, {id}) => person.list(api.followUps, {query: {customerId: id}});

test('acceptance check 9: a customer is reserved, restored and deleted permanently', async () => {
  const {server, ann} = await office();
  const dana = await add(ann, DANA);
  const phone = await server.open(ann);
  const reserve = async () => {
    await phone.tap('Mine');
    await phone.tap(/Dana Reed/);
    await phone.tap('Move to reserve');
    await phone.tap('Move to reserve');
    await phone.see('No customers yet');
    await phone.tap('Reserve');
    await phone.tap(/Dana Reed/);
    await phone.see('In reserve');
  };
  await phone.menu('Customers');
  await reserve();
  await check(phone, 'reserved');
  await phone.tap('Restore');
  await phone.see('2 h overdue');
  await phone.tap('Back');
  await phone.see('Nothing in reserve');
  await reserve();
  await phone.tap('Delete permanently');
  await phone.tap('Continue');
  await phone.see('This cannot be undone');
  await check(phone, 'delete');
  await ann.call(api.get, on(dana));
  await phone.tap('Delete permanently');
  await phone.see('Nothing in reserve');
  expect(await ann.refusal(api.get, on(dana))).toBe('404 notFound');
});

test('acceptance check 10: a follow-up set a minute ahead appears on Home and To-do, even offline', async () => {
  const server = await stage();
  const ann = await server.person('Ann Weber');
  await server.at('2026-06-01 09:50');
  const phone = await server.open(ann);
  await phone.page.evaluate(`
    window.notified = [];
    window.Notification = class {
      static permission = 'granted';
      constructor(title) { notified.push(title); }
    }`);
  await phone.menu('Customers');
  await phone.see('No customers yet');
  await check(phone, 'empty');
  await phone.tap('Add customer');
  await phone.tap('Save');
  await phone.see('This is required.');
  await phone.fill('Name', 'Dana Reed');
  await phone.tap('Pick a time');
  await phone.pick('Reminder date', /^Mon 1 Jun/);
  await phone.fill('Reminder time', '10:01');
  await server.at('2026-06-01 10:00');
  await phone.tap('Save');
  await phone.see('Nothing logged yet');
  await phone.tap('Back');
  await phone.menu('Home');
  await phone.see('Follow-ups later today');
  const eli = await add(ann, {name: 'Eli Stone', nextFollowUpAt: iso('2026-06-01 10:01')});
  await phone.see('Eli Stone');
  await ann.call(api.reserve, on(eli));
  await phone.seeNo('Eli Stone');
  await phone.goOffline();
  // The clock runs by itself from here: nothing but the app's own timer can show the customer.
  await phone.text('Follow-ups due').waitFor({timeout: 90_000});
  await phone.see('Due now');
  await expect.poll(() => phone.page.evaluate('notified')).toEqual(['Dana Reed']);
  await phone.menu('To-do');
  await phone.see('Dana Reed');
});

test('from Home, three taps log a follow-up and plan the next, however many are due', async () => {
  const {server, ann} = await office('2026-05-29 19:30');
  const dana = await add(ann, {...DANA, nextFollowUpAt: null});
  await ann.call(
    api.log,
    entry(dana, {text: 'Wants a quote for 40 drills', nextFollowUpAt: iso('2026-05-29 20:00')}),
  );
  await Promise.all(
    Array.from({length: 199}, (_, n) =>
      add(ann, {
        name: `Buyer ${n}`,
        nextFollowUpAt: new Date(Date.parse(DANA.nextFollowUpAt) - n * 60_000).toISOString(),
      }),
    ),
  );
  await server.at('2026-06-01 12:00');
  const phone = await server.open(ann);
  const row = name => phone.page.getByRole('group', {name, exact: true});
  await phone.see('2 days overdue');
  await phone.see('Wants a quote for 40 drills');
  await check(phone, 'home');

  await row('Dana Reed').getByRole('button', {name: 'Log', exact: true}).click();
  await phone.see('No next follow-up planned');
  await phone.tap('Tomorrow morning');
  await phone.see('Next follow-up: Tomorrow 09:00');
  await check(phone, 'log');
  await phone.tap('Save');
  await phone.seeNo('Wants a quote');
  await expect.poll(() => nextTime(ann, dana)).toBe(iso('2026-06-02 09:00'));
  expect(await logOf(ann, dana)).toHaveLength(2);

  await row('Buyer 198').getByRole('button', {name: 'Snooze'}).click();
  await check(phone, 'snooze');
  await phone.tap('In an hour');
  await phone.see('Follow-ups later today');
  await phone.tap('Show 10 more');
  await phone.see('Buyer 185');
});

test('offline, customers are searched and logged, and the log survives a reload and is sent once', async () => {
  const {server, ann, bo} = await office();
  const dana = await add(ann, {
    ...DANA,
    managerIds: [bo.id],
    tags: ['Key account', 'Tools'],
    cadence: {every: 2, unit: 'week'},
  });
  await bo.call(
    api.log,
    entry(dana, {method: 'visit', text: 'Showed the new range', at: iso('2026-05-29 19:00')}),
  );
  const eli = await add(ann, {name: 'Eli Stone'});
  const phone = await server.open(ann);
  await phone.menu('Customers');
  await phone.see('Eli Stone');
  await check(phone, 'list');
  await phone.goOffline();
  await phone.tap(/Eli Stone/);
  await phone.tap('Set a time');
  await phone.tap('Next Monday');
  await phone.see('Mon 8 Jun 09:00');
  await phone.tap('Back');
  await phone.fill('Search', '7946');
  await phone.seeNo('Eli Stone');
  await phone.tap(/Dana Reed/);
  await phone.see('Showed the new range');
  await check(phone, 'detail');
  await phone.tap('Log follow-up');
  await phone.fill('Note', 'Agreed on the price');
  await phone.see('Next follow-up: Mon 15 Jun 10:00');
  await phone.tap('Save');
  await phone.see('pending sync');

  await phone.page.reload();
  await phone.see('Agreed on the price');
  await phone.see('Mon 15 Jun 10:00');
  await phone.text('pending sync').scrollIntoViewIfNeeded();
  await check(phone, 'pending');
  expect(await logOf(ann, dana)).toHaveLength(1);
  await phone.goOnline();
  await phone.seeNo('pending sync');
  await phone.see('Agreed on the price');
  expect(await logOf(ann, dana)).toHaveLength(2);
  expect([await nextTime(bo, dana), await nextTime(ann, eli)]).toEqual([
    iso('2026-06-15 10:00'),
    iso('2026-06-08 09:00'),
  ]);
});

test('a reassignment moves the customer and its log from one screen to another', async () => {
  const {server, admin, ann, bo} = await office();
  const dana = await add(ann, {...DANA, scope: 'company'});
  await ann.call(api.log, entry(dana, {text: 'Asked for samples', at: iso('2026-05-29 19:00')}));
  await add(admin, {name: 'Eli Stone', org: 'Stone Works', scope: 'company', ownerId: null});
  const [former, next] = [await server.open(ann), await server.open(bo)];
  const desk = await server.open(admin, {width: 1280, height: 800});
  await former.tap(/Dana Reed/);
  await former.see('Follow-up log');
  await next.see('Nothing due today');

  await desk.menu('Customers');
  await desk.tap('Company');
  await desk.see('Reed & Sons · Ann Weber');
  await desk.tap('Select');
  await desk.tap(/Dana Reed/);
  await desk.tap(/Eli Stone/);
  await check(desk, 'select');
  await desk.tap('Assign 2');
  await desk.tap(/Bo Chen/);
  await desk.see('Stone Works · Bo Chen');

  await next.see('Asked for samples');
  await former.see('This customer is not available');
  await former.tap('Back');
  await former.see('Nothing due today');
  await former.goOffline();
  await former.visit(`customers/${dana.id}`);
  await former.see('This could not be loaded');

  await desk.fill('Search', 'reed');
  await desk.seeNo('Eli Stone');
  await desk.tap(/Dana Reed/);
  await desk.see('Call · Ann Weber');
  await check(desk, 'wide');
});

test("a duplicate is warned of and can be saved, and an edit keeps a colleague's", async () => {
  const {server, admin, ann, bo} = await office();
  await add(ann, {...DANA, scope: 'company'});
  const phone = await server.open(bo);
  await phone.menu('Customers');
  await phone.tap('Company');
  await phone.tap('Add customer');
  await phone.fill('Name', 'D. R.');
  await phone.fill('Phone', '+44 (20) 7946-0123');
  await phone.fill('Tags', 'vip, north,');
  await check(phone, 'form');
  await phone.tap('Weeks');
  await phone.fill('Weeks between contacts', 2);
  await check(phone, 'form-end');
  await phone.tap('Save');
  await phone.see('Ann Weber already holds a customer with this phone number.');
  await check(phone, 'duplicate');
  await phone.tap('Cancel');
  await phone.tap('Save');
  await phone.tap('Save anyway');
  await phone.see('Every 2 weeks, starting when you next log a contact');
  await phone.tap('Edit');
  await phone.see('Edit customer');

  const [saved, ...others] = await bo.list(api.list);
  expect([saved.tags, others]).toEqual([['vip', 'north'], []]);
  await phone.fill('Job title', 'Buyer');
  await admin.call(api.update, on(saved, {org: 'Reed Ltd'}));
  await phone.tap('Save');
  await phone.see('Buyer · Reed Ltd');
});

test('in Chinese on a small phone, a call is one tap and is offered for the log', async () => {
  const {server, ann} = await office();
  const name = '欧阳明月·亚历山德拉·冯·施特劳斯伯格';
  const li = await add(ann, {
    ...DANA,
    name,
    org: '上海浦东新区东方明珠精密仪器进出口贸易有限公司',
    tags: ['重点客户'],
    scope: 'company',
  });
  const phone = await server.open(ann, {width: 360, height: 640, locale: 'zh-CN'});
  await phone.see('逾期');
  await check(phone, 'zh-home');
  await phone.menu('客户');
  await phone.see(name);
  await check(phone, 'zh-list');
  await phone.tap(new RegExp(name));
  await phone.see('跟进记录');
  await check(phone, 'zh-detail');
  // Chromium's own question about a dialler would cover the page.
  await phone.page.evaluate(`
    navigation.addEventListener('navigate', event => {
      window.dialled = event.destination.url;
      event.preventDefault();
    })`);
  await phone.tap('电话');
  await expect.poll(() => phone.page.evaluate('window.dialled')).toBe('tel:02079460123');
  await phone.tap('选择时间');
  await check(phone, 'zh-log');
  await phone.tap('保存');
  await expect.poll(() => logOf(ann, li)).toMatchObject([{method: 'call'}]);
});

test('a customer added offline is checked, logged and planned, and arrives whole', async () => {
  const {server, ann} = await office();
  await add(ann, {...DANA, scope: 'company'});
  const phone = await server.open(ann);
  await phone.menu('Customers');
  await phone.tap('Company');
  await phone.see('1 customer');
  await phone.goOffline();
  await phone.tap('Add customer');
  await phone.fill('Name', 'Eli Stone');
  await phone.fill('Phone', '+44 20 7946 0123');
  await phone.tap('In an hour');
  await phone.tap('Save');
  await phone.see('Dana Reed already has this phone number.');
  await phone.tap('Cancel');
  await phone.fill('Phone', '020 7946 0124');
  await phone.tap('Save');
  await phone.see('this number cannot be checked');
  await phone.tap('Save anyway');
  await phone.see('Saved on this device');
  await phone.see('Today 13:00');
  await phone.tap('Log follow-up');
  await phone.fill('Note', 'Met at the fair');
  await phone.tap('Next Monday');
  await phone.tap('Save');
  await phone.see('pending sync');
  await phone.page.reload();
  await phone.see('Met at the fair');
  await check(phone, 'unsent');

  await server.at('2026-06-01 15:00');
  await phone.goOnline();
  await phone.seeNo('Saved on this device');
  await phone.seeNo('pending sync');
  expect(await ann.list(api.list, {query: {q: 'eli'}})).toMatchObject([
    {scope: 'company', lastNote: 'Met at the fair', nextFollowUpAt: iso('2026-06-08 09:00')},
  ]);
});
