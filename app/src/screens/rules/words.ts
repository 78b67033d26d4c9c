// A rule in words, alike in the list, the detail, the history and the preview.
import {
  hoursFaults,
  inForce,
  minutesInto,
  sitesOf,
  type Hours,
  type RuleDetail,
  type RuleFields,
  type RuleVersion,
} from '@workplace/core/attendance';
import {dateAt, type DateRange} from '@workplace/core/time';
import {formatDay, formatDuration, formatList, formatWeekday, WEEKDAYS} from 'lib/format';
import {t} from 'locales';

export const todayFor = (rule: Pick<RuleFields, 'timeZone'>): string =>
  dateAt(Date.now(), rule.timeZone);

/** The version in force on a date or, before the rule starts, its first. */
export function versionOn(rule: RuleDetail, date: string = todayFor(rule)): RuleVersion {
  const starts = rule.versions[0]?.effectiveFrom ?? date;
  return inForce(rule.versions, date < starts ? starts : date) ?? rule;
}

/** In whole metres at any size, so that every step of the slider reads differently. */
export const radiusWords = (value: number): string => t('punching.distance.metres', {value});

const spanWords = ({startTime, endTime}: Hours): string =>
  t(endTime < startTime ? 'rules.words.overnight' : 'rules.words.span', {startTime, endTime});

const breakWords = ({breakStart, breakEnd}: Partial<Hours>): string | null =>
  breakStart && breakEnd ? t('rules.words.span', {startTime: breakStart, endTime: breakEnd}) : null;

/** What the hours come to, with a night shift spelt out. */
export function shiftSentence(hours: Hours): string {
  const {startTime, endTime, breakStart, breakEnd} = hours;
  if (hoursFaults(hours).length > 0) {
    const fault = startTime === endTime ? 'rules.words.noLength' : 'rules.words.breakOutside';
    return t(fault, {pause: breakWords(hours)});
  }
  const pause = breakStart && breakEnd ? minutesInto(breakStart, breakEnd) : 0;
  const length = formatDuration(minutesInto(startTime, endTime) - pause);
  const total = pause
    ? t('rules.words.paidLessBreak', {length, pause: breakWords(hours)})
    : t('rules.words.paid', {length});
  return endTime < startTime ? t('rules.words.endsNextDay', {endTime, total}) : total;
}

function workdayWords(workdays: readonly number[]): string {
  const days = WEEKDAYS.filter(day => workdays.includes(day));
  const [first = 1, last = 1] = [days[0], days.at(-1)];
  return days.length > 2 && last - first === days.length - 1
    ? t('rules.words.range', {from: formatWeekday(first), to: formatWeekday(last)})
    : formatList(days.map(formatWeekday));
}

export const rangeWords = ({from, to}: DateRange): string =>
  from === to ? formatDay(from) : `${formatDay(from)} – ${formatDay(to)}`;

const NAMES_SHOWN = 5;

export function nameList(names: readonly string[]): string {
  const shown = formatList(names.slice(0, NAMES_SHOWN));
  const count = names.length - NAMES_SHOWN;
  return count > 0 ? t('rules.words.andMore', {names: shown, count}) : shown;
}

function ownHours(hours: Hours & {weekday: number}): string {
  const pause = breakWords(hours);
  const span = `${formatWeekday(hours.weekday)} ${spanWords(hours)}`;
  return pause ? t('rules.words.withBreak', {span, pause}) : span;
}

export const ASPECTS = [
  'name',
  'mode',
  'hours',
  'workdays',
  'grace',
  'break',
  'weekdayHours',
  'sites',
  'timeZone',
  'correctionCap',
] as const;
export type Aspect = (typeof ASPECTS)[number];

/** An aspect that the rule does not have is left out. */
export function aspectsOf(rule: RuleFields): Partial<Record<Aspect, string | null>> {
  const {startTime, endTime, correctionCap: cap} = rule;
  const sites = sitesOf(rule).map(site => `${site.name} (${radiusWords(site.fenceRadiusM)})`);
  const byWeekday = [...rule.weekdayHours].sort((a, b) => a.weekday - b.weekday);
  return {
    name: rule.name,
    mode: t(`rules.modes.${rule.mode}`),
    ...(rule.mode === 'fixed' && {
      hours: startTime && endTime && spanWords({startTime, endTime}),
      workdays: workdayWords(rule.workdays ?? []),
      grace: t('common.duration.minutes', {minutes: rule.graceMin}),
      break: breakWords(rule as Partial<Hours>),
      weekdayHours: formatList(byWeekday.map(ownHours)),
    }),
    sites: formatList(sites) || t('rules.words.anywhere'),
    timeZone: rule.timeZone.replace(/_/g, ' '),
    correctionCap: typeof cap === 'number' ? t('rules.words.cap', {count: cap}) : null,
  };
}

export function summaryOf(rule: RuleFields): string {
  const {hours, workdays, mode, sites} = aspectsOf(rule);
  const count = sitesOf(rule).length;
  const where = count > 0 ? t('rules.words.siteCount', {count}) : sites;
  return [hours ?? mode, workdays, where].filter(Boolean).join(' · ');
}

const placesOf = (rule: RuleFields): string =>
  sitesOf(rule)
    .map(site => [site.fenceLat, site.fenceLng])
    .join();

/** One line for each aspect that differs, such as "Grace: 10 min → 5 min". */
export function changesBetween(before: RuleFields, after: RuleFields): string[] {
  const [was, is] = [aspectsOf(before), aspectsOf(after)];
  const none = t('common.none');
  // A rule that turns everyday loses its hours, which the change of kind already says.
  const lines = ASPECTS.filter(aspect => aspect in is)
    .filter(aspect => (was[aspect] || none) !== (is[aspect] || none))
    .map(aspect =>
      t('rules.words.change', {
        label: t(`rules.aspects.${aspect}`),
        before: was[aspect] || none,
        after: is[aspect] || none,
      }),
    );
  const moved = was.sites === is.sites && placesOf(before) !== placesOf(after);
  return moved ? [...lines, t('rules.words.siteMoved')] : lines;
}

/** Lines that name who joins a rule and who leaves it. */
export function memberChanges(joining: readonly string[], leaving: readonly string[]): string[] {
  return [
    ...(joining.length > 0 ? [t('rules.words.joining', {names: nameList(joining)})] : []),
    ...(leaving.length > 0 ? [t('rules.words.leaving', {names: nameList(leaving)})] : []),
  ];
}
