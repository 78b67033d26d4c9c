// Nothing is frozen when a month closes. Its figures stay fixed because every change that could
// move them is refused or, for a punch, held back.
import {
  attendanceRefusals,
  counts,
  judge,
  type Closure,
  type Facts,
  type Rulebook,
} from '@workplace/core/attendance';
import {addDays, monthOf} from '@workplace/core/time';

function refuseIf(closure: Closure | null | undefined): void {
  if (closure) {
    throw attendanceRefusals.monthClosed({month: closure.month});
  }
}

export const requireOpenOn = (rulebook: Rulebook, date: string): void =>
  refuseIf(rulebook.closureOn(date));

/** For a change that holds from a date onwards. */
export const requireOpenFrom = (rulebook: Rulebook, date: string): void =>
  refuseIf(rulebook.setup.closures.findLast(closure => closure.month >= monthOf(date)));

/**
 * The closed month whose counted punches differ between two sets of facts around `date`. A punch
 * on a neighbouring open date can do that, by deciding which date an out belongs to.
 */
export function closureDisturbed(
  rulebook: Rulebook,
  date: string,
  before: Facts,
  after: Facts,
): Closure | null {
  const range = {from: addDays(date, -1), to: addDays(date, 1)};
  if (!rulebook.closureOn(range.from) && !rulebook.closureOn(range.to)) {
    return null;
  }
  const trails = (facts: Facts): {closure: Closure | null; ids: string}[] =>
    judge(rulebook, facts, range, Date.now()).map(day => ({
      closure: day.workDate.closure,
      ids: day.punches
        .filter(counts)
        .map(one => one.punch.id)
        .join(),
    }));
  const was = trails(before);
  return (
    trails(after).find(({closure, ids}, index) => closure && ids !== was[index]?.ids)?.closure ??
    null
  );
}

export const requireUndisturbed = (...change: Parameters<typeof closureDisturbed>): void =>
  refuseIf(closureDisturbed(...change));
