import type {Page} from '@workplace/core';
import {addToTrend, totalsOf, type TeamRow, type TrendPoint} from '@workplace/core/attendance';
import {datesIn, type DateRange} from '@workplace/core/time';
import type {Reader} from '../../db/database';
import {loadFacts} from '../facts';
import {policyOf} from '../policy';
import {isServed, judgeAll, type JudgedPerson} from './batches';
import {firstFilled, rosterOf, rosterPage, type Colleague, type Team} from './roster';

export function toTeamRow({person, stays, days}: JudgedPerson<Colleague>): TeamRow {
  const rules = new Map<string, string>();
  for (const day of days) {
    const {ruleId, version} = day.workDate;
    if (ruleId && version && isServed(stays, day)) {
      rules.set(ruleId, version.name);
    }
  }
  return {
    userId: person.id,
    name: person.name,
    avatarUrl: person.avatarUrl,
    left: stays.every(stay => stay.leftAt !== null),
    rules: [...rules].map(([id, name]) => ({id, name})),
    totals: totalsOf(days),
  };
}

export async function readTable(
  reader: Reader,
  team: Team,
  range: DateRange,
  cursor: string | undefined,
): Promise<Page<TeamRow>> {
  const policy = await policyOf(reader, team.companyId);
  return firstFilled(cursor, async from => {
    const {items: people, nextCursor} = await rosterPage(reader, team, range, from);
    const items: TeamRow[] = [];
    for await (const judged of judgeAll({reader, policy, people, range, load: loadFacts})) {
      items.push(toTeamRow(judged));
    }
    return {items, nextCursor};
  });
}

export async function readTrend(
  reader: Reader,
  team: Team,
  range: DateRange,
): Promise<TrendPoint[]> {
  const policy = await policyOf(reader, team.companyId);
  const people = await rosterOf(reader, team, range);
  const points = datesIn(range).map(date => ({
    date,
    attended: 0,
    arrivals: 0,
    late: 0,
    workedMin: 0,
  }));
  for await (const {days} of judgeAll({reader, policy, people, range, load: loadFacts})) {
    days.forEach((day, index) => addToTrend(points[index] as TrendPoint, day));
  }
  return points;
}
