import {attendanceRefusals, type Absence, type Span} from '@workplace/core/attendance';
import {addMonths, monthOf} from '@workplace/core/time';
import type {Transaction} from '../db/database';
import {publish} from '../events/publish';
import {revisePolicy, type Policy} from './policy';

/** Refuses leave or a trip that lies wholly in closed months. One that straddles is allowed. */
export function checkAbsence({rulebook, assignmentsOf}: Policy, userId: string, span: Span): void {
  const timetable = rulebook.timetable(assignmentsOf(userId));
  const first = timetable.at(span.start);
  const last = timetable.at(span.end - 1);
  // Leave from midnight starts before the line, but excuses nothing of the date before.
  const start =
    first.shift && first.shift.end <= span.start && first !== last
      ? timetable.byNumber(first.number + 1)
      : first;
  for (let month = monthOf(start.date); month <= monthOf(last.date); month = addMonths(month, 1)) {
    if (!rulebook.closureOn(`${month}-01`)) {
      return;
    }
  }
  throw attendanceRefusals.monthClosed({month: monthOf(start.date)});
}

/** Makes approved leave or an approved trip count. */
export function grantAbsence(
  tx: Transaction,
  absence: Omit<Absence, 'revision'> & {companyId: string; userId: string},
): Promise<void> {
  return revisePolicy(tx, absence.companyId, async (policy, revision) => {
    checkAbsence(policy, absence.userId, absence);
    await tx.sql
      .insertInto('absences')
      .values({...absence, revision})
      .execute();
    await publish(tx, [absence.userId], {type: 'attendance.changed'});
  });
}
