// Only what no day was worked under is deleted. A rule with a past is retired, which only shelves it.
import {
  attendanceRefusals,
  followersOn,
  inForce,
  movesOf,
  Rulebook,
  type Assignment,
  type Rule,
  type RuleVersion,
  type Timetable,
} from '@workplace/core/attendance';
import {addDays, dateAt, datesIn} from '@workplace/core/time';
import {adminIdsOf} from '../../companies/queries';
import type {Transaction} from '../../db/database';
import {found} from '../../db/records';
import {publish} from '../../events/publish';
import {tellMembers} from '../announce';
import {requireOpenFrom} from '../closed';
import {revisePolicy, type Policy} from '../policy';
import {assignedPeople} from './assigned';
import {ruleIn} from './plan';

/** Whether anyone of `people` follows a rule today or is to join it. */
export function isFollowed(policy: Policy, rule: Rule, people: readonly string[]): boolean {
  const today = dateAt(Date.now(), found(rule.versions.at(-1)).timeZone);
  return people.some(
    userId => followersOn(movesOf(userId, policy.assignmentsOf(userId), rule.id), today).length > 0,
  );
}

/** A work date can begin before its midnight, and in another zone up to two dates earlier. */
function differsAlready(before: Timetable, after: Timetable, from: string): boolean {
  return datesIn({from, to: addDays(from, 2)}).some(date => {
    const [was, is] = [before.on(date), after.on(date)];
    const begun = Math.min(was.start, is.start) <= Date.now();
    return begun && (was.start !== is.start || was.version?.id !== is.version?.id);
  });
}

/** A later change chose where to move someone by where a doomed move had put them. */
function isBuiltUpon(own: readonly Assignment[], goes: (one: Assignment) => boolean): boolean {
  const kept = own.filter(one => !goes(one));
  return own
    .filter(move => goes(move) && inForce(own, move.effectiveFrom) === move)
    .some(move =>
      kept.some(one => one.revision > move.revision && one.effectiveFrom > move.effectiveFrom),
    );
}

/** Deletes versions, the earliest first in `doomed`, with the moves that they made. */
async function dropVersions(
  tx: Transaction,
  policy: Policy,
  rule: Rule,
  doomed: readonly RuleVersion[],
): Promise<void> {
  const {companyId, rulebook, assignmentsOf} = policy;
  const {effectiveFrom, timeZone} = found(doomed[0]);
  const revisions = doomed.map(version => version.revision);
  const goes = (one: Assignment): boolean => revisions.includes(one.revision);
  const versions = rule.versions.filter(version => !doomed.includes(version));
  const rules = rulebook.setup.rules.map(one => (one === rule ? {...rule, versions} : one));
  const without = new Rulebook({...rulebook.setup, rules});
  const everyone = [[], ...(await assignedPeople(tx, companyId)).map(assignmentsOf)];
  const feelsIt = (own: Assignment[]): boolean =>
    differsAlready(
      rulebook.timetable(own),
      without.timetable(own.filter(one => !goes(one))),
      effectiveFrom,
    );

  if (effectiveFrom <= dateAt(Date.now(), timeZone) || everyone.some(feelsIt)) {
    throw attendanceRefusals.alreadyBegun();
  }
  requireOpenFrom(rulebook, effectiveFrom);
  if (everyone.some(own => isBuiltUpon(own, goes))) {
    throw attendanceRefusals.movedAgain();
  }
  await tx.sql
    .deleteFrom('ruleAssignments')
    .where('companyId', '=', companyId)
    .where('revision', 'in', revisions)
    .execute();
  await tx.sql
    .deleteFrom('ruleVersions')
    .where('ruleId', '=', rule.id)
    .where('revision', 'in', revisions)
    .execute();
  await tellMembers(tx, companyId);
}

/** Calls off a scheduled change. The versions that it replaced go with it, or one would take its place. */
export function withdrawVersion(
  tx: Transaction,
  companyId: string,
  ruleId: string,
  versionId: string,
): Promise<void> {
  return revisePolicy(tx, companyId, async policy => {
    const rule = ruleIn(policy, ruleId);
    const {effectiveFrom} = found(rule.versions.find(version => version.id === versionId));
    const doomed = rule.versions.filter(version => version.effectiveFrom === effectiveFrom);
    if (doomed.at(-1)?.id !== versionId) {
      throw attendanceRefusals.versionReplaced();
    }
    if (doomed[0] === rule.versions[0]) {
      throw attendanceRefusals.firstVersion();
    }
    await dropVersions(tx, policy, rule, doomed);
  });
}

/** The default rule's calendar serves every other rule, even before it starts. */
function removable(policy: Policy, ruleId: string): Rule {
  const rule = ruleIn(policy, ruleId);
  if (rule.isDefault) {
    throw attendanceRefusals.defaultStays();
  }
  return rule;
}

export function deleteRule(tx: Transaction, companyId: string, ruleId: string): Promise<void> {
  return revisePolicy(tx, companyId, async policy => {
    const rule = removable(policy, ruleId);
    await dropVersions(tx, policy, rule, rule.versions);
    // People who have since left may still be assigned to it.
    await tx.sql.deleteFrom('ruleAssignments').where('ruleId', '=', ruleId).execute();
    await tx.sql.deleteFrom('ruleDates').where('ruleId', '=', ruleId).execute();
    await tx.sql.deleteFrom('rules').where('id', '=', ruleId).execute();
  });
}

export function setRetired(
  tx: Transaction,
  companyId: string,
  ruleId: string,
  retired: boolean,
): Promise<void> {
  return revisePolicy(tx, companyId, async policy => {
    const rule = removable(policy, ruleId);
    if (retired && isFollowed(policy, rule, await assignedPeople(tx, companyId))) {
      throw attendanceRefusals.stillFollowed();
    }
    await tx.sql
      .updateTable('rules')
      .set({retiredAt: retired ? Date.now() : null})
      .where('id', '=', ruleId)
      .execute();
    await publish(tx, await adminIdsOf(tx, companyId), {type: 'attendance.changed'});
  });
}
