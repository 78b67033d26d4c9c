import {
  movesOf,
  rulesApi,
  type Rule,
  type RuleDetail,
  type RuleInput,
} from '@workplace/core/attendance';
import {dateAt} from '@workplace/core/time';
import type {MemberActor} from '../../accounts/actor';
import {peopleNamed} from '../../accounts/users';
import type {Area} from '../../area';
import type {Reader, Transaction} from '../../db/database';
import {createOnce, found} from '../../db/records';
import {policyOf, type Policy} from '../policy';
import {assignedPeople} from './assigned';
import {editCalendar, saveVersion} from './changes';
import {readCalendar} from './ics';
import {followersOf, ruleIn} from './plan';
import {previewChange} from './preview';
import {deleteRule, isFollowed, setRetired, withdrawVersion} from './removal';

const closedMonthsOf = (policy: Policy): string[] =>
  policy.rulebook.setup.closures.map(closure => closure.month);

async function listRules(reader: Reader, companyId: string): Promise<RuleDetail[]> {
  const policy = await policyOf(reader, companyId);
  const all = policy.rulebook.setup.rules;
  const authorsOf = (rule: Rule): string[] => [...new Set(rule.versions.map(one => one.createdBy))];
  const personOf = await peopleNamed(reader, all.flatMap(authorsOf));
  const assigned = await assignedPeople(reader, companyId);
  const putAway = await reader.sql
    .selectFrom('rules')
    .select('id')
    .where('companyId', '=', companyId)
    .where('retiredAt', 'is not', null)
    .execute();
  return all.map(rule => ({
    ...found(rule.versions.at(-1)),
    ...rule,
    memberIds: followersOf(policy, rule.id, assigned),
    moves: assigned.flatMap(userId => movesOf(userId, policy.assignmentsOf(userId), rule.id)),
    authors: authorsOf(rule).map(personOf),
    closedMonths: closedMonthsOf(policy),
    // Someone who rejoins the company is back on the rule that they had.
    retired: putAway.some(({id}) => id === rule.id) && !isFollowed(policy, rule, assigned),
  }));
}

const showRule = async (reader: Reader, companyId: string, id: string): Promise<RuleDetail> =>
  found((await listRules(reader, companyId)).find(rule => rule.id === id));

/** A new rule shares its id with its first version. */
async function addVersion(
  tx: Transaction,
  actor: MemberActor,
  input: RuleInput,
  existingRuleId?: string,
): Promise<RuleDetail> {
  const version = await createOnce<{ruleId: string; createdBy: string}>(tx, {
    id: input.id,
    find: id =>
      tx.sql.selectFrom('ruleVersions').selectAll().where('id', '=', id).executeTakeFirst(),
    isOwn: row => row.createdBy === actor.userId && row.ruleId === (existingRuleId ?? input.id),
    create: async versionId => {
      const ruleId = existingRuleId ?? versionId;
      await saveVersion(tx, actor, {ruleId, versionId, isNew: !existingRuleId}, input);
      return {ruleId, createdBy: actor.userId};
    },
  });
  return showRule(tx, actor.companyId, version.ruleId);
}

export const rules: Area = {
  routes(serve, {db}) {
    serve(rulesApi.list, async ({actor}) => ({
      items: await listRules(db, actor.companyId),
      nextCursor: null,
    }));

    serve(rulesApi.create, ({actor, body}) => db.write(tx => addVersion(tx, actor, body)));

    serve(rulesApi.addVersion, ({actor, params, body}) =>
      db.write(tx => addVersion(tx, actor, body, params.id)),
    );

    serve(rulesApi.withdrawVersion, async ({actor: {companyId}, params: {id, versionId}}) => {
      await db.write(tx => withdrawVersion(tx, companyId, id, versionId));
      return showRule(db, companyId, id);
    });

    serve(rulesApi.remove, async ({actor: {companyId}, params}) => {
      await db.write(tx => deleteRule(tx, companyId, params.id));
      return {};
    });

    serve(rulesApi.retire, async ({actor: {companyId}, params}) => {
      await db.write(tx => setRetired(tx, companyId, params.id, true));
      return showRule(db, companyId, params.id);
    });

    serve(rulesApi.restore, async ({actor: {companyId}, params}) => {
      await db.write(tx => setRetired(tx, companyId, params.id, false));
      return showRule(db, companyId, params.id);
    });

    serve(rulesApi.preview, ({actor, query, body}) => previewChange(db, actor, query.ruleId, body));

    serve(rulesApi.readCalendar, async ({actor, params, file}) => {
      const policy = await policyOf(db, actor.companyId);
      const zone = found(ruleIn(policy, params.id).versions.at(-1)).timeZone;
      const today = dateAt(Date.now(), zone);
      return readCalendar({bytes: file.bytes, zone, today, closedMonths: closedMonthsOf(policy)});
    });

    serve(rulesApi.setDates, async ({actor: {companyId}, params, body}) => {
      await db.write(tx => editCalendar(tx, companyId, params.id, {set: body.dates}));
      return showRule(db, companyId, params.id);
    });

    serve(rulesApi.setDate, async ({actor: {companyId}, params, body}) => {
      await db.write(tx => editCalendar(tx, companyId, params.id, {set: [body]}));
      return showRule(db, companyId, params.id);
    });

    serve(rulesApi.clearDate, async ({actor: {companyId}, params}) => {
      await db.write(tx => editCalendar(tx, companyId, params.id, {clear: [params.date]}));
      return showRule(db, companyId, params.id);
    });
  },
};
