// Months as they were last judged. No write has to remember this table: a row names all that it was
// judged from, and is used only while all of that is unchanged. Deleting rows loses nothing.
import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {sql} from 'kysely';
import {reachOf, settlingOf, type Day, type Facts} from '@workplace/core/attendance';
import {monthRange, ZONE_DATA_VERSION} from '@workplace/core/time';
import type {Reader, Transaction} from '../../db/database';
import type {Policy} from '../policy';
import type {MonthSummaryRow} from '../tables';
import type {Summary} from './summary';

/** The server is built into one file, so this changes whenever the judge does. */
const PROGRAM = createHash('sha256')
  .update(readFileSync(import.meta.filename))
  .update(ZONE_DATA_VERSION);

const bases = new WeakMap<Policy, string>();

function basisOf(policy: Policy): string {
  const basis =
    bases.get(policy) ??
    PROGRAM.copy()
      .update(JSON.stringify([policy.rulebook.setup, policy.assignments]))
      .digest('base64url');
  bases.set(policy, basis);
  return basis;
}

/**
 * A person's absences, adjustments and memberships are only ever added, undone once or ended once,
 * so any change to them raises this count.
 */
const RECORD_COUNT = sql<number>`
  (select count(*) from absences where "userId" = users.id) +
  (select count(*) + count("undoneAt") from adjustments where "userId" = users.id) +
  (select count(*) + count("leftAt") from memberships where "userId" = users.id)`;

export interface Lookup {
  /** Read before any fact, so that a change made while judging leaves the new row out of date. */
  recordCount: number;
  /** Undefined unless a row is stored and still true. */
  summary: Summary | undefined;
}

export async function lookUp(
  reader: Reader,
  policy: Policy,
  month: string,
  userIds: readonly string[],
  now: number,
): Promise<Map<string, Lookup>> {
  const {rows} = await sql<{
    id: string;
    recordCount: number;
    recordsThen: number | null;
    summary: string | null;
  }>`
    select users.id, ${RECORD_COUNT} as "recordCount", kept."recordCount" as "recordsThen", summary
    from users left join "monthSummaries" kept
      on kept."companyId" = ${policy.companyId} and month = ${month} and kept."userId" = users.id
      and basis = ${basisOf(policy)}
      and "judgedAt" <= ${now} and ("expiresAt" is null or ${now} < "expiresAt")
      and "punchCount" = (
        select count(*) from punches
        where "userId" = users.id and "companyId" = kept."companyId"
          and at >= ${reachOf(monthRange(month)).start} and at < kept."punchesUntil")
    where users.id in (${sql.join(userIds)})`.execute(reader.sql);
  return new Map(
    rows.map(({id, recordCount, recordsThen, summary}) => [
      id,
      {
        recordCount,
        summary:
          summary !== null && recordsThen === recordCount
            ? (JSON.parse(summary) as Summary)
            : undefined,
      },
    ]),
  );
}

export interface Judgement {
  userId: string;
  recordCount: number;
  facts: Facts;
  days: readonly Day[];
  summary: Summary;
}

export function toRow(
  policy: Policy,
  month: string,
  now: number,
  {userId, recordCount, facts, days, summary}: Judgement,
): MonthSummaryRow {
  const {punchesUntil, expiresAt} = settlingOf(days);
  return {
    companyId: policy.companyId,
    month,
    userId,
    basis: basisOf(policy),
    recordCount,
    punchCount: facts.punches.filter(punch => punch.at < punchesUntil).length,
    punchesUntil,
    judgedAt: now,
    expiresAt,
    summary: JSON.stringify(summary),
  };
}

export async function storeRows(tx: Transaction, rows: MonthSummaryRow[]): Promise<void> {
  await tx.sql
    .insertInto('monthSummaries')
    .values(rows)
    .onConflict(clash =>
      clash.columns(['companyId', 'month', 'userId']).doUpdateSet(({ref}) => ({
        basis: ref('excluded.basis'),
        recordCount: ref('excluded.recordCount'),
        punchCount: ref('excluded.punchCount'),
        punchesUntil: ref('excluded.punchesUntil'),
        judgedAt: ref('excluded.judgedAt'),
        expiresAt: ref('excluded.expiresAt'),
        summary: ref('excluded.summary'),
      })),
    )
    .execute();
}
