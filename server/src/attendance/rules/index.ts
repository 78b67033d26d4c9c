import {rulesApi, type Rule, type RuleDetail, type RuleInput} from '@workplace/core/attendance';
import type {MemberActor} from '../../accounts/actor';
import type {Area} from '../../area';
import {memberIdsOf} from '../../companies/queries';
import type {Reader, Transaction} from '../../db/database';
import {createOnce, found} from '../../db/records';
import {policyOf} from '../policy';
import {editCalendar, followersOf, saveVersion} from './changes';

async function listRules(reader: Reader, companyId: string): Promise<RuleDetail[]> {
  const policy = await policyOf(reader, companyId);
  const everyone = await memberIdsOf(reader, companyId);
  return policy.rulebook.setup.rules.map((rule: Rule) => ({
    ...found(rule.versions.at(-1)),
    ...rule,
    memberIds: followersOf(policy, rule.id, everyone),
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
