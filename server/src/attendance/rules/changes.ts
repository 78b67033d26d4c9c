import {refuse} from '@workplace/core';
import type {CalendarEntry, RuleInput} from '@workplace/core/attendance';
import type {MemberActor} from '../../accounts/actor';
import {insertRows} from '../../db/bulk';
import type {Transaction} from '../../db/database';
import {tellMembers} from '../announce';
import {requireOpenOn} from '../closed';
import {revisePolicy} from '../policy';
import {planChange, ruleIn, type Target} from './plan';

/** Saves a version of a rule. With `isNew`, the rule itself is created too. */
export function saveVersion(
  tx: Transaction,
  {companyId, userId}: MemberActor,
  target: Target & {versionId: string},
  input: RuleInput,
): Promise<void> {
  const {ruleId, versionId, isNew} = target;
  const {id, memberIds, ...fields} = input;
  return revisePolicy(tx, companyId, async (policy, revision) => {
    const {isDefault, moves} = await planChange(tx, policy, target, input, revision);
    if (isNew) {
      // A rule outlives the version whose id it took, if that one is withdrawn.
      await tx.sql
        .insertInto('rules')
        .values({id: ruleId, companyId, isDefault: Number(isDefault)})
        .onConflict(clash => clash.doNothing())
        .returning('id')
        .executeTakeFirstOrThrow(() => refuse.idTaken());
    } else {
      await tx.sql.updateTable('rules').set({retiredAt: null}).where('id', '=', ruleId).execute();
    }
    await tx.sql
      .insertInto('ruleVersions')
      .values({
        id: versionId,
        ruleId,
        revision,
        fields: JSON.stringify(fields),
        createdAt: Date.now(),
        createdBy: userId,
      })
      .execute();
    const rows = moves.map(move => ({...move, companyId}));
    await insertRows(tx, 'ruleAssignments', rows);
    await tellMembers(tx, companyId);
  });
}

/** Sets and clears dates of a rule's calendar, all or none. Of two entries for a date, the last counts. */
export function editCalendar(
  tx: Transaction,
  companyId: string,
  ruleId: string,
  {set = [], clear = []}: {set?: readonly CalendarEntry[]; clear?: readonly string[]},
): Promise<void> {
  const rows = new Map(set.map(entry => [entry.date, {ruleId, ...entry}]));
  const dates = [...clear, ...rows.keys()];
  return revisePolicy(tx, companyId, async policy => {
    ruleIn(policy, ruleId);
    dates.forEach(date => requireOpenOn(policy.rulebook, date));
    await tx.sql
      .deleteFrom('ruleDates')
      .where('ruleId', '=', ruleId)
      .where('date', 'in', dates)
      .execute();
    if (rows.size > 0) {
      await tx.sql
        .insertInto('ruleDates')
        .values([...rows.values()])
        .execute();
    }
    await tellMembers(tx, companyId);
  });
}
