import {lastChanceToClose, reachOf, type Span, type Timetable} from '@workplace/core/attendance';
import type {DateRange} from '@workplace/core/time';
import type {Reader} from '../../db/database';
import {prepared} from '../../db/prepared';
import type {Policy} from '../policy';

const assigned = prepared((sql, args: {companyId: string; since: number}) =>
  sql
    .selectFrom('ruleAssignments')
    .select('userId')
    .distinct()
    .where('companyId', '=', args.companyId)
    .where(({exists, selectFrom}) =>
      exists(
        selectFrom('memberships')
          .select('userId')
          .whereRef('memberships.userId', '=', 'ruleAssignments.userId')
          .where('memberships.companyId', '=', args.companyId)
          .where(row => row.or([row('leftAt', 'is', null), row('leftAt', '>', args.since)])),
      ),
    )
    .orderBy('userId'),
);

/** The members who were ever given a rule of their own and, with `since`, those who left after it. */
export const assignedPeople = async (
  reader: Reader,
  companyId: string,
  since: number = Number.MAX_SAFE_INTEGER,
): Promise<string[]> => (await assigned(reader, {companyId, since})).map(row => row.userId);

/** Every timetable that someone may follow in a range, without reading the whole company. */
export async function timetablesIn(
  reader: Reader,
  {companyId, rulebook, assignmentsOf}: Policy,
  range: DateRange,
): Promise<Timetable[]> {
  const people = await assignedPeople(reader, companyId, reachOf(range).start);
  return [...new Set([[], ...people.map(assignmentsOf)].map(own => rulebook.timetable(own)))];
}

export type Extent = Span & {lastOut: number};

/** The time of a range's work dates, and the last instant at which an out may still close the last. */
export function spanOf(timetables: Timetable[], {from, to}: DateRange): Extent {
  const last = timetables.map(timetable => timetable.on(to));
  return {
    start: Math.min(...timetables.map(timetable => timetable.on(from).start)),
    end: Math.max(...last.map(workDate => workDate.end)),
    lastOut: Math.max(...last.map(workDate => lastChanceToClose(workDate))),
  };
}
