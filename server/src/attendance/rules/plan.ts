import {
  attendanceRefusals,
  inForce,
  joiningRule,
  leavingRule,
  type Assignment,
  type Rule,
  type RuleInput,
} from '@workplace/core/attendance';
import {memberIdsOf, requireMembers} from '../../companies/queries';
import type {Reader} from '../../db/database';
import {found} from '../../db/records';
import {requireOpenFrom} from '../closed';
import type {Policy} from '../policy';

export const ruleIn = (policy: Policy, id: string): Rule =>
  found(policy.rulebook.setup.rules.find(rule => rule.id === id));

/** Those of `everyone` who follow a rule once every scheduled change is in force. */
export const followersOf = (
  policy: Policy,
  ruleId: string,
  everyone: readonly string[],
): string[] => everyone.filter(userId => policy.assignmentsOf(userId).at(-1)?.ruleId === ruleId);

type Reassignment = Assignment & {userId: string};

/**
 * Moves only those whom `memberIds` adds to or takes from the rule's members, so that everyone
 * else's scheduled moves keep their dates. A rule that now starts earlier takes its first members along.
 */
function reassignments(
  policy: Policy,
  everyone: readonly string[],
  change: Assignment & {ruleId: string},
  startedOn: string | undefined,
  memberIds: readonly string[] | undefined,
): Reassignment[] {
  const members = new Set(followersOf(policy, change.ruleId, everyone));
  const wanted = memberIds ? new Set(memberIds) : members;
  const movesFor = (userId: string): Assignment[] => {
    const assignments = policy.assignmentsOf(userId);
    if (wanted.has(userId) !== members.has(userId)) {
      return (wanted.has(userId) ? joiningRule : leavingRule)(assignments, change);
    }
    const startsEarlier = startedOn !== undefined && change.effectiveFrom < startedOn;
    return startsEarlier && inForce(assignments, startedOn)?.ruleId === change.ruleId
      ? [change]
      : [];
  };
  return everyone.flatMap(userId => movesFor(userId).map(move => ({...move, userId})));
}

export interface Target {
  ruleId: string;
  /** Whether the rule itself is yet to be created. */
  isNew: boolean;
}

export interface ChangePlan {
  isDefault: boolean;
  everyone: string[];
  moves: Reassignment[];
}

/** Checks a new rule or version and works out whom it moves, alike for its preview and its saving. */
export async function planChange(
  reader: Reader,
  policy: Policy,
  {ruleId, isNew}: Target,
  {memberIds, effectiveFrom}: Pick<RuleInput, 'memberIds' | 'effectiveFrom'>,
  revision: number,
): Promise<ChangePlan> {
  const rule = isNew ? undefined : ruleIn(policy, ruleId);
  const isDefault = rule?.isDefault ?? !memberIds?.length;
  requireOpenFrom(policy.rulebook, effectiveFrom);
  if (isDefault && memberIds?.length) {
    throw attendanceRefusals.defaultHasNoMembers();
  }
  if (isDefault && isNew && policy.rulebook.setup.rules.some(other => other.isDefault)) {
    throw attendanceRefusals.defaultRuleExists();
  }
  await requireMembers(reader, policy.companyId, memberIds ?? []);
  const everyone = await memberIdsOf(reader, policy.companyId);
  const change = {ruleId, effectiveFrom, revision};
  const startedOn = rule?.versions[0]?.effectiveFrom;
  return {
    isDefault,
    everyone,
    moves: reassignments(policy, everyone, change, startedOn, memberIds),
  };
}
