// The judge's findings in words.
import type {TFunction} from 'i18next';
import {
  counts,
  type Absence,
  type Day,
  type Doubt,
  type JudgedPunch,
  type LedgerPunch,
  type Nearness,
  type PunchFact,
  type Reason,
  type Span,
} from '@workplace/core/attendance';
import {dateAt} from '@workplace/core/time';
import {formatDistance} from 'lib/distance';
import {formatDuration, formatSeconds, formatTime} from 'lib/format';

/** `09:00–18:00`, or `22:00–06:00 next day` */
export function hoursInWords({start, end}: Span, zone: string, t: TFunction): string {
  const overnight = dateAt(start, zone) !== dateAt(end, zone);
  return t(overnight ? 'punching.rule.overnight' : 'punching.rule.hours', {
    from: formatTime(start, zone),
    to: formatTime(end, zone),
  });
}

export const absenceInWords = ({type, leaveType}: Absence, t: TFunction): string =>
  type === 'trip' ? t('punching.status.trip') : t(`punching.leaveTypes.${leaveType ?? 'other'}`);

export const punchInWords = ({kind, at}: PunchFact, zone: string, t: TFunction): string =>
  `${t(`punching.kinds.${kind}`)} ${formatSeconds(at, zone)}`;

/** What a day asks of the person. */
export function dutyInWords({workDate, due, expected}: Day, t: TFunction): string {
  const {shift, entry, working, timeZone} = workDate;
  if (!shift) {
    return t('punching.duty.everyday');
  }
  if (entry?.kind === 'holiday') {
    return t(entry.name ? 'punching.duty.namedHoliday' : 'punching.duty.holiday', {
      name: entry.name,
    });
  }
  if (!expected) {
    return t(`punching.duty.${due ? 'excused' : working ? 'notMember' : 'rest'}`);
  }
  const shortened = expected.start !== shift.start || expected.end !== shift.end;
  return t(`punching.duty.${shortened ? 'shortened' : entry ? 'extra' : 'shift'}`, {
    hours: hoursInWords(expected, timeZone, t),
  });
}

function arrivalInWords(
  {workDate}: Day,
  at: number,
  due: number,
  verdict: string,
  t: TFunction,
): string {
  const {timeZone, version} = workDate;
  return t(version?.graceMin ? 'punching.why.inWithGrace' : 'punching.why.in', {
    at: formatSeconds(at, timeZone),
    due: formatTime(due, timeZone),
    grace: version?.graceMin,
    verdict,
  });
}

function departureInWords(
  {workDate}: Day,
  at: number,
  due: number,
  verdict: string,
  t: TFunction,
): string {
  const zone = workDate.timeZone;
  return t('punching.why.out', {at: formatSeconds(at, zone), due: formatTime(due, zone), verdict});
}

/** `12 min late`, `340 m outside` */
export function reasonInBrief(reason: Reason, t: TFunction): string {
  switch (reason.exception) {
    case 'late':
    case 'early':
      return t(`punching.brief.${reason.exception}`, {time: formatDuration(reason.minutes)});
    case 'outside':
      return t('punching.brief.outside', {distance: formatDistance(reason.nearest.beyondM)});
    default:
      return t(`punching.exceptions.${reason.exception}`);
  }
}

/** `In 09:15:20; due 09:00 with 10 min grace; 16 min late` */
export function reasonInWords(day: Day, reason: Reason, t: TFunction): string {
  const zone = day.workDate.timeZone;
  switch (reason.exception) {
    case 'late':
      return arrivalInWords(day, reason.at, reason.due, reasonInBrief(reason, t), t);
    case 'early':
      return departureInWords(day, reason.at, reason.due, reasonInBrief(reason, t), t);
    case 'outside':
      return t('punching.why.outside', {
        at: formatSeconds(reason.at, zone),
        distance: formatDistance(reason.nearest.beyondM),
        radius: formatDistance(reason.nearest.site.fenceRadiusM),
        site: reason.nearest.site.name,
      });
    case 'absent':
      return t('punching.why.absent');
    default:
      return t(`punching.why.${reason.exception}`, {at: formatSeconds(reason.at, zone)});
  }
}

/** For the day's arrival or departure, where the judge found no fault with its time. */
export function punctualityInWords(day: Day, one: JudgedPunch, t: TFunction): string | null {
  const {expected, reasons} = day;
  const {id, kind, at} = one.punch;
  if (!expected || reasons.some(reason => 'due' in reason && reason.punchId === id)) {
    return null;
  }
  const counted = day.punches.filter(counts);
  const onTime = t('punching.why.onTime');
  if (kind === 'in' && one === counted[0]) {
    return arrivalInWords(day, at, expected.start, onTime, t);
  }
  return kind === 'out' && one === counted.at(-1)
    ? departureInWords(day, at, expected.end, onTime, t)
    : null;
}

/** Field check-ins and punches on a trip are meant to be made elsewhere. */
export const isFenced = ({punch, onTrip}: JudgedPunch): boolean =>
  punch.kind !== 'field' && !onTrip;

/** Where a place lies from the nearest site. Only where the fence `binds` can it be outside. */
export function placeInWords(nearest: Nearness, binds: boolean, t: TFunction): string {
  const {site, distanceM, beyondM} = nearest;
  const side = beyondM <= 0 ? 'inside' : binds ? 'outside' : 'away';
  return t(`punching.place.${side}`, {
    site: site.name,
    distance: formatDistance(side === 'outside' ? beyondM : distanceM),
  });
}

/** The site and the accuracy of a punch that was made at a place. */
export function punchPlaceInWords(judged: JudgedPunch<LedgerPunch>, t: TFunction): string {
  const {nearest, punch} = judged;
  const {accuracyM} = punch.record;
  return [
    nearest &&
      (judged.inFence
        ? t('punching.place.within', {site: nearest.site.name})
        : placeInWords(nearest, isFenced(judged), t)),
    accuracyM !== null && t('punching.place.accuracy', {distance: formatDistance(accuracyM)}),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function doubtInWords(doubt: Doubt, zone: string, t: TFunction): string {
  if (doubt.about === 'accuracy') {
    return t('punching.doubts.accuracy', {distance: formatDistance(doubt.accuracyM)});
  }
  if (doubt.about !== 'reason') {
    return t(`punching.doubts.${doubt.about}`, {at: formatSeconds(doubt.at, zone)});
  }
  const {reason} = doubt;
  switch (reason.exception) {
    case 'early':
      return t('punching.doubts.early', {
        due: formatTime(reason.due, zone),
        time: formatDuration(reason.minutes),
      });
    case 'outside':
      return t('punching.doubts.outside', {
        site: reason.nearest.site.name,
        distance: formatDistance(reason.nearest.beyondM),
      });
    default:
      return t('punching.doubts.missingIn');
  }
}
