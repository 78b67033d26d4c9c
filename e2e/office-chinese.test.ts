import {expect, test} from 'vitest';
import {announcementsApi} from '@workplace/core/announcements';
import {objectivesApi} from '@workplace/core/objectives';
import {reportsApi} from '@workplace/core/reports';
import {stage} from './support/stage';

const LONG = '华北大区经销商渠道拓展与售后服务网络建设第三阶段工作安排及注意事项';

test('announcements, reports and OKR fit a small phone in Chinese, with long names', async () => {
  const server = await stage();
  const {admin, company} = await server.team();
  const colleague = await server.person('Maximiliane Featherstonehaugh-Cholmondeley', company);
  const notice = await admin.call(announcementsApi.create, {
    body: {title: LONG, body: LONG.repeat(3)},
  });
  await colleague.call(announcementsApi.markRead, {params: {id: notice.id}});
  await colleague.call(reportsApi.save, {
    body: {type: 'weekly', periodStart: '2025-12-30', done: LONG, recipientIds: [admin.id]},
  });
  const {id} = await colleague.call(objectivesApi.create, {body: {title: LONG, period: '2026-Q2'}});
  const {keyResults} = await colleague.call(objectivesApi.addKeyResult, {
    params: {id},
    body: {title: LONG},
  });
  for (const value of [20, 50, 100]) {
    await colleague.call(objectivesApi.checkIn, {
      params: {id: keyResults[0].id},
      body: {value, text: LONG},
    });
  }

  const phone = await server.open(admin, {width: 360, height: 720, locale: 'zh-CN'});
  const inspect = async (words, name) => {
    await phone.see(words);
    await phone.shot(`zh-${name}`);
    expect(await phone.flaws()).toEqual([]);
  };
  await phone.visit(`announcements/${notice.id}`);
  await inspect('2 人未读', 'announcement');
  await phone.visit('reports');
  await phone.tap('我收到的');
  await inspect(LONG, 'reports');
  await phone.visit('reports/write?type=weekly&date=2025-12-30');
  await inspect('已完成的工作', 'report-form');
  await phone.visit(`objectives/${id}`);
  await inspect('查看全部 3 条进展', 'objective');
  await phone.tap('查看全部 3 条进展');
  await phone.see(/^20%/);
});
