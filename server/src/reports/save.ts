import {fill, type Text} from '@workplace/core';
import {
  periodAround,
  REPORT_SECTIONS,
  reportRefusals,
  type Report,
  type ReportInput,
  type ReportType,
} from '@workplace/core/reports';
import type {MemberActor} from '../accounts/actor';
import {membersAmong, requireMembers} from '../companies/queries';
import type {Transaction} from '../db/database';
import {createOnce} from '../db/records';
import {publish} from '../events/publish';
import {ownReport, showReport} from './queries';
import type {ReportRow} from './tables';

const SENT: Record<ReportType, Text> = {
  daily: {en: '{name} sent you a daily report', zh: '{name}向你提交了日报'},
  weekly: {en: '{name} sent you a weekly report', zh: '{name}向你提交了周报'},
  monthly: {en: '{name} sent you a monthly report', zh: '{name}向你提交了月报'},
};

const lacking = (ids: readonly string[], others: readonly string[]): string[] =>
  ids.filter(id => !others.includes(id));

/** Changes the recipients from `before` to `after`. Only the new ones get a banner. */
async function deliver(
  tx: Transaction,
  actor: MemberActor,
  {id, type, updatedAt}: ReportRow,
  before: string[],
  after: string[],
): Promise<void> {
  const [added, dropped] = [lacking(after, before), lacking(before, after)];
  await requireMembers(tx, actor.companyId, added);
  if (dropped.length > 0) {
    const recipients = tx.sql.deleteFrom('reportRecipients').where('reportId', '=', id);
    await recipients.where('userId', 'in', dropped).execute();
  }
  if (added.length > 0) {
    const rows = added.map(userId => ({reportId: id, userId, receivedAt: updatedAt}));
    await tx.sql.insertInto('reportRecipients').values(rows).execute();
  }
  await publish(tx, added, {
    type: 'report.changed',
    id,
    notice: {kind: 'report', text: fill(SENT[type], {name: actor.name}), link: `reports/${id}`},
  });
  const stillHere = await membersAmong(tx, actor.companyId, [actor.userId, ...before]);
  await publish(tx, stillHere, {type: 'report.changed', id});
}

async function create(
  tx: Transaction,
  actor: MemberActor,
  id: string,
  {type, periodStart, done, plan = '', issues = '', recipientIds = []}: ReportInput,
): Promise<ReportRow> {
  const now = Date.now();
  const row = {
    id,
    companyId: actor.companyId,
    authorId: actor.userId,
    type,
    periodStart: periodAround(type, periodStart).from,
    done,
    plan,
    issues,
    revision: 1,
    createdAt: now,
    updatedAt: now,
  };
  await tx.sql.insertInto('reports').values(row).execute();
  await deliver(tx, actor, row, [], recipientIds);
  return row;
}

async function edit(
  tx: Transaction,
  actor: MemberActor,
  stored: Report,
  input: ReportInput,
): Promise<Report> {
  const {done, plan = stored.plan, issues = stored.issues, revision = stored.revision} = input;
  const sections = {done, plan, issues};
  const [before, after] = [stored.recipientIds, input.recipientIds ?? stored.recipientIds];
  // A retry after a lost reply changes nothing, so it is neither an edit nor a clash.
  const unchanged =
    REPORT_SECTIONS.every(name => sections[name] === stored[name]) &&
    before.length === after.length &&
    lacking(after, before).length === 0;
  if (unchanged) {
    return stored;
  }
  if (revision !== stored.revision) {
    throw reportRefusals.reportChanged();
  }
  const row = await tx.sql
    .updateTable('reports')
    .set({...sections, revision: revision + 1, updatedAt: Date.now()})
    .where('id', '=', stored.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await deliver(tx, actor, row, before, after);
  return showReport(tx, row);
}

/** One report for each author, type and period: a second one edits the first. */
export async function saveReport(
  tx: Transaction,
  actor: MemberActor,
  body: ReportInput,
): Promise<Report> {
  const recipientIds =
    body.recipientIds && lacking([...new Set(body.recipientIds)], [actor.userId]);
  const input = {...body, recipientIds};
  await tx.lock(`reports:${actor.userId}`);
  const stored = await ownReport(tx, actor, input);
  if (stored) {
    return edit(tx, actor, stored, input);
  }
  const row = await createOnce(tx, {
    id: input.id,
    find: id => tx.sql.selectFrom('reports').selectAll().where('id', '=', id).executeTakeFirst(),
    // The id is another period's: answering with that report would drop this one unnoticed.
    isOwn: () => false,
    create: id => create(tx, actor, id, input),
  });
  return showReport(tx, row);
}
