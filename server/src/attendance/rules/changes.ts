import {
  attendanceRefusals,
  inForce,
  type Assignment,
  type CalendarEntry,
  type Rule,
  type RuleInput,
} from '@workplace/core/attendance';
import type {MemberActor} from '../../accounts/actor';
import {memberIdsOf, requireMembers} from '../../companies/queries';
import type {Transaction} from '../../db/database';
import {found} from '../../db/records';
import {publish} from '../../events/publish';
import {requireOpenFrom, requireOpenOn} from '../closed';
import {revisePolicy, type Policy} from '../policy';

const ROWS_PER_INSERT = 1000;

export const ruleIn = (policy: Policy, id: string): Rule =>
  found(policy.rulebook.setup.rules.find(rule => rule.id === id));

/** Those of `everyone` who follow a rule once every scheduled change is in force. */
export const followersOf = (
  policy: Policy,
  ruleId: string,
  everyone: readonly string[],
): string[] => everyone.filter(userId => policy.assignmentsOf(userId).at(-1)?.ruleId === ruleId);

/** The assignments that make exactly `memberIds` follow a rule from a date, by user id. */
export function reassignments(
  policy: Policy,
  everyone: readonly string[],
  {ruleId, effectiveFrom, revision}: Assignment,
  memberIds: readonly string[],
): (Assignment & {userId: string})[] {
  const wanted = new Set(memberIds);
  return everyone.flatMap(userId => {
    const assignments = policy.assignmentsOf(userId);
    const named = wanted.has(userId);
    const target = named ? ruleId : null;
    // A change already scheduled for a later date would otherwise undo this one.
    const later = assignments.map(one => one.effectiveFrom).filter(date => date > effectiveFrom);
    return [...new Set([effectiveFrom, ...later])]
      .filter(date => (inForce(assignments, date)?.ruleId === ruleId) !== named)
      .map(date => ({userId, ruleId: target, effectiveFrom: date, revision}));
  });
}

/** Saves a version of a rule. With `isNew`, the rule itself is created too. */
export function saveVersion(
  tx: Transaction,
  {companyId, userId}: MemberActor,
  ids: {ruleId: string; versionId: string; isNew: boolean},
  {id: _, memberIds, ...fields}: RuleInput,
): Promise<void> {
  const {ruleId} = ids;
  return revisePolicy(tx, companyId, async (policy, revision) => {
    const isDefault = ids.isNew ? !memberIds?.length : ruleIn(policy, ruleId).isDefault;
    requireOpenFrom(policy.rulebook, fields.effectiveFrom);
    if (isDefault && memberIds?.length) {
      throw attendanceRefusals.defaultHasNoMembers();
    }
    if (ids.isNew) {
      if (isDefault && policy.rulebook.setup.rules.some(rule => rule.isDefault)) {
        throw attendanceRefusals.defaultRuleExists();
      }
      await tx.sql
        .insertInto('rules')
        .values({id: ruleId, companyId, isDefault: Number(isDefault)})
        .execute();
    }
    await tx.sql
      .insertInto('ruleVersions')
      .values({
        id: ids.versionId,
        ruleId,
        revision,
        fields: JSON.stringify(fields),
        createdAt: Date.now(),
        createdBy: userId,
      })
      .execute();
    const everyone = await memberIdsOf(tx, companyId);
    if (memberIds && !isDefault) {
      await requireMembers(tx, companyId, memberIds);
      const assignment = {ruleId, effectiveFrom: fields.effectiveFrom, revision};
      const rows = reassignments(policy, everyone, assignment, memberIds).map(row => ({
        ...row,
        companyId,
      }));
      while (rows.length > 0) {
        await tx.sql
          .insertInto('ruleAssignments')
          .values(rows.splice(0, ROWS_PER_INSERT))
          .execute();
      }
    }
    await publish(tx, everyone, {type: 'attendance.changed'});
  });
}

/** Sets and clears dates of a rule's calendar, all or none. */
export function editCalendar(
  tx: Transaction,
  companyId: string,
  ruleId: string,
  {set = [], clear = []}: {set?: readonly CalendarEntry[]; clear?: readonly string[]},
): Promise<void> {
  return revisePolicy(tx, companyId, async policy => {
    ruleIn(policy, ruleId);
    for (const date of [...clear, ...set.map(entry => entry.date)]) {
      requireOpenOn(policy.rulebook, date);
    }
    for (const date of clear) {
      await tx.sql
        .deleteFrom('ruleDates')
        .where('ruleId', '=', ruleId)
        .where('date', '=', date)
        .execute();
    }
    for (const entry of set) {
      await tx.sql
        .insertInto('ruleDates')
        .values({ruleId, ...entry})
        .onConflict(clash => clash.columns(['ruleId', 'date']).doUpdateSet(entry))
        .execute();
    }
    await publish(tx, await memberIdsOf(tx, companyId), {type: 'attendance.changed'});
  });
}
