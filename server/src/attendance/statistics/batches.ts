import {setImmediate as letOthersRun} from 'node:timers/promises';
import {
  judge,
  reachOf,
  type Day,
  type Facts,
  type PunchFact,
  type Stay,
} from '@workplace/core/attendance';
import {DAY, type DateRange} from '@workplace/core/time';
import type {Reader} from '../../db/database';
import type {Policy} from '../policy';

/** Loading and judging this many takes some 5 ms. A punch can wait for three such batches. */
const PERSON_DAYS_PER_BATCH = 1000;

/** `loadFacts`, or `loadFullFacts` where whole punches are wanted. */
type Load<P extends PunchFact> = (
  reader: Reader,
  policy: Policy,
  userIds: readonly string[],
  range: DateRange,
) => Promise<(userId: string) => Facts<P>>;

export interface Survey<Who, P extends PunchFact> {
  reader: Reader;
  policy: Policy;
  people: readonly Who[];
  range: DateRange;
  load: Load<P>;
  /** Fewer than usual, for a `load` that is slower. */
  personDays?: number;
}

/** Each person with their facts. They are loaded a batch at a time, and other requests run between. */
export async function* withFacts<Who extends {id: string}, P extends PunchFact>({
  reader,
  policy,
  people,
  range,
  load,
  personDays = PERSON_DAYS_PER_BATCH,
}: Survey<Who, P>): AsyncGenerator<{person: Who; facts: Facts<P>}> {
  const {start, end} = reachOf(range);
  const size = Math.ceil((personDays * DAY) / (end - start));
  for (let first = 0; first < people.length; first += size) {
    await letOthersRun();
    const batch = people.slice(first, first + size);
    const ids = batch.map(person => person.id);
    const factsOf = await load(reader, policy, ids, range);
    for (const person of batch) {
      yield {person, facts: factsOf(person.id)};
    }
  }
}

/** Whether a day is part of a person's time at the company. */
export const isServed = (stays: readonly Stay[], {due, punches, workDate}: Day): boolean =>
  due ||
  punches.length > 0 ||
  stays.some(
    ({joinedAt, leftAt}) =>
      joinedAt < (workDate.shift?.end ?? workDate.end) &&
      (leftAt ?? Infinity) > (workDate.shift?.start ?? workDate.start),
  );

export interface JudgedPerson<Who, P extends PunchFact = PunchFact> {
  person: Who;
  stays: readonly Stay[];
  days: Day<P>[];
}

/** The days of everyone who belonged to the company at some time in the range. */
export async function* judgeAll<Who extends {id: string}, P extends PunchFact>(
  survey: Survey<Who, P>,
): AsyncGenerator<JudgedPerson<Who, P>> {
  const now = Date.now();
  for await (const {person, facts} of withFacts(survey)) {
    const days = judge(survey.policy.rulebook, facts, survey.range, now);
    if (days.some(day => isServed(facts.stays, day))) {
      yield {person, stays: facts.stays, days};
    }
  }
}
