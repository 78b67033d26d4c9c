import {DAY, monthOf, toIso, weekdayOf} from '../time/dates';
import {inForce, sitesOf, type Assignment, type CalendarEntry, type Rule} from './rule';
import {lineBetween, shiftOn, type Closure, type Plan, type WorkDate} from './workDate';

/** What a company has set up. */
export interface Setup {
  timeZone: string;
  rules: Rule[];
  /** The months that are closed now. */
  closures: Closure[];
}

/** One person's work dates. People who follow the same rules share one. */
export interface Timetable {
  byNumber(number: number): WorkDate;
  on(date: string): WorkDate;
  /** The work date in which an instant falls. */
  at(instant: number): WorkDate;
}

const dateOfNumber = (number: number): string => toIso(number * DAY).slice(0, 10);

function remembered<Value>(valueOf: (number: number) => Value): (number: number) => Value {
  const known = new Map<number, Value>();
  return number => {
    let value = known.get(number);
    if (value === undefined) {
      known.set(number, (value = valueOf(number)));
    }
    return value;
  };
}

/** Works out shifts and the lines between work dates, each once however many people follow them. */
export class Rulebook {
  private readonly timetables = new Map<string, Timetable>();
  private readonly plans = new Map<string, Plan>();
  private readonly calendars: Map<string | undefined, Map<string, CalendarEntry>>;
  private readonly defaultRule: Rule | undefined;

  constructor(readonly setup: Setup) {
    this.defaultRule = setup.rules.find(rule => rule.isDefault);
    this.calendars = new Map(
      setup.rules.map(rule => [rule.id, new Map(rule.dates.map(entry => [entry.date, entry]))]),
    );
  }

  closureOn(date: string): Closure | null {
    return this.setup.closures.find(closure => closure.month === monthOf(date)) ?? null;
  }

  /** `assignments` are one person's, sorted by `byEffectiveDate`. */
  timetable(assignments: readonly Assignment[]): Timetable {
    const key = assignments.reduce(
      (all, one) => `${all} ${one.effectiveFrom} ${one.revision} ${one.ruleId}`,
      '',
    );
    const timetable = this.timetables.get(key) ?? this.makeTimetable(assignments);
    this.timetables.set(key, timetable);
    return timetable;
  }

  private plan(assignments: readonly Assignment[], number: number, asOf?: number): Plan {
    const date = dateOfNumber(number);
    const assignedId = inForce(assignments, date, asOf)?.ruleId;
    const rule =
      this.setup.rules.find(one => one.id === assignedId && inForce(one.versions, date, asOf)) ??
      this.defaultRule;
    const version = (rule && inForce(rule.versions, date, asOf)) ?? null;
    const key = `${version?.id} ${date}`;
    const known = this.plans.get(key);
    if (known) {
      return known;
    }
    const entry =
      this.calendars.get(rule?.id)?.get(date) ??
      this.calendars.get(this.defaultRule?.id)?.get(date) ??
      null;
    const shift = version && shiftOn(version, date);
    const usual = Boolean(version?.workdays?.includes(weekdayOf(date)));
    const plan: Plan = {
      date,
      timeZone: version?.timeZone ?? this.setup.timeZone,
      ruleId: rule && version ? rule.id : null,
      version,
      shift,
      working: shift !== null && (entry ? entry.kind === 'workday' : usual),
      entry,
      sites: version ? sitesOf(version) : [],
    };
    this.plans.set(key, plan);
    return plan;
  }

  private lineBefore(assignments: readonly Assignment[], number: number): number {
    // A rule changed for the day after a closed month must not move that month's last line.
    const asOf = this.closureOn(dateOfNumber(number - 1))?.revision;
    return lineBetween(
      this.plan(assignments, number - 1, asOf),
      this.plan(assignments, number, asOf),
    );
  }

  private makeTimetable(assignments: readonly Assignment[]): Timetable {
    const line = remembered(number => this.lineBefore(assignments, number));
    // Moving a rule across the date line can put a line before an earlier one; it then waits for it.
    const startOf = (number: number): number =>
      Math.max(line(number), line(number - 1), line(number - 2));
    const byNumber = remembered((number): WorkDate => {
      const plan = this.plan(assignments, number);
      // The spread comes last: at the front it gives each date its own shape, which slows the judge.
      return {
        number,
        start: startOf(number),
        end: startOf(number + 1),
        closure: this.closureOn(plan.date),
        ...plan,
      };
    });
    return {
      byNumber,
      on: date => byNumber(Date.parse(date) / DAY),
      at: instant => {
        // No zone and shift can start a work date two days before its date starts in UTC.
        let workDate = byNumber(Math.floor(instant / DAY) + 2);
        while (workDate.start > instant) {
          workDate = byNumber(workDate.number - 1);
        }
        return workDate;
      },
    };
  }
}
