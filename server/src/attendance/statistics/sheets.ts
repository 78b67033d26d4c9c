import {refuse, say, type Language} from '@workplace/core';
import {FIGURE_NAMES, marksOf, isDuration, type JudgedPunch} from '@workplace/core/attendance';
import {datesIn, wallClock, type DateRange} from '@workplace/core/time';
import {isMember, type Actor} from '../../accounts/actor';
import type {Exporter} from '../../area';
import type {Reader} from '../../db/database';
import type {Cell, Sheet} from '../../exports/sheet';
import {loadNotedFacts, type NotedPunch} from '../facts';
import {policyOf} from '../policy';
import {flagsOf} from '../punchStore';
import {judgeAll, type JudgedPerson} from './batches';
import {rosterOf, visibleTo, type Colleague} from './roster';
import {summarise} from './summary';
import {FIGURE_WORDS, FLAG_WORDS, KIND_WORDS, STATUS_WORDS, WORDS} from './words';

type Judged = JudgedPerson<Colleague, NotedPunch>;

/** A sheet's columns after the name and email, and what one person adds under them. */
interface Layout {
  name: string;
  headers: string[];
  rowsOf(judged: Judged): Cell[][];
}
type LayoutIn = (language: Language, range: DateRange) => Layout;

const decimalHours = (minutes: number): number => Math.round((minutes * 100) / 60) / 100;

const summary: LayoutIn = language => ({
  name: WORDS.summary[language],
  headers: [
    WORDS.rule[language],
    ...FIGURE_NAMES.flatMap(figure => {
      const name = FIGURE_WORDS[figure][language];
      return isDuration(figure)
        ? [say(WORDS.inMinutes, language, {name}), say(WORDS.inHours, language, {name})]
        : [name];
    }),
  ],
  rowsOf({stays, days}) {
    const {rules, totals} = summarise(stays, days);
    const figures = FIGURE_NAMES.flatMap(figure =>
      isDuration(figure) ? [totals[figure], decimalHours(totals[figure])] : [totals[figure]],
    );
    return [[rules.map(rule => rule.name).join(WORDS.comma[language]) || null, ...figures]];
  },
});

const grid: LayoutIn = (language, range) => ({
  name: WORDS.days[language],
  headers: [WORDS.shows[language], ...datesIn(range)],
  rowsOf({days}) {
    const statuses = days.map(day =>
      marksOf(day)
        .map(mark => STATUS_WORDS[mark][language])
        .join(WORDS.comma[language]),
    );
    const name = FIGURE_WORDS.workedMin[language];
    const minutes = days.map(day => (day.attended ? day.workedMin : null));
    return [
      [WORDS.status[language], ...statuses.map(status => status || null)],
      [say(WORDS.inMinutes, language, {name}), ...minutes],
      [say(WORDS.inHours, language, {name}), ...minutes.map(one => one && decimalHours(one))],
    ];
  },
});

function placeOf({nearest, inFence}: JudgedPunch, language: Language): string | null {
  if (!nearest) {
    return null;
  }
  const site = nearest.site.name;
  return inFence ? site : say(WORDS.beyond, language, {site, metres: Math.ceil(nearest.beyondM)});
}

const PUNCH_COLUMNS = [
  'workDate',
  'time',
  'zone',
  'kind',
  'status',
  'place',
  'latitude',
  'longitude',
  'accuracy',
  'flags',
  'note',
] as const;

const punches: LayoutIn = language => ({
  name: WORDS.punches[language],
  headers: PUNCH_COLUMNS.map(column => WORDS[column][language]),
  rowsOf: ({days}) =>
    days.flatMap(({date, workDate: {timeZone}, punches: trail}) =>
      trail.map(judged => {
        const {punch, role, status} = judged;
        const flags = flagsOf(punch).map(flag => FLAG_WORDS[flag][language]);
        return [
          {date},
          {dateTime: wallClock(punch.at, timeZone)},
          timeZone,
          KIND_WORDS[punch.kind][language],
          STATUS_WORDS[role === 'held' || role === 'setAside' ? role : status][language],
          placeOf(judged, language),
          punch.lat,
          punch.lng,
          punch.accuracyM && Math.round(punch.accuracyM),
          flags.join(WORDS.comma[language]) || null,
          punch.note,
        ];
      }),
    ),
});

async function* fill(
  reader: Reader,
  actor: Actor,
  range: DateRange,
  wanted: LayoutIn[],
): AsyncGenerator<Sheet> {
  if (!isMember(actor)) {
    throw refuse.noCompany();
  }
  const {language} = actor;
  const policy = await policyOf(reader, actor.companyId);
  const people = await rosterOf(reader, await visibleTo(reader, actor), range);
  const who = [WORDS.name[language], WORDS.email[language]];
  const sheets = wanted
    .map(layout => layout(language, range))
    .map(sheet => ({...sheet, headers: [...who, ...sheet.headers]}));
  yield* sheets.map(sheet => ({...sheet, rows: []}));
  const survey = {reader, policy, people, range, load: loadNotedFacts, personDays: 500};
  for await (const judged of judgeAll(survey)) {
    const {name, email} = judged.person;
    for (const sheet of sheets) {
      yield {...sheet, rows: sheet.rowsOf(judged).map(row => [name, email, ...row])};
    }
  }
}

export const exportPunches: Exporter = ({db}, actor, range) => fill(db, actor, range, [punches]);

export const exportAttendance: Exporter = ({db}, actor, range) =>
  fill(db, actor, range, [summary, grid, punches]);
