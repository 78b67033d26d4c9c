import {z} from 'zod';
import {date, id, requiredText, text, timeOfDay, timeZone, weekday} from '../api/fields';
import type {Text} from '../api/text';
import {minutesOf} from '../time/dates';

export const RULE_MODES = ['fixed', 'everyday'] as const;
export const GRACE_MIN = {min: 0, max: 60};
export const RADIUS_M = {min: 50, max: 2000};

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
const radius = z.int().min(RADIUS_M.min).max(RADIUS_M.max);

const breakFields = {breakStart: timeOfDay.nullish(), breakEnd: timeOfDay.nullish()};

const hoursSchema = z.object({startTime: timeOfDay, endTime: timeOfDay, ...breakFields});
export type Hours = z.infer<typeof hoursSchema>;

export const siteSchema = z.object({
  name: requiredText(80),
  fenceLat: latitude,
  fenceLng: longitude,
  fenceRadiusM: radius,
});
export type Site = z.infer<typeof siteSchema>;

const ruleShape = z.object({
  name: requiredText(80),
  mode: z.enum(RULE_MODES),
  timeZone,
  effectiveFrom: date,
  startTime: timeOfDay.nullish(),
  endTime: timeOfDay.nullish(),
  graceMin: z.int().min(GRACE_MIN.min).max(GRACE_MIN.max).nullish(),
  workdays: z.array(weekday).max(7).nullish(),
  ...breakFields,
  /** Hours, break included, that replace the rule's own on one weekday. */
  weekdayHours: z.array(hoursSchema.extend({weekday})).max(7).default([]),
  fenceLat: latitude.nullish(),
  fenceLng: longitude.nullish(),
  fenceRadiusM: radius.nullish(),
  fenceName: siteSchema.shape.name.nullish(),
  otherSites: z.array(siteSchema).max(100).default([]),
  /** Corrections that one person may file for one month. */
  correctionCap: z.int().min(0).max(100).nullish(),
});
export type RuleFields = z.infer<typeof ruleShape>;

const MINUTES_PER_DAY = 24 * 60;

/** Wall-clock minutes from the start of a shift to the next time that the clock shows `time`. */
export const minutesInto = (startTime: string, time: string): number =>
  (minutesOf(time) - minutesOf(startTime) + MINUTES_PER_DAY) % MINUTES_PER_DAY;

const FAULTS = {
  required: {en: 'This is required.', zh: '此项必填。'},
  equalTimes: {en: 'The end must differ from the start.', zh: '结束时间不能与开始时间相同。'},
  breakOutside: {
    en: 'The break must lie within the shift and end after it starts.',
    zh: '休息时间须在班次之内，且结束晚于开始。',
  },
  noWorkdays: {en: 'Choose at least one workday.', zh: '请至少选择一个工作日。'},
  repeatedWeekday: {en: 'Each weekday can be listed once.', zh: '每个星期几只能设置一次。'},
} satisfies Record<string, Text>;

type Fault = [Text, ...(string | number)[]];

/** The fields of a group that are empty although the group needs them. */
const missing = <Fields>(fields: Fields, names: (keyof Fields & string)[]): Fault[] =>
  names.filter(name => (fields[name] ?? null) === null).map(name => [FAULTS.required, name]);

function allOrNone<Fields>(fields: Fields, names: (keyof Fields & string)[]): Fault[] {
  const faults = missing(fields, names);
  return faults.length === names.length ? [] : faults;
}

export function hoursFaults(hours: Hours): Fault[] {
  const {startTime, endTime, breakStart, breakEnd} = hours;
  if (startTime === endTime) {
    return [[FAULTS.equalTimes, 'endTime']];
  }
  if (!breakStart || !breakEnd) {
    return allOrNone(hours, ['breakStart', 'breakEnd']);
  }
  const from = minutesInto(startTime, breakStart);
  const to = minutesInto(startTime, breakEnd);
  const fits = from > 0 && from < to && to < minutesInto(startTime, endTime);
  return fits ? [] : [[FAULTS.breakOutside, 'breakEnd']];
}

function fixedFaults(rule: RuleFields): Fault[] {
  const {startTime, endTime, workdays, weekdayHours} = rule;
  const faults = missing(rule, ['startTime', 'endTime', 'graceMin']);
  if (startTime && endTime) {
    faults.push(...hoursFaults({...rule, startTime, endTime}));
  }
  if (!workdays?.length) {
    faults.push([FAULTS.noWorkdays, 'workdays']);
  }
  if (new Set(weekdayHours.map(hours => hours.weekday)).size < weekdayHours.length) {
    faults.push([FAULTS.repeatedWeekday, 'weekdayHours']);
  }
  weekdayHours.forEach((hours, index) => {
    for (const [words, ...path] of hoursFaults(hours)) {
      faults.push([words, 'weekdayHours', index, ...path]);
    }
  });
  return faults;
}

/** Without `memberIds`, a new rule is the default and a new version keeps its members. */
export const ruleInputSchema = ruleShape
  .extend({id: id.optional(), memberIds: z.array(id).max(10_000).optional()})
  .superRefine((rule, context) => {
    const faults = [
      ...(rule.mode === 'fixed' ? fixedFaults(rule) : []),
      ...allOrNone(rule, ['fenceLat', 'fenceLng', 'fenceRadiusM']),
    ];
    for (const [words, ...path] of faults) {
      context.addIssue({code: 'custom', path, params: {text: words}});
    }
  });
export type RuleInput = z.infer<typeof ruleInputSchema>;

/** Counts a company's changes to attendance. A closed month remembers the count at its closing. */
const revision = z.int();

export const ruleVersionSchema = ruleShape.extend({
  id,
  /** From 1, in the order of saving. */
  number: z.int(),
  revision,
  createdAt: z.string(),
  createdBy: id,
});
export type RuleVersion = z.infer<typeof ruleVersionSchema>;

export const DATE_KINDS = ['holiday', 'workday'] as const;

export const calendarEntrySchema = z.object({
  date,
  kind: z.enum(DATE_KINDS),
  name: text(120).default(''),
});
export type CalendarEntry = z.infer<typeof calendarEntrySchema>;

export const ruleSchema = z.object({
  id,
  isDefault: z.boolean(),
  /** By effective date, then by number. */
  versions: z.array(ruleVersionSchema),
  dates: z.array(calendarEntrySchema),
});
export type Rule = z.infer<typeof ruleSchema>;

/** From this date a person follows this rule; with no rule, the default. */
export const assignmentSchema = z.object({ruleId: id.nullable(), effectiveFrom: date, revision});
export type Assignment = z.infer<typeof assignmentSchema>;

interface Dated {
  effectiveFrom: string;
  revision: number;
}

export const byEffectiveDate = (a: Dated, b: Dated): number =>
  Date.parse(a.effectiveFrom) - Date.parse(b.effectiveFrom) || a.revision - b.revision;

/** Of changes sorted by `byEffectiveDate`, the one in force on a date, as known at a revision. */
export function inForce<Change extends Dated>(
  changes: readonly Change[],
  on: string,
  asOf: number = Infinity,
): Change | undefined {
  return changes.filter(change => change.effectiveFrom <= on && change.revision <= asOf).pop();
}

/** Every fence of a rule. The spec's own fence is the first, by the rule's name if it has none. */
export function sitesOf(rule: RuleFields): Site[] {
  const main = siteSchema.safeParse({...rule, name: rule.fenceName ?? rule.name}).data;
  return main ? [main, ...rule.otherSites] : rule.otherSites;
}
