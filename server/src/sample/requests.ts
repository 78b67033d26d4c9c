import type {InputOf} from '@workplace/core';
import {approvalsApi} from '@workplace/core/approvals';
import {addDays, HOUR, toIso, weekRange} from '@workplace/core/time';
import {approverOf, type Who} from './cast';
import type {Story} from './story';

type Unaddressed<Body> = Body extends unknown ? Omit<Body, 'approverId'> : never;
type Request = Unaddressed<InputOf<typeof approvalsApi.create>['body']>;

interface Course {
  filedAt: number;
  /** It stays pending without one. */
  ending?: 'approve' | 'reject';
  comment?: string;
}

/** Files a request with the person's superior, who decides it two hours later. */
export async function request(
  story: Story,
  who: Who,
  body: Request,
  course: Course,
): Promise<void> {
  const {filedAt, ending, comment} = course;
  const approver = approverOf(who);
  const {id} = await story.as(who, approvalsApi.create, {
    body: {...body, approverId: story.ids[approver]},
  });
  if (ending) {
    await story.as(approver, approvalsApi[ending], {params: {id}, body: {comment}});
  }
  const decidedAt = filedAt + 2 * HOUR;
  const {sql} = story.db;
  await sql
    .updateTable('approvals')
    .set({createdAt: filedAt, decidedAt: ending ? decidedAt : null})
    .where('id', '=', id)
    .execute();
  // An approved correction's punch has the request's id.
  await sql.updateTable('punches').set({serverTime: decidedAt}).where('id', '=', id).execute();
}

/** The requests that bear on no past day. Several wait for the admin. */
export async function addRequests(story: Story): Promise<void> {
  const {say, at, today} = story;
  const monday = addDays(weekRange(today).to, 8);
  const days = (first: number, last: number): {startAt: string; endAt: string} => ({
    startAt: toIso(at(addDays(monday, first), '09:00')),
    endAt: toIso(at(addDays(monday, last), '18:00')),
  });
  await request(
    story,
    'ann',
    {
      type: 'leave',
      ...days(3, 4),
      fields: {leaveType: 'annual', reason: say('My sister’s wedding', '参加姐姐的婚礼')},
    },
    {filedAt: at(-1, '16:20')},
  );
  await request(
    story,
    'daniel',
    {
      type: 'trip',
      ...days(0, 2),
      amount: 860,
      fields: {
        destination: say('Manchester', '广州'),
        reason: say('Our stand at the trade fair', '参加行业展会'),
      },
    },
    {filedAt: at(-2, '11:05')},
  );
  await request(
    story,
    'rosa',
    {
      type: 'purchase',
      amount: 438,
      fields: {
        item: say('Label printer', '标签打印机'),
        quantity: 2,
        neededBy: monday,
        reason: say('The old ones jam daily', '旧打印机每天卡纸'),
      },
    },
    {filedAt: at(-1, '10:40')},
  );
  await request(
    story,
    'ann',
    {
      type: 'expense',
      amount: 86.4,
      fields: {
        category: 'meals',
        spentOn: addDays(today, -7),
        reason: say('Lunch with Riverside Hotels', '与滨江酒店客户午餐'),
      },
    },
    {filedAt: at(-6, '09:45'), ending: 'approve'},
  );
  await request(
    story,
    'ann',
    {type: 'itemRequest', fields: {item: say('Second monitor', '第二台显示器'), quantity: 1}},
    {
      filedAt: at(-15, '14:10'),
      ending: 'reject',
      comment: say('There is a spare one in the meeting room.', '会议室有一台闲置的，可以先用。'),
    },
  );
}
