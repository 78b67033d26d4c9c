import {z} from 'zod';
import {date, id} from '../../api/fields';
import {inForce, type Assignment, type RuleVersion} from '../rule';

export type VersionState = 'inForce' | 'scheduled' | 'ended' | 'replaced';

/** `versions` are sorted by `byEffectiveDate`. Of two with one date, the later saved replaces the other. */
export function stateOfVersion(
  versions: readonly RuleVersion[],
  version: RuleVersion,
  today: string,
): VersionState {
  if (inForce(versions, version.effectiveFrom) !== version) {
    return 'replaced';
  }
  if (version.effectiveFrom > today) {
    return 'scheduled';
  }
  return inForce(versions, today) === version ? 'inForce' : 'ended';
}

/** The version that will take over from one that starts on `from`. */
export function versionAfter(
  versions: readonly RuleVersion[],
  from: string,
): RuleVersion | undefined {
  const next = versions.find(version => version.effectiveFrom > from);
  return next && inForce(versions, next.effectiveFrom);
}

/** A person joining or leaving a rule. `revision` is that of the version that moved them. */
export const ruleMoveSchema = z.object({
  userId: id,
  joins: z.boolean(),
  effectiveFrom: date,
  revision: z.int(),
});
export type RuleMove = z.infer<typeof ruleMoveSchema>;

/** The assignments that count: the last saved for each date. */
const standing = (assignments: readonly Assignment[]): Assignment[] =>
  assignments.filter((one, index) => assignments[index + 1]?.effectiveFrom !== one.effectiveFrom);

/** One person's moves into and out of a rule, by date. */
export function movesOf(
  userId: string,
  assignments: readonly Assignment[],
  ruleId: string,
): RuleMove[] {
  return standing(assignments).flatMap(({ruleId: next, effectiveFrom, revision}, index, all) => {
    const joins = next === ruleId;
    return joins === (all[index - 1]?.ruleId === ruleId)
      ? []
      : [{userId, joins, effectiveFrom, revision}];
  });
}

/** What makes one person follow a rule from a date on. It overrides moves scheduled for later. */
export function joiningRule(assignments: readonly Assignment[], change: Assignment): Assignment[] {
  const later = standing(assignments).filter(one => one.effectiveFrom > change.effectiveFrom);
  return [change, ...later.map(({effectiveFrom}) => ({...change, effectiveFrom}))];
}

/**
 * What takes one person off a rule from a date on. Someone who follows it by then goes to the
 * default rule; someone who was yet to join stays where they are.
 */
export function leavingRule(assignments: readonly Assignment[], change: Assignment): Assignment[] {
  const {ruleId, effectiveFrom: from} = change;
  const dates = [from, ...assignments.map(one => one.effectiveFrom).filter(day => day > from)];
  const before = assignments.filter(one => one.effectiveFrom < from).pop()?.ruleId ?? null;
  let instead = before === ruleId ? null : before;
  return [...new Set(dates)].flatMap(effectiveFrom => {
    const followed = inForce(assignments, effectiveFrom)?.ruleId ?? null;
    if (followed === ruleId) {
      return [{...change, effectiveFrom, ruleId: instead}];
    }
    instead = followed;
    return [];
  });
}

export interface RuleFollower {
  userId: string;
  /** Whether they follow the rule on the date asked about. */
  follows: boolean;
  /** When that next changes. */
  changesOn: string | null;
}

/** Who follows a rule on a date or is yet to join it. Each person's `moves` are in order of date. */
export function followersOn(moves: readonly RuleMove[], on: string): RuleFollower[] {
  const people = new Map<string, RuleFollower>();
  for (const {userId, joins, effectiveFrom} of moves) {
    const person = people.get(userId) ?? {userId, follows: false, changesOn: null};
    people.set(userId, person);
    if (effectiveFrom <= on) {
      person.follows = joins;
    } else {
      person.changesOn ??= effectiveFrom;
    }
  }
  return [...people.values()].filter(person => person.follows || person.changesOn);
}
