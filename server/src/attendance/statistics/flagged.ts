import {sql} from 'kysely';
import {refuse, type Page} from '@workplace/core';
import {
  REVIEW_FLAGS,
  type FlaggedPunch,
  type ReviewFlag,
  type ReviewState,
  type Timetable,
} from '@workplace/core/attendance';
import {addDays, toIso, type DateRange} from '@workplace/core/time';
import type {MemberActor} from '../../accounts/actor';
import {peopleNamed} from '../../accounts/users';
import {adminIdsOf} from '../../companies/queries';
import type {Reader, Transaction} from '../../db/database';
import {paged} from '../../db/paging';
import {publish} from '../../events/publish';
import {loadFacts} from '../facts';
import {policyOf, type Policy} from '../policy';
import {toPunch} from '../punchStore';
import {spanOf, timetablesIn, type Extent} from '../rules/assigned';
import type {PunchRow} from '../tables';
import {judgeAll} from './batches';
import {firstFilled, type Team} from './roster';

interface Search extends DateRange {
  flag?: ReviewFlag;
  review?: ReviewState;
  cursor?: string;
}

type Candidate = PunchRow & {reviewedBy: string | null; reviewedAt: number | null};

/** Only the judge knows a punch's work date, so this takes in what anyone's shift could place in the range. */
function candidates(
  reader: Reader,
  {companyId, userIds}: Team,
  {start, end, lastOut}: Extent,
  {flag, review, cursor}: Search,
): Promise<Page<Candidate>> {
  const flags = flag ? [flag] : REVIEW_FLAGS;
  let query = reader.sql
    .selectFrom('punches')
    .leftJoin('punchReviews', 'punchId', 'id')
    .selectAll('punches')
    .select(['reviewedBy', 'reviewedAt'])
    .where('companyId', '=', companyId)
    // Written out, since the partial index is only used by a query that repeats its condition.
    .where('flags', '<>', sql.lit(''))
    .where('at', '>=', Math.floor(start))
    .where('at', '<=', Math.ceil(lastOut))
    .where(row => row.or([row('at', '<', Math.ceil(end)), row('kind', '=', 'out')]))
    .where(row => row.or(flags.map(one => row('flags', 'like', `%${one}%`))));
  if (review) {
    query = query.where('reviewedAt', review === 'open' ? 'is' : 'is not', null);
  }
  return paged(userIds ? query.where('userId', 'in', userIds) : query, cursor, {
    by: ['at', 'id'],
    type: 'number',
    direction: 'desc',
    keyOf: row => [row.at, row.id],
  });
}

/** Those of `rows` whose work date lies in `range`. Only the dates that they can belong to are judged. */
async function judgedWithin(
  reader: Reader,
  policy: Policy,
  rows: readonly Candidate[],
  range: DateRange,
): Promise<FlaggedPunch[]> {
  const timetableOf = (row: Candidate): Timetable =>
    policy.rulebook.timetable(policy.assignmentsOf(row.userId));
  const near = rows.filter(row => {
    const {start, end, lastOut} = spanOf([timetableOf(row)], range);
    return row.at >= start && (row.kind === 'out' ? row.at <= lastOut : row.at < end);
  });
  const dates = near.map(row => timetableOf(row).at(row.at).date).sort();
  const from = addDays(dates[0] ?? range.to, -1);
  const to = dates.at(-1) ?? range.to;
  const userIds = [...new Set(near.map(row => row.userId))];
  const named = await peopleNamed(reader, [...userIds, ...near.map(row => row.reviewedBy)]);
  const rowsById = new Map(near.map(row => [row.id, row]));
  const inRange = new Map<string, FlaggedPunch>();
  for await (const {person, days} of judgeAll({
    reader,
    policy,
    people: userIds.map(named),
    range: {from: from > range.from ? from : range.from, to: to < range.to ? to : range.to},
    load: loadFacts,
  })) {
    for (const {date, workDate, punches} of days) {
      for (const judged of punches) {
        const row = rowsById.get(judged.punch.id);
        if (row) {
          const {reviewedBy: by, reviewedAt: at} = row;
          inRange.set(row.id, {
            ...toPunch(row, date, judged),
            person,
            timeZone: workDate.timeZone,
            reviewed: by && at ? {by: named(by), at: toIso(at)} : null,
          });
        }
      }
    }
  }
  return near.flatMap(row => inRange.get(row.id) ?? []);
}

export async function listFlagged(
  reader: Reader,
  team: Team,
  search: Search,
): Promise<Page<FlaggedPunch>> {
  const policy = await policyOf(reader, team.companyId);
  const span = spanOf(await timetablesIn(reader, policy, search), search);
  return firstFilled(search.cursor, async cursor => {
    const {items, nextCursor} = await candidates(reader, team, span, {...search, cursor});
    return {items: await judgedWithin(reader, policy, items, search), nextCursor};
  });
}

/** The judge never reads these marks, so they can be set in a closed month too. The first one stays. */
export async function setReviewed(
  tx: Transaction,
  {companyId, userId}: MemberActor,
  {punchIds, reviewed}: {punchIds: string[]; reviewed: boolean},
): Promise<void> {
  const ids = [...new Set(punchIds)];
  const punches = await tx.sql
    .selectFrom('punches')
    .select(['companyId', 'flags'])
    .where('id', 'in', ids)
    .execute();
  if (punches.filter(row => row.companyId === companyId && row.flags).length < ids.length) {
    throw refuse.notFound();
  }
  // Two admins' overlapping lists would otherwise deadlock on PostgreSQL.
  await tx.lock(`reviews:${companyId}`);
  if (reviewed) {
    await tx.sql
      .insertInto('punchReviews')
      .values(ids.map(punchId => ({punchId, reviewedBy: userId, reviewedAt: Date.now()})))
      .onConflict(clash => clash.doNothing())
      .execute();
  } else {
    await tx.sql.deleteFrom('punchReviews').where('punchId', 'in', ids).execute();
  }
  const others = (await adminIdsOf(tx, companyId)).filter(id => id !== userId);
  await publish(tx, others, {type: 'attendance.changed'});
}
