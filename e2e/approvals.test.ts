import {expect, test} from 'vitest';
import {accountsApi} from '@workplace/core/accounts';
import {approvalsApi} from '@workplace/core/approvals';
import {companiesApi} from '@workplace/core/companies';
import {iso, stage} from './support/stage';

async function teamUnderBo(rule) {
  const server = await stage();
  const team = await server.team(rule);
  await team.admin.call(companiesApi.updateMember, {
    params: {userId: team.ann.id},
    body: {superiorId: team.bo.id},
  });
  return {server, ...team};
}

test('acceptance check 5: leave goes to the superior, is approved, and can no longer be withdrawn', async () => {
  const {server, ann, bo} = await teamUnderBo({breakStart: '12:00', breakEnd: '13:00'});
  const superior = await server.open(bo);
  await superior.menu('Approvals');
  await superior.see('No requests yet');
  const phone = await server.open(ann);
  await phone.menu('Approvals');
  await phone.tap('New request');
  await phone.shot('approval-types');
  expect(await phone.flaws()).toEqual([]);
  await phone.tap(/^Leave/);
  await phone.see('Covers 8 h on 1 working day');
  await phone.pick('Start date', /^Thu 4 Jun/);
  await phone.pick('End date', /^Mon 8 Jun/);
  await phone.fill('End time', '12:00');
  await phone.see('Covers 19 h over 3 working days');
  await phone.tap('Submit request');
  await phone.see('This is required');
  await phone.fill('Reason', 'My sister’s wedding');
  await phone.shot('approval-leave');
  expect(await phone.flaws()).toEqual([]);
  await phone.tap('Submit request');
  await superior.see('Ann Weber’s leave request needs your decision');
  await phone.see('Waiting for Bo Chen');
  await phone.see('Withdraw');

  await superior.tap('To approve (1)');
  await superior.see('Annual leave');
  await superior.shot('approval-list');
  expect(await superior.flaws()).toEqual([]);
  await superior.tap(/Ann Weber/);
  await superior.see('19 h over 3 working days');
  await superior.shot('approval-pending');
  expect(await superior.flaws()).toEqual([]);
  await superior.tap('Approve');
  await superior.fill('Comment', 'Enjoy it!');
  await superior.shot('approval-sheet');
  expect(await superior.flaws()).toEqual([]);
  await superior.tap('Approve');

  await phone.see('Bo Chen approved your leave request');
  await phone.see('Enjoy it!');
  await phone.seeNo('Withdraw');
  await phone.shot('approval-approved');
  expect((await ann.day('2026-06-05')).leaveMin).toBe(480);

  await phone.visit('approvals/new?type=leave');
  await phone.pick('Start date', /^Fri 5 Jun/);
  await phone.fill('Reason', 'Again');
  await phone.tap('Submit request');
  await phone.see('overlaps your leave request from Thu 4 Jun 09:00 to Mon 8 Jun 12:00');
});

test('an expense keeps its draft, takes a decimal comma, and finds a new approver when its own leaves', async () => {
  const {server, admin, ann, bo} = await teamUnderBo();
  const phone = await server.open(ann);
  await phone.visit('approvals/new?type=expense');
  await phone.fill('Amount', '1,234');
  await phone.tap('Meals');
  await phone.fill('Reason', 'Dinner with the Hamburg buyers');
  await phone.tap('Submit request');
  await phone.see('Enter an amount such as');
  await phone.shot('approval-expense');
  expect(await phone.flaws()).toEqual([]);
  await phone.fill('Amount', '1234,5');
  await phone.goOffline();
  await phone.tap('Submit request');
  await phone.see('The server cannot be reached');
  await phone.goOnline();
  await phone.page.reload();
  await phone.tap('Submit request');
  await phone.see('1,234.50');

  await admin.call(companiesApi.removeMember, {params: {userId: bo.id}});
  await phone.see('Bo Chen has left the company');
  await phone.shot('approval-left');
  await phone.tap('Change approver');
  await phone.tap(/Maya Ortiz/);
  await phone.see('Waiting for Maya Ortiz');
  await phone.tap('Withdraw');
  await phone.see('Withdraw this request?');
  await phone.tap('Withdraw');
  await phone.see('Withdrawn before');
  expect(await ann.list(approvalsApi.list)).toMatchObject([
    {amount: 1234.5, state: 'withdrawn', fields: {category: 'meals'}},
  ]);
});

test('a trip, a purchase, an item and a correction are filed in Chinese, in the rule’s zone', async () => {
  const {server, admin, ann, bo} = await teamUnderBo({timeZone: 'Asia/Shanghai'});
  await bo.call(accountsApi.updateMe, {body: {name: 'Maximilian Alexander von Hohenzollern-Chen'}});
  await server.at('2026-06-02 03:00');
  const phone = await server.open(ann, {width: 360, height: 740, locale: 'zh-CN'});
  const forms = {
    trip: {目的地: '乌鲁木齐经济技术开发区', 预计费用: '4800', 事由: '拜访客户'},
    purchase: {物品: '人体工学办公椅', 数量: '12', 预计费用: '15999.9'},
    itemRequest: {物品: '笔记本电脑'},
    [`correction&kind=out&at=${iso('2026-06-01 18:05+08:00')}`]: {事由: '忘记打卡'},
  };
  for (const [type, fields] of Object.entries(forms)) {
    await phone.visit(`approvals/new?type=${type}`);
    for (const [label, value] of Object.entries(fields)) {
      await phone.fill(label, value);
    }
    await phone.shot(`approval-zh-${type.split('&')[0]}`);
    expect(await phone.flaws()).toEqual([]);
    await phone.tap('提交申请');
    await phone.see('等待Maximilian');
  }
  await phone.see('下班打卡 · 昨天 18:05');
  await phone.shot('approval-zh-detail');
  await phone.tap('返回');
  await phone.see('15,999.90 · 人体工学办公椅 × 12');
  await phone.shot('approval-zh-list');
  expect(await phone.flaws()).toEqual([]);

  const desk = await server.open(admin, {width: 1280, height: 800});
  await desk.menu('Approvals');
  await desk.tap('Company');
  await desk.see('Today 09:00 – 18:00');
  await desk.seeNo('Purchase');
  await desk.shot('approval-wide');
  await desk.tap(/Correction/);
  await desk.see('Times are in Asia/Shanghai');
  await desk.seeNo(/^(Approve|Withdraw)$/);
});
