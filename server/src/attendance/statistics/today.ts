import type {Page} from '@workplace/core';
import {
  counts,
  currentDay,
  TODAY_GROUPS,
  todayGroupsOf,
  type TodayGroup,
  type TodayRow,
} from '@workplace/core/attendance';
import {addDays, dateAt, toIsoOrNull} from '@workplace/core/time';
import type {Reader} from '../../db/database';
import {loadFacts} from '../facts';
import {policyOf} from '../policy';
import {withFacts} from './batches';
import {firstFilled, rosterOf, rosterPage, type Colleague, type Team} from './roster';

async function todayRows(reader: Reader, team: Team, people: Colleague[]): Promise<TodayRow[]> {
  const now = Date.now();
  const policy = await policyOf(reader, team.companyId);
  // Anyone's current work date, whatever their zone and shift, is within reach of these.
  const date = dateAt(now, 'UTC');
  const range = {from: addDays(date, -1), to: date};
  const rows: TodayRow[] = [];
  for await (const {person, facts} of withFacts({reader, policy, people, range, load: loadFacts})) {
    const day = currentDay(policy.rulebook, facts, now);
    const punches = day.punches.filter(counts).map(one => one.punch);
    const last = punches.at(-1);
    rows.push({
      userId: person.id,
      name: person.name,
      avatarUrl: person.avatarUrl,
      date: day.date,
      timeZone: day.workDate.timeZone,
      groups: todayGroupsOf(day, now),
      expectedAt: toIsoOrNull(day.expected?.start ?? null),
      firstAt: toIsoOrNull(punches[0]?.at ?? null),
      outAt: toIsoOrNull(last?.kind === 'out' ? last.at : null),
      lateMin: day.lateMin,
    });
  }
  return rows;
}

export async function countToday(
  reader: Reader,
  team: Team,
): Promise<{people: number; counts: Record<TodayGroup, number>}> {
  const rows = await todayRows(reader, team, await rosterOf(reader, team, 'now'));
  const sizes = TODAY_GROUPS.map(group => [
    group,
    rows.filter(row => row.groups.includes(group)).length,
  ]);
  return {people: rows.length, counts: Object.fromEntries(sizes) as Record<TodayGroup, number>};
}

export const listToday = (
  reader: Reader,
  team: Team,
  group: TodayGroup,
  cursor: string | undefined,
): Promise<Page<TodayRow>> =>
  firstFilled(cursor, async from => {
    const {items, nextCursor} = await rosterPage(reader, team, 'now', from);
    const rows = await todayRows(reader, team, items);
    return {items: rows.filter(row => row.groups.includes(group)), nextCursor};
  });
