import {sql} from 'kysely';
import type {Page} from '@workplace/core';
import {REVIEW_FLAGS, type FlaggedPunch, type ReviewFlag} from '@workplace/core/attendance';
import {DAY, type DateRange} from '@workplace/core/time';
import {peopleNamed} from '../../accounts/users';
import type {Reader} from '../../db/database';
import {paged} from '../../db/paging';
import {loadFacts} from '../facts';
import {policyOf} from '../policy';
import {toPunch} from '../punchStore';
import type {PunchRow} from '../tables';
import {judgeAll} from './batches';
import {firstFilled, type Team} from './roster';

interface Search extends DateRange {
  flag?: ReviewFlag;
  cursor?: string;
}

/** Only the judge knows a punch's work date, so this takes in what any zone and shift could place in the range. */
function candidates(
  reader: Reader,
  {companyId, userIds}: Team,
  {from, to, flag, cursor}: Search,
): Promise<Page<PunchRow>> {
  const flags = flag ? [flag] : REVIEW_FLAGS;
  const query = reader.sql
    .selectFrom('punches')
    .selectAll()
    .where('companyId', '=', companyId)
    // Written out, since the partial index is only used by a query that repeats its condition.
    .where('flags', '<>', sql.lit(''))
    .where('at', '>=', Date.parse(from) - 2 * DAY)
    .where('at', '<', Date.parse(to) + 3 * DAY)
    .where(row => row.or(flags.map(one => row('flags', 'like', `%${one}%`))));
  return paged(userIds ? query.where('userId', 'in', userIds) : query, cursor, {
    by: ['at', 'id'],
    type: 'number',
    direction: 'desc',
    keyOf: row => [row.at, row.id],
  });
}

export async function listFlagged(
  reader: Reader,
  team: Team,
  search: Search,
): Promise<Page<FlaggedPunch>> {
  const policy = await policyOf(reader, team.companyId);
  return firstFilled(search.cursor, async cursor => {
    const {items: rows, nextCursor} = await candidates(reader, team, {...search, cursor});
    const rowsById = new Map(rows.map(row => [row.id, row]));
    const userIds = [...new Set(rows.map(row => row.userId))];
    const people = userIds.map(await peopleNamed(reader, userIds));
    const inRange = new Map<string, FlaggedPunch>();
    const survey = {reader, policy, people, range: search, load: loadFacts};
    for await (const {person, days} of judgeAll(survey)) {
      for (const {date, workDate, punches} of days) {
        for (const judged of punches) {
          const row = rowsById.get(judged.punch.id);
          if (row) {
            inRange.set(row.id, {
              ...toPunch(row, date, judged),
              person,
              timeZone: workDate.timeZone,
            });
          }
        }
      }
    }
    return {items: rows.flatMap(row => inRange.get(row.id) ?? []), nextCursor};
  });
}
