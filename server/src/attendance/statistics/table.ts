import type {Page} from '@workplace/core';
import {addToTrend, type TeamRow, type TrendPoint} from '@workplace/core/attendance';
import {datesIn, type DateRange} from '@workplace/core/time';
import type {Context} from '../../area';
import {policyOf} from '../policy';
import {firstFilled, rosterOf, rosterPage, type Team} from './roster';
import {summariesOf} from './summaries';

export async function readTable(
  context: Context,
  team: Team,
  range: DateRange,
  cursor: string | undefined,
): Promise<Page<TeamRow>> {
  const policy = await policyOf(context.db, team.companyId);
  return firstFilled(cursor, async from => {
    const {items: people, nextCursor} = await rosterPage(context.db, team, range, from);
    const items: TeamRow[] = [];
    for await (const batch of summariesOf(context, policy, people, range)) {
      for (const {person, summary} of batch) {
        const {left, rules, totals} = summary;
        const {id: userId, name, email, avatarUrl} = person;
        items.push({userId, name, email, avatarUrl, left, rules, totals});
      }
    }
    return {items, nextCursor};
  });
}

export async function readTrend(
  context: Context,
  team: Team,
  range: DateRange,
): Promise<TrendPoint[]> {
  const policy = await policyOf(context.db, team.companyId);
  const people = await rosterOf(context.db, team, range);
  const points = datesIn(range).map(date => ({
    date,
    attended: 0,
    arrivals: 0,
    late: 0,
    workedMin: 0,
  }));
  for await (const batch of summariesOf(context, policy, people, range)) {
    for (const {summary} of batch) {
      summary.trend.forEach((share, index) => addToTrend(points[index] as TrendPoint, share));
    }
  }
  return points;
}
