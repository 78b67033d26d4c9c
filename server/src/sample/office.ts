import {announcementsApi} from '@workplace/core/announcements';
import {notesApi} from '@workplace/core/notes';
import {objectivesApi, quarterOf} from '@workplace/core/objectives';
import {reportsApi, stepPeriod, type ReportType} from '@workplace/core/reports';
import {tasksApi} from '@workplace/core/tasks';
import {DAY, toIso} from '@workplace/core/time';
import {approverOf, EVERYONE, LEADS, type Who} from './cast';
import type {Story} from './story';

async function addTasks({as, at, say, ids, db}: Story): Promise<void> {
  const tasks: [to: Who, title: string, dueInDays: number, progress: number, excuse?: string][] = [
    ['ann', say('Send Riverside Hotels the revised quote', '向滨江酒店发送修订后的报价'), 2, 60],
    ['ann', say('Update the price list for cafés', '更新咖啡馆客户价目表'), -1, 30],
    ['ann', say('Collect feedback on the new range', '收集新品反馈'), -5, 100],
    [
      'ann',
      say('Book the stand for the trade fair', '预订展会展位'),
      -2,
      80,
      say('The organiser has not sent the floor plan yet.', '主办方还没有发来展位图。'),
    ],
    ['priya', say('Count the stock in aisle 4', '盘点 4 号货架库存'), 5, 10],
  ];
  for (const [who, title, dueInDays, progress, reason] of tasks) {
    const {id} = await as(LEADS.admin, tasksApi.create, {
      body: {assigneeId: ids[who], title, dueAt: toIso(at(7, '17:00'))},
    });
    const dueAt = at(dueInDays, '17:00');
    const durationMs = 7 * DAY;
    await db.sql
      .updateTable('tasks')
      .set({dueAt, durationMs, createdAt: dueAt - durationMs})
      .where('id', '=', id)
      .execute();
    await as(who, tasksApi.setProgress, {params: {id}, body: {progress}});
    if (reason) {
      await as(who, tasksApi.requestExtension, {
        params: {id},
        body: {newDue: toIso(at(3, '17:00')), reason},
      });
    }
  }
}

async function addReports({as, at, say, ids, db, today}: Story): Promise<void> {
  const reports: [Who, ReportType, done: string, plan: string, issues?: string][] = [
    [
      'ann',
      'weekly',
      say(
        'Nine visits and four quotes. Blue Door Bistro placed a first order.',
        '拜访 9 家客户，发出 4 份报价，蓝门小馆下了首单。',
      ),
      say('Close Riverside Hotels.', '争取签下滨江酒店。'),
      say('We are short of sample boxes.', '样品盒不够用。'),
    ],
    [
      'priya',
      'weekly',
      say('Shipped 212 orders, all but three on time.', '发货 212 单，仅 3 单延误。'),
      say('Train two new packers.', '培训两名新打包员。'),
    ],
    [
      'ann',
      'daily',
      say('Visited three customers and left samples.', '拜访 3 家客户并留下样品。'),
      say('Call Northgate School about delivery.', '与北门学校沟通配送安排。'),
    ],
  ];
  for (const [who, type, done, plan, issues] of reports) {
    const periodStart = stepPeriod(type, today, -1);
    const recipientIds = [ids[approverOf(who)]];
    const {id} = await as(who, reportsApi.save, {
      body: {type, periodStart, done, plan, issues, recipientIds},
    });
    const sentAt = at(periodStart, '17:45');
    await db.sql
      .updateTable('reports')
      .set({createdAt: sentAt, updatedAt: sentAt})
      .where('id', '=', id)
      .execute();
    await db.sql
      .updateTable('reportRecipients')
      .set({receivedAt: sentAt})
      .where('reportId', '=', id)
      .execute();
  }
}

async function addAnnouncement({as, at, say, db}: Story): Promise<void> {
  const {id} = await as(LEADS.admin, announcementsApi.create, {
    body: {
      title: say('Please check your month before it closes', '月结前请核对本月考勤'),
      body: say(
        'Open My attendance and look for marked days. If you forgot a punch, open that day and ask for a correction.\n\nWe close each month on the fifth working day of the next.',
        '请打开“我的考勤”，查看有标记的日期。如有漏卡，打开当天记录申请补卡。\n\n每月第五个工作日结算上月考勤。',
      ),
    },
  });
  for (const who of EVERYONE.slice(-16)) {
    await as(who, announcementsApi.markRead, {params: {id}});
  }
  await db.sql
    .updateTable('announcements')
    .set({postedAt: at(-1, '11:00')})
    .where('id', '=', id)
    .execute();
  await db.sql
    .updateTable('announcementReads')
    .set({readAt: at(-1, '12:10')})
    .where('announcementId', '=', id)
    .execute();
}

async function addObjective({as, say, today}: Story): Promise<void> {
  const who = LEADS.employee;
  const {id} = await as(who, objectivesApi.create, {
    body: {
      title: say('Become the first choice of local hotels', '成为本地酒店的首选供应商'),
      period: quarterOf(today),
    },
  });
  const keyResults: [title: string, value: number, text: string][] = [
    [
      say('Sign five new hotels', '新签 5 家酒店'),
      40,
      say('Two signed, one close.', '已签 2 家，1 家即将签约。'),
    ],
    [say('Visit twenty kitchens', '拜访 20 家厨房'), 75, say('Fifteen so far.', '已拜访 15 家。')],
  ];
  for (const [title, value, text] of keyResults) {
    const added = await as(who, objectivesApi.addKeyResult, {params: {id}, body: {title}});
    await as(who, objectivesApi.checkIn, {
      params: {id: added.keyResults.at(-1)?.id ?? ''},
      body: {value, text},
    });
  }
}

async function addNotes({as, say}: Story): Promise<void> {
  const value = say(
    'For the trade fair\nBring the banner, 200 catalogues and the card reader.',
    '展会准备\n带上横幅、200 份产品目录和收款机。',
  );
  for (const who of Object.values(LEADS)) {
    await as(who, notesApi.create, {body: {blocks: [{kind: 'text', value}]}});
  }
}

/** A little in each of the plainer areas. */
export async function addOfficeLife(story: Story): Promise<void> {
  for (const add of [addTasks, addReports, addAnnouncement, addObjective, addNotes]) {
    await add(story);
  }
}
