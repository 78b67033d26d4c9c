import {setImmediate as letOthersRun} from 'node:timers/promises';
import {judge} from '@workplace/core/attendance';
import {addMonths, dateAt, monthOf, monthRange, type DateRange} from '@workplace/core/time';
import type {Context} from '../../area';
import {loadFacts} from '../facts';
import {policyOf, type Policy} from '../policy';
import type {MonthSummaryRow} from '../tables';
import {withFacts} from './batches';
import {rosterOf, wholeCompany} from './roster';
import {summarise, type Summary} from './summary';
import {lookUp, storeRows, toRow} from './summaryStore';

const PEOPLE_PER_LOOKUP = 125;
/** A smaller company is judged afresh in a few hundredths of a second. */
const MEMBERS_WORTH_PREPARING = 50;

/** Whole months that have begun are stored. Any other range is judged each time. */
function storedMonthOf({from, to}: DateRange, now: number): string | null {
  const whole = monthRange(monthOf(from));
  return from === whole.from && to === whole.to && Date.parse(from) <= now ? monthOf(from) : null;
}

async function summariseBatch(
  {db, log}: Context,
  policy: Policy,
  people: readonly {id: string}[],
  range: DateRange,
): Promise<Map<string, Summary>> {
  const now = Date.now();
  const month = storedMonthOf(range, now);
  const ids = people.map(person => person.id);
  const lookups = month ? await lookUp(db, policy, month, ids, now) : null;
  const summaries = new Map<string, Summary>();
  lookups?.forEach(({summary}, id) => summary && summaries.set(id, summary));

  const rows: MonthSummaryRow[] = [];
  const rest = people.filter(person => !summaries.has(person.id));
  const survey = {reader: db, policy, people: rest, range, load: loadFacts};
  for await (const {person, facts} of withFacts(survey)) {
    const days = judge(policy.rulebook, facts, range, now);
    const summary = summarise(facts.stays, days);
    summaries.set(person.id, summary);
    const lookup = lookups?.get(person.id);
    if (month && lookup) {
      const {recordCount} = lookup;
      rows.push(toRow(policy, month, now, {userId: person.id, recordCount, facts, days, summary}));
    }
  }
  if (rows.length > 0) {
    // The answer neither waits for this nor fails with it, on a full disk for instance.
    db.write(tx => storeRows(tx, rows)).catch((error: Error) =>
      log.warn(`Could not store a judged month: ${error.message}`),
    );
  }
  return summaries;
}

/** Those of `people` who belonged to the company at some time in the range, in the same order. */
export async function* summariesOf<Who extends {id: string}>(
  context: Context,
  policy: Policy,
  people: readonly Who[],
  range: DateRange,
): AsyncGenerator<{person: Who; summary: Summary}[]> {
  for (let first = 0; first < people.length; first += PEOPLE_PER_LOOKUP) {
    await letOthersRun();
    const batch = people.slice(first, first + PEOPLE_PER_LOOKUP);
    const summaries = await summariseBatch(context, policy, batch, range);
    yield batch.flatMap(person => {
      const summary = summaries.get(person.id);
      return summary?.served ? [{person, summary}] : [];
    });
  }
}

/** Judges last month and this one ahead of the admin's asking. */
export async function prepareMonths(context: Context, isStopped: () => boolean): Promise<void> {
  const {db} = context;
  const companies = await db.sql
    .selectFrom('memberships')
    .select('companyId')
    .where('leftAt', 'is', null)
    .groupBy('companyId')
    .having(({fn}) => fn.countAll(), '>=', MEMBERS_WORTH_PREPARING)
    .execute();
  const month = monthOf(dateAt(Date.now(), 'UTC'));
  for (const {companyId} of companies) {
    for (const range of [addMonths(month, -1), month].map(monthRange)) {
      const people = await rosterOf(db, wholeCompany(companyId), range);
      const batches = summariesOf(context, await policyOf(db, companyId), people, range);
      do {
        if (isStopped()) {
          return;
        }
      } while (!(await batches.next()).done);
    }
  }
}
