import {randomUUID} from 'node:crypto';
import {
  totalsOf,
  figuresThatDiffer,
  judge,
  PREVIEW_COUNTS,
  PREVIEW_DAYS,
  PREVIEW_FIGURES,
  PREVIEW_PEOPLE,
  Rulebook,
  type Comparison,
  type Day,
  type PreviewFigure,
  type PreviewFigures,
  type RuleInput,
  type RulePreview,
  type RuleVersion,
} from '@workplace/core/attendance';
import {addDays, dateAt, toIso} from '@workplace/core/time';
import type {MemberActor} from '../../accounts/actor';
import {peopleNamed} from '../../accounts/users';
import type {Reader} from '../../db/database';
import {groupBy} from '../../db/grouping';
import {loadFacts} from '../facts';
import {policyOf, type Policy} from '../policy';
import {withFacts} from '../statistics/batches';
import {planChange} from './plan';

/** Earlier than any date and any closing, so that what carries it holds throughout. */
const ALWAYS = {effectiveFrom: '1970-01-01', revision: 0};

function sum<Item>(
  items: readonly Item[],
  share: (item: Item, figure: PreviewFigure) => number,
): PreviewFigures {
  return Object.fromEntries(
    PREVIEW_FIGURES.map(figure => [
      figure,
      items.reduce((all, one) => all + share(one, figure), 0),
    ]),
  ) as PreviewFigures;
}

const figuresOf = (days: readonly Day[]): PreviewFigures =>
  sum([totalsOf(days)], (totals, figure) => totals[figure]);

const exceptionsMoved = ({before, after}: Comparison): number =>
  PREVIEW_COUNTS.reduce((all, figure) => all + Math.abs(after[figure] - before[figure]), 0);

/** The company's rules, with `version` as the only one that a rule ever had. */
function rulebookWith(
  {rulebook: {setup}}: Policy,
  id: string,
  isDefault: boolean,
  version: RuleVersion,
): Rulebook {
  const dates = setup.rules.find(rule => rule.id === id)?.dates ?? [];
  const others = setup.rules.filter(rule => rule.id !== id);
  return new Rulebook({...setup, rules: [...others, {id, isDefault, dates, versions: [version]}]});
}

/** Judges recent days twice: as they are, and as if the change had been in force throughout. */
export async function previewChange(
  reader: Reader,
  actor: MemberActor,
  existingRuleId: string | undefined,
  input: RuleInput,
): Promise<RulePreview> {
  const now = Date.now();
  const today = dateAt(now, input.timeZone);
  const range = {from: addDays(today, 1 - PREVIEW_DAYS), to: today};
  const policy = await policyOf(reader, actor.companyId);
  const ruleId = existingRuleId ?? randomUUID();
  const target = {ruleId, isNew: !existingRuleId};
  const {isDefault, everyone, moves} = await planChange(reader, policy, target, input, 0);
  const changed = rulebookWith(policy, ruleId, isDefault, {
    ...input,
    ...ALWAYS,
    id: randomUUID(),
    number: 0,
    createdAt: toIso(now),
    createdBy: actor.userId,
  });
  const movesOf = groupBy(moves, move => move.userId);
  const concerned = everyone.filter(userId => {
    const timetable = policy.rulebook.timetable(policy.assignmentsOf(userId));
    const followed = timetable.on(input.effectiveFrom).ruleId;
    return movesOf(userId).length > 0 || followed === ruleId || (isDefault && followed === null);
  });

  const people: (Comparison & {userId: string})[] = [];
  let anyPunches = false;
  const survey = {reader, policy, range, people: concerned.map(id => ({id})), load: loadFacts};
  for await (const {person, facts} of withFacts(survey)) {
    const [move] = movesOf(person.id);
    const assignments = move ? [{ruleId: move.ruleId, ...ALWAYS}] : facts.assignments;
    const days = judge(policy.rulebook, facts, range, now);
    const after = figuresOf(judge(changed, {...facts, assignments}, range, now));
    anyPunches ||= days.some(day => day.attended);
    people.push({userId: person.id, before: figuresOf(days), after});
  }

  const affected = people.filter(one => figuresThatDiffer(one).length > 0);
  const listed = affected
    .sort((a, b) => exceptionsMoved(b) - exceptionsMoved(a))
    .slice(0, PREVIEW_PEOPLE);
  const personOf = await peopleNamed(
    reader,
    listed.map(one => one.userId),
  );
  return {
    ...range,
    anyPunches,
    before: sum(people, (one, figure) => one.before[figure]),
    after: sum(people, (one, figure) => one.after[figure]),
    affectedCount: affected.length,
    affected: listed.map(one => ({...one, person: personOf(one.userId)})),
  };
}
