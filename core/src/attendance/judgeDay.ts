import {MINUTE} from '../time/dates';
import {coverDay, isOnTrip, minutesCovered} from './covers';
import {counts, type Cover, type Day, type JudgedPunch, type PunchRole, type Reason} from './day';
import {EXCEPTIONS, type Exception, type Facts, type PunchFact} from './facts';
import {nearestSite} from './fence';
import {pairPunches, secondOf} from './pairing';
import type {Trail} from './placing';
import {lengthOf, without, type Span} from './spans';
import type {WorkDate} from './workDate';

function locate<P extends PunchFact>(
  workDate: WorkDate,
  covers: readonly Cover[],
  punch: P,
  role: PunchRole,
): JudgedPunch<P> {
  const {lat, lng} = punch;
  const nearest = lat === null || lng === null ? null : nearestSite(workDate.sites, {lat, lng});
  const inFence = !nearest || nearest.beyondM <= 0;
  const onTrip = isOnTrip(workDate, covers, punch.at);
  return {punch, role, status: inFence || onTrip ? 'normal' : 'outside', inFence, onTrip, nearest};
}

const cause = (one: JudgedPunch): {punchId: string; at: number; excused: boolean} => ({
  punchId: one.punch.id,
  at: secondOf(one),
  excused: false,
});

function timeReasons(punches: readonly JudgedPunch[], expected: Span, graceMin: number): Reason[] {
  const reasons: Reason[] = [];
  const clocked = punches.filter(one => one.punch.kind !== 'field');
  const arrival = clocked[0] === punches[0] && clocked.find(one => one.punch.kind === 'in');
  if (arrival && secondOf(arrival) > expected.start + graceMin * MINUTE) {
    const minutes = Math.ceil((secondOf(arrival) - expected.start) / MINUTE);
    reasons.push({exception: 'late', due: expected.start, minutes, ...cause(arrival)});
  }
  const departure = clocked.at(-1);
  if (departure?.punch.kind === 'out' && secondOf(departure) < expected.end) {
    const minutes = Math.ceil((expected.end - secondOf(departure)) / MINUTE);
    reasons.push({exception: 'early', due: expected.end, minutes, ...cause(departure)});
  }
  return reasons;
}

function reasonsFor(
  workDate: WorkDate,
  punches: readonly JudgedPunch[],
  expected: Span | null,
  over: boolean,
): Reason[] {
  const reasons = expected ? timeReasons(punches, expected, workDate.version?.graceMin ?? 0) : [];
  for (const one of punches) {
    const {punch, role, status, nearest} = one;
    if (status === 'outside' && nearest && punch.kind !== 'field') {
      reasons.push({exception: 'outside', nearest, ...cause(one)});
    }
    if (role === 'unpaired' && (punch.kind === 'out' || over)) {
      reasons.push({exception: punch.kind === 'out' ? 'missingIn' : 'missingOut', ...cause(one)});
    }
  }
  return reasons;
}

function exceptionsIn(reasons: readonly Reason[], excused: boolean): Exception[] {
  return reasons.length === 0
    ? []
    : EXCEPTIONS.filter(name =>
        reasons.some(one => one.exception === name && one.excused === excused),
      );
}

/** The figures and reasons of one work date, from the punches placed in it. */
export function judgeDay<P extends PunchFact>(
  workDate: WorkDate,
  trail: Trail<P> | undefined,
  facts: Facts<P>,
  leftOut: (punch: P) => PunchRole | undefined,
  now: number,
): Day<P> {
  const {date, shift} = workDate;
  const isMember =
    shift &&
    facts.stays.some(stay => stay.joinedAt < shift.end && (stay.leftAt ?? Infinity) > shift.start);
  const dueShift = workDate.working && isMember ? shift : null;
  const {covers, remaining} = coverDay(workDate, dueShift?.paid ?? [], facts);
  const first = remaining[0];
  const last = remaining.at(-1);
  const expected = first && last ? {start: first.start, end: last.end} : null;

  const punches: JudgedPunch<P>[] = [];
  trail?.punches.forEach(punch =>
    punches.push(locate(workDate, covers, punch, leftOut(punch) ?? 'visit')),
  );
  const counted = punches.every(counts) ? punches : punches.filter(counts);
  // A field check-in during last night's stretch is only a visit, or its time would be paid twice.
  const takenUntil = trail?.takenUntil;
  const own = takenUntil
    ? counted.filter(({punch}) => punch.kind !== 'field' || punch.at > takenUntil)
    : counted;
  const stretches = pairPunches(own, expected?.end ?? null);
  const open = !workDate.closure && trail?.open && now <= trail.open.until ? trail.open : null;
  const over = workDate.closure !== null || (now >= workDate.end && !open);

  const reasons = reasonsFor(workDate, own, expected, over);
  if (expected && over && counted.length === 0) {
    reasons.push({exception: 'absent', excused: false});
  }
  const minutesOff = {late: 0, early: 0};
  for (const reason of reasons) {
    reason.excused = facts.adjustments.some(
      one => one.date === date && one.target === reason.exception,
    );
    if ('minutes' in reason && !reason.excused) {
      minutesOff[reason.exception] = reason.minutes;
      const culprit = counted.find(one => one.punch.id === reason.punchId);
      if (culprit?.status === 'normal') {
        culprit.status = reason.exception;
      }
    }
  }

  const paid = dueShift?.break ? without(stretches, [dueShift.break]) : stretches;
  const workedMin = Math.floor(lengthOf(paid) / MINUTE);
  const expectedMin = dueShift?.nominalMin ?? 0;
  const leaveMin = minutesCovered(covers, 'leave');
  const tripMin = minutesCovered(covers, 'trip');
  return {
    date,
    due: dueShift !== null,
    over,
    attended: counted.length > 0,
    fieldDay: counted.some(one => one.punch.kind === 'field'),
    exceptions: exceptionsIn(reasons, false),
    excused: exceptionsIn(reasons, true),
    workedMin,
    expectedMin,
    lateMin: minutesOff.late,
    earlyMin: minutesOff.early,
    leaveMin,
    tripMin,
    shortMin: expected && over ? Math.max(0, expectedMin - workedMin - leaveMin - tripMin) : 0,
    overtimeMin: shift ? Math.floor(lengthOf(paid, dueShift?.end) / MINUTE) : 0,
    workDate,
    expected,
    punches,
    stretches,
    covers,
    reasons,
    openSince: open?.since ?? null,
  };
}
