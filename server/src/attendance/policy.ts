import {randomUUID} from 'node:crypto';
import {LRUCache} from 'lru-cache';
import {
  byEffectiveDate,
  Rulebook,
  type Assignment,
  type Rule,
  type RuleFields,
} from '@workplace/core/attendance';
import {HOUR, toIso} from '@workplace/core/time';
import type {Reader, Transaction} from '../db/database';
import {groupBy} from '../db/grouping';
import {prepared} from '../db/prepared';

/** A company's rules, calendars and closed months, and who follows which rule. */
export interface Policy {
  companyId: string;
  rulebook: Rulebook;
  assignments: readonly Assignment[];
  assignmentsOf(userId: string): Assignment[];
}

async function readRules({sql}: Reader, companyId: string): Promise<Rule[]> {
  const own = sql.selectFrom('rules').where('companyId', '=', companyId);
  const rules = await own.selectAll().orderBy('isDefault', 'desc').orderBy('id').execute();
  const versions = sql
    .selectFrom('ruleVersions')
    .selectAll()
    .where('ruleId', 'in', own.select('id'));
  const dates = sql.selectFrom('ruleDates').selectAll().where('ruleId', 'in', own.select('id'));
  const versionsOf = groupBy(await versions.orderBy('revision').execute(), row => row.ruleId);
  const datesOf = groupBy(await dates.orderBy('date').execute(), row => row.ruleId);
  return rules.map(({id, isDefault}) => ({
    id,
    isDefault: isDefault === 1,
    versions: versionsOf(id)
      .map(({fields, createdAt, ...version}, index) => ({
        ...(JSON.parse(fields) as RuleFields),
        ...version,
        number: index + 1,
        createdAt: toIso(createdAt),
      }))
      .sort(byEffectiveDate),
    dates: datesOf(id),
  }));
}

async function readPolicy(reader: Reader, companyId: string): Promise<Policy> {
  const {sql} = reader;
  const {timeZone} = await sql
    .selectFrom('companies')
    .select('timeZone')
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  const closures = await sql
    .selectFrom('closures')
    .select(['id', 'month', 'revision'])
    .where('companyId', '=', companyId)
    .where('reopenedAt', 'is', null)
    .orderBy('month')
    .execute();
  const assignments = await sql
    .selectFrom('ruleAssignments')
    .selectAll()
    .where('companyId', '=', companyId)
    .execute();
  return {
    companyId,
    rulebook: new Rulebook({timeZone, closures, rules: await readRules(reader, companyId)}),
    assignments: assignments.sort(byEffectiveDate),
    assignmentsOf: groupBy(assignments, row => row.userId),
  };
}

const stampQuery = prepared((sql, args: {companyId: string}) =>
  sql.selectFrom('attendanceRevisions').select('stamp').where('companyId', '=', args.companyId),
);

const stampOf = async (reader: Reader, companyId: string): Promise<string> =>
  (await stampQuery(reader, {companyId}))[0]?.stamp ?? '';

/** A rulebook remembers every date it was asked about, so none is kept for long. */
const policies = new LRUCache<string, {stamp: string; policy: Policy}>({max: 1000, ttl: HOUR});

/** The current policy. It is kept in memory and checked against the database on every use. */
export async function policyOf(reader: Reader, companyId: string): Promise<Policy> {
  const stamp = await stampOf(reader, companyId);
  const kept = policies.get(companyId);
  if (kept?.stamp === stamp) {
    return kept.policy;
  }
  const policy = await readPolicy(reader, companyId);
  if ((await stampOf(reader, companyId)) !== stamp) {
    return policyOf(reader, companyId);
  }
  policies.set(companyId, {stamp, policy});
  return policy;
}

/** The policy, which cannot change before `tx` ends. Punches hold it together. */
export async function holdPolicy(tx: Transaction, companyId: string): Promise<Policy> {
  await tx.lock(`attendance:${companyId}`, 'shared');
  return policyOf(tx, companyId);
}

/**
 * The only way to change rules, calendars, assignments, closures, absences or adjustments. `change`
 * runs alone, and is given the policy as it was and the revision to mark its rows with.
 */
export async function revisePolicy<Result>(
  tx: Transaction,
  companyId: string,
  change: (policy: Policy, revision: number) => Promise<Result>,
): Promise<Result> {
  await tx.lock(`attendance:${companyId}`);
  const last = await tx.sql
    .selectFrom('attendanceRevisions')
    .select('revision')
    .where('companyId', '=', companyId)
    .executeTakeFirst();
  const next = {revision: (last?.revision ?? 0) + 1, stamp: randomUUID()};
  const result = await change(await policyOf(tx, companyId), next.revision);
  await tx.sql
    .insertInto('attendanceRevisions')
    .values({companyId, ...next})
    .onConflict(clash => clash.column('companyId').doUpdateSet(next))
    .execute();
  return result;
}
