// Every route with a real input, and what each kind of caller gets for it.
import {allDay, icsOf} from '../support/ics';
import {iso, PNG, SITE} from '../support/server';
import {INTERNAL, PRIVATE} from './world';

/** The columns of the patterns below. */
export const OUTSIDERS = ['signedOut', 'stranger', 'rival', 'colleague', 'removed'];

// prettier-ignore
export const GETS = {
  //             signed  no       other    colleague  removed
  //             out     company  admin
  public:       [200,    200,     200,     200,       200],
  /** Everyone signed in gets an answer, about themselves. */
  own:          [401,    200,     200,     200,       200],
  ownCompany:   [401,    403,     200,     200,       403],
  ownAdmin:     [401,    403,     200,     403,       403],
  /** The input names a record of the seeded company. */
  hidden:       [401,    404,     404,     404,       404],
  parties:      [401,    403,     404,     404,       403],
  company:      [401,    403,     404,     200,       403],
  ownerOrAdmin: [401,    403,     404,     403,       403],
  forbidden:    [401,    403,     403,     403,       403],
  /** The input repeats someone else's create, with its id. */
  taken:        [401,    409,     409,     409,       409],
  takenMember:  [401,    403,     409,     409,       403],
  takenAdmin:   [401,    403,     409,     403,       403],
  /** Held files that the whole company may fetch. */
  companyFile:  [401,    404,     404,     200,       404],
};

/**
 * Rows are `[route, pattern, who rightly gets 200, input]`. The rightful calls run in this order,
 * each on what the ones before it left. An input may be a function of the caller.
 */
// prettier-ignore
export function routeTable({ids, sent, files, company, inviteCode, ann, boss, admin, editor, spare, visitor, founder}) {
  const on = (name, body) => ({params: {id: ids[name]}, body});
  const again = name => ({body: sent[name]});
  const [userId, reason, date, month] = [ann.id, PRIVATE, '2026-06-01', '2026-06'];
  const range = {from: date, to: '2026-06-30'};
  const later = iso('2026-07-01 12:00');
  const holiday = {date: '2026-06-19', kind: 'holiday', name: INTERNAL};
  const april = {params: {month: '2026-04'}};
  const file = bytes => ({name: 'file', bytes});
  const {public: open, own, ownCompany, ownAdmin, hidden, parties, company: members, ownerOrAdmin} = GETS;
  const {forbidden, taken, takenMember, takenAdmin} = GETS;
  return [
    ['GET /health', open, ann],
    ['POST /auth/code', open, ann, {body: {email: ann.email}}],
    ['POST /auth/verify', [400, 400, 400, 400, 400], ann, who => ({body: {email: ann.email, code: who === ann ? '000000' : '123456'}})],
    ['POST /auth/refresh', [401, 401, 401, 401, 401], ann, who => ({body: {refreshToken: who === ann ? ann.refreshToken : 'guess'}})],
    ['POST /auth/sign-out', open, ann, {body: {refreshToken: 'unknown'}}],
    ['GET /me', own, ann],
    ['PATCH /me', [401, 400, 400, 400, 400], ann, {body: {avatarUrl: files.avatar}}],
    ['POST /media', taken, ann, {query: {id: files.unheld.slice(-36)}, file: file(PNG)}],
    ['GET /media/:id', hidden, ann, {params: {id: files.unheld.slice(-36)}}],
    ['GET /home', own, ann],
    ['GET /todo', own, boss, {query: {upcoming: 'true'}}],
    ['POST /exports', ownCompany, ann, {body: {kind: 'punches', format: 'csv', ...range}}],

    ['POST /companies', taken, admin, {body: {id: company.id, name: INTERNAL, timeZone: 'UTC'}}],
    ['POST /companies/join', hidden, ann, who => ({body: {inviteCode: who === ann ? inviteCode : company.inviteCode}})],
    ['POST /companies/invite-code', ownAdmin, admin],
    ['POST /companies/:id/abandon', ownerOrAdmin, founder, {params: {id: founder.companyId}}],
    ['GET /members', ownCompany, ann],
    ['PATCH /members/:userId', ownerOrAdmin, admin, {params: {userId}, body: {superiorId: boss.id}}],
    ['DELETE /members/:userId', ownerOrAdmin, admin, {params: {userId: spare.id}}],
    ['GET /members/removed', ownAdmin, admin],
    ['POST /members/:userId/readmit', ownerOrAdmin, admin, {params: {userId: spare.id}}],

    ['POST /punches', taken, ann, again('punch')],
    ['GET /punches', parties, boss, {query: {date, userId}}],
    ['GET /attendance/days', parties, boss, {query: {month, userId}}],
    ['GET /attendance/ledger', parties, boss, {query: {...range, userId}}],
    ['POST /attendance/added-punches', ownerOrAdmin, admin, {body: {...sent.added, id: undefined}}],
    ['POST /attendance/adjustments', takenAdmin, admin, again('adjustment')],
    ['POST /attendance/adjustments/:id/undo', ownerOrAdmin, admin, on('adjustment', {reason})],
    ['POST /attendance/adjustments', ownerOrAdmin, admin, {body: {...sent.adjustment, id: undefined}}],

    ['GET /attendance/rules', ownAdmin, admin],
    ['POST /attendance/rules', takenAdmin, admin, again('rule')],
    ['POST /attendance/rules', [401, 403, 400, 403, 403], admin, {body: {...sent.rule, id: undefined, memberIds: [boss.id]}}],
    ['POST /attendance/rules/:id/versions', ownerOrAdmin, admin, on('rule', {...sent.rule, id: undefined})],
    ['POST /attendance/rules/preview', ownerOrAdmin, admin, {query: {ruleId: ids.rule}, body: sent.rule}],
    ['POST /attendance/rules/:id/calendar/preview', ownerOrAdmin, admin, {...on('rule'), file: file(icsOf([allDay('Fair', '20260619')]))}],
    ['POST /attendance/rules/:id/calendar', ownerOrAdmin, admin, on('rule', {dates: [holiday]})],
    ['POST /attendance/rules/:id/dates', ownerOrAdmin, admin, on('rule', holiday)],
    ['DELETE /attendance/rules/:id/dates/:date', ownerOrAdmin, admin, {params: {id: ids.rule, date: holiday.date}}],
    ['DELETE /attendance/rules/:id/versions/:versionId', ownerOrAdmin, admin, {params: {id: ids.rule, versionId: ids.scheduledVersion}}],
    ['DELETE /attendance/rules/:id', ownerOrAdmin, admin, on('scheduledRule')],
    ['POST /attendance/rules/:id/retire', ownerOrAdmin, admin, on('idleRule')],
    ['POST /attendance/rules/:id/restore', ownerOrAdmin, admin, on('idleRule')],

    ['GET /attendance/team', ownAdmin, boss, {query: {month}}],
    ['GET /attendance/today', ownAdmin, boss],
    ['GET /attendance/today/:group', ownAdmin, boss, {params: {group: 'late'}}],
    ['GET /attendance/trend', ownAdmin, boss, {query: range}],
    ['GET /attendance/flagged', ownAdmin, boss, {query: range}],
    ['POST /attendance/flagged/reviews', ownerOrAdmin, admin, {body: {punchIds: [ids.punch], reviewed: true}}],
    ['GET /attendance/months/:month', ownAdmin, admin, {params: {month}}],
    ['POST /attendance/months/:month/close', ownAdmin, admin, april],
    ['POST /attendance/months/:month/reopen', ownAdmin, admin, {...april, body: {reason}}],

    ['POST /approvals', takenMember, ann, again('leave')],
    ['POST /approvals', [401, 403, 400, 200, 403], ann, {body: {...sent.leave, ...sent.expense, id: undefined, fields: {reason: 'Taxi', kind: 'in', at: sent.added.at}}}],
    ['GET /approvals', ownCompany, ann],
    ['GET /approvals', ownAdmin, admin, {query: {list: 'company'}}],
    ['GET /approvals/waiting', ownCompany, boss],
    ['GET /approvals/:id', parties, ann, on('oldExpense')],
    ['POST /approvals/:id/approve', parties, boss, on('leave', {comment: PRIVATE})],
    ['POST /approvals/:id/reject', parties, boss, on('expense', {comment: PRIVATE})],
    ['POST /approvals/:id/approver', parties, ann, on('oldExpense', {approverId: boss.id})],
    ['POST /approvals/:id/withdraw', parties, ann, on('oldExpense', {comment: PRIVATE})],

    ['POST /customers', taken, ann, again('customer')],
    ['GET /customers', own, ann, {query: {q: PRIVATE}}],
    ['GET /customers', own, admin, {query: {list: 'company'}}],
    ['GET /customers/own', own, ann],
    ['POST /customers/copies', own, ann, {body: {ids: [ids.customer, ids.account]}}],
    ['GET /customers/:id', hidden, ann, on('customer')],
    ['GET /customers/:id', hidden, admin, on('account')],
    ['PATCH /customers/:id', hidden, ann, on('customer', {org: PRIVATE})],
    ['POST /customers/:id/snooze', hidden, ann, on('account', {until: later})],
    ['POST /customers/:id/next-time', hidden, ann, on('customer', {nextFollowUpAt: later})],
    ['POST /follow-ups', taken, ann, again('followUp')],
    ['POST /follow-ups', hidden, ann, {body: {...sent.followUp, id: undefined}}],
    ['GET /follow-ups', hidden, ann, {query: {customerId: ids.customer}}],
    ['POST /customers/:id/assign', ownerOrAdmin, admin, on('account', {ownerId: boss.id})],
    ['POST /customers/assign', ownerOrAdmin, admin, {body: {ids: [ids.account], ownerId: userId}}],
    ['POST /customers/:id/restore', hidden, ann, on('account')],
    ['POST /customers/:id/reserve', hidden, ann, on('customer')],
    ['DELETE /customers/:id', hidden, ann, on('customer')],
    ['POST /customers/import', ownCompany, ann, {query: {scope: 'company', preview: 'true'}, file: file('Name,Phone\nLee,+44 20 7946 0001')}],
    ['GET /customers/report', own, admin, {query: {week: date}}],
    ['POST /customers/report/opened', own, ann],
    ['GET /customers/report/schedule', own, ann],
    ['PUT /customers/report/schedule', own, ann, {body: {weekday: 1}}],

    ['POST /tasks', takenMember, boss, again('task')],
    ['POST /tasks', [401, 403, 400, 200, 403], boss, {body: {assigneeId: userId, title: 'Call', dueAt: later}}],
    ['GET /tasks', ownCompany, ann],
    ['GET /tasks/counts', ownCompany, ann],
    ['GET /tasks/:id', parties, ann, on('oldTask')],
    ['PATCH /tasks/:id', parties, ann, on('oldTask', {progress: 100})],
    ['POST /tasks/:id/extension', parties, ann, on('task', {newDue: later, reason})],
    ['POST /tasks/:id/extension/approve', parties, boss, on('task')],
    ['POST /tasks/:id/extension/reject', parties, boss, on('askedTask')],
    ['POST /tasks/:id/restart', parties, boss, on('lateTask')],
    ['POST /tasks/:id/assign', parties, boss, on('task', {assigneeId: admin.id})],
    ['PUT /tasks/:id', parties, boss, on('task', {title: PRIVATE, dueAt: later})],
    ['DELETE /tasks/:id', parties, boss, on('lateTask')],

    ['POST /reports', takenMember, ann, {body: {...sent.report, plan: PRIVATE}}],
    ['GET /reports', ownCompany, boss, {query: {list: 'received'}}],
    ['GET /reports/own', ownCompany, ann, {query: {type: 'daily', periodStart: date}}],
    ['GET /reports/:id', parties, boss, on('report')],

    ['POST /announcements', takenAdmin, admin, again('announcement')],
    ['POST /announcements', ownAdmin, admin, {body: {title: 'Hello', body: 'Everyone'}}],
    ['GET /announcements', ownCompany, ann],
    ['GET /announcements/unread', ownCompany, ann],
    ['GET /announcements/:id', members, ann, on('announcement')],
    ['POST /announcements/:id/read', members, ann, on('announcement')],
    ['PUT /announcements/:id', ownerOrAdmin, admin, on('announcement', {title: INTERNAL, body: INTERNAL})],
    ['DELETE /announcements/:id', ownerOrAdmin, admin, on('announcement')],

    ['POST /objectives', takenMember, ann, again('objective')],
    ['GET /objectives', ownCompany, ann],
    ['GET /objectives/:id', members, ann, on('objective')],
    ['PATCH /objectives/:id', ownerOrAdmin, ann, on('objective', {period: '2026-Q3'})],
    ['POST /objectives/:id/key-results', ownerOrAdmin, ann, on('objective', {title: INTERNAL})],
    ['PATCH /key-results/:id', ownerOrAdmin, ann, on('keyResult', {title: INTERNAL})],
    ['POST /key-results/:id/check-ins', ownerOrAdmin, ann, on('keyResult', {value: 50, text: INTERNAL})],
    ['DELETE /key-results/:id', ownerOrAdmin, admin, on('keyResult')],
    ['DELETE /objectives/:id', ownerOrAdmin, ann, on('objective')],

    ['POST /talk/clips', takenMember, ann, again('clip')],
    ['POST /talk/clips', [401, 403, 400, 400, 403], ann, {body: {...sent.clip, id: undefined, audioUrl: files.unheldSound}}],
    ['GET /talk/inbox', ownCompany, boss],
    ['GET /talk/sent', ownCompany, ann],
    ['POST /talk/clips/:id/heard', parties, ann, on('oldClip')],

    ['POST /notes', taken, ann, again('note')],
    ['GET /notes', own, ann],
    ['GET /notes/:id', hidden, ann, on('note')],
    ['PUT /notes/:id', hidden, ann, on('note', {blocks: sent.note.blocks.slice(0, 1), version: 1})],
    ['DELETE /notes/:id', hidden, ann, on('note')],

    ['GET /learning/desk', own, editor],
    ['GET /learning/items', own, ann, {query: {track: 'coaching'}}],
    ['GET /learning/items/:id', own, ann, on('item')],
    ['POST /learning/items', forbidden, editor, {body: {...sent.item, audioUrl: null}}],
    ['PUT /learning/items/:id', forbidden, editor, on('item', sent.item)],
    ['POST /learning/questions', taken, ann, again('question')],
    ['GET /learning/questions', own, editor, {query: {itemId: ids.item}}],
    ['PUT /learning/questions/:id/answer', forbidden, editor, on('question', {answer: PRIVATE})],
    ['DELETE /learning/items/:id', forbidden, editor, on('item')],

    ['POST /sample/enter', open, ann, {body: {as: 'admin', timeZone: 'UTC'}}],
    ['POST /sample/site', forbidden, visitor, {body: SITE}],
  ].map(([name, statuses, rightful, input = {}]) => ({
    name,
    statuses,
    rightful,
    inputFor: who => (typeof input === 'function' ? input(who) : input),
  }));
}

/** By the kind of record that holds the file: `[pattern, who else may fetch it]`. */
export const FILE_TABLE = {
  avatar: [GETS.companyFile, 'admin'],
  announcement: [GETS.companyFile, 'ann'],
  punch: [GETS.hidden, 'boss'],
  clip: [GETS.hidden, 'boss'],
  note: [GETS.hidden, 'ann'],
  learningItem: [GETS.own, 'ann'],
};

/** Whether a colleague who is no party to the record may hear the event. Nobody outside does. */
export const EVENT_TABLE = {
  'member.changed': true,
  'attendance.changed': true,
  'announcement.new': true,
  'objective.changed': true,
  'announcement.changed': true,
  'approval.changed': false,
  'customer.changed': false,
  'task.changed': false,
  'report.changed': false,
  'talk.clip': false,
  'talk.changed': false,
  'note.changed': false,
  'learning.changed': false,
  'home.changed': false,
};
