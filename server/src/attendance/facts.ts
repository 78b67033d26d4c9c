import type {SelectQueryBuilder} from 'kysely';
import {
  judge,
  reachOf,
  type Absence,
  type Day,
  type Facts,
  type PunchFact,
  type PunchKind,
  type Stay,
} from '@workplace/core/attendance';
import {addDays, type DateRange} from '@workplace/core/time';
import type {Reader} from '../db/database';
import {groupBy} from '../db/grouping';
import {jsonRows} from '../db/json';
import {prepared} from '../db/prepared';
import type {Tables} from '../db/schema';
import type {Policy} from './policy';
import type {AdjustmentRow, PunchRow} from './tables';

interface Scope extends DateRange {
  companyId: string;
  start: number;
  end: number;
}

type Owned<Row> = Row & {userId: string};
type Query<Table extends keyof Tables, Row> = (
  reader: Reader,
  userIds: readonly string[],
  scope: Scope,
) => SelectQueryBuilder<Tables, Table, Owned<Row>>;

const stays: Query<'memberships', Stay> = ({sql}, userIds, {companyId}) =>
  sql
    .selectFrom('memberships')
    .select(['userId', 'joinedAt', 'leftAt'])
    .where('userId', 'in', userIds)
    .where('companyId', '=', companyId);

const wholePunches: Query<'punches', PunchRow> = ({sql}, userIds, {companyId, start, end}) =>
  sql
    .selectFrom('punches')
    .selectAll()
    .where('userId', 'in', userIds)
    .where('at', '>=', start)
    .where('at', '<', end)
    .where('companyId', '=', companyId);

const BARE = ['id', 'kind', 'at', 'lat', 'lng', 'closureId'];
type PackedPunch = [string, PunchKind, number, number | null, number | null, string | null];

/** One JSON text a person: parsing it is twice as quick as having the driver build each row. */
const packedPunches =
  (columns: string[]): Query<'punches', {json: string}> =>
  (reader, userIds, scope) =>
    wholePunches(reader, userIds, scope)
      .clearSelect()
      .select('userId')
      .select(jsonRows(reader, columns).as('json'))
      .groupBy('userId');

const absences: Query<'absences', Absence> = ({sql}, userIds, {companyId, start, end}) =>
  sql
    .selectFrom('absences')
    .selectAll()
    .where('userId', 'in', userIds)
    .where('end', '>', start)
    .where('start', '<', end)
    .where('companyId', '=', companyId);

const adjustments: Query<'adjustments', AdjustmentRow> = ({sql}, userIds, {companyId, from, to}) =>
  sql
    .selectFrom('adjustments')
    .selectAll()
    .where('userId', 'in', userIds)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .where('companyId', '=', companyId);

type Loader<Row> = (
  reader: Reader,
  userIds: readonly string[],
  scope: Scope,
) => Promise<(userId: string) => Row[]>;

/** Runs a query for many people, or its prepared form for the one person of a punch. */
function loader<Table extends keyof Tables, Row>(query: Query<Table, Row>): Loader<Row> {
  const forOne = prepared((sql, args: Owned<Scope>, dialect) =>
    query({sql, dialect}, [args.userId], args),
  );
  return async (reader, userIds, scope) => {
    const [userId] = userIds;
    if (userIds.length > 1) {
      const rows = (await query(reader, userIds, scope).execute()) as Owned<Row>[];
      return groupBy(rows, row => row.userId);
    }
    const rows = userId ? await forOne(reader, {userId, ...scope}) : [];
    return () => rows;
  };
}

const loadStays = loader(stays);
const loadAbsences = loader(absences);
const loadAdjustments = loader(adjustments);

function packedLoader<Packed, P>(columns: string[], unpack: (row: Packed) => P): Loader<P> {
  const loadPacked = loader(packedPunches(columns));
  return async (...args) => {
    const packedOf = await loadPacked(...args);
    return userId => (JSON.parse(packedOf(userId)[0]?.json ?? '[]') as Packed[]).map(unpack);
  };
}

const barePunch = (row: [...PackedPunch, ...unknown[]]): PunchFact => ({
  id: row[0],
  kind: row[1],
  at: row[2],
  lat: row[3],
  lng: row[4],
  closureId: row[5],
});

const timedPunch = (row: [string, PunchKind, number, string | null]): PunchFact => ({
  id: row[0],
  kind: row[1],
  at: row[2],
  lat: null,
  lng: null,
  closureId: row[3],
});

export type NotedPunch = PunchFact & Pick<PunchRow, 'accuracyM' | 'flags' | 'note'>;

const notedPunch = (row: [...PackedPunch, number | null, string, string | null]): NotedPunch =>
  Object.assign(barePunch(row), {accuracyM: row[6], flags: row[7], note: row[8]});

export interface StoredFacts<P extends PunchFact> extends Facts<P> {
  /** Undone ones too. */
  adjustmentHistory: AdjustmentRow[];
}

type FactsLoader<P extends PunchFact> = (
  reader: Reader,
  policy: Policy,
  userIds: readonly string[],
  range: DateRange,
) => Promise<(userId: string) => StoredFacts<P>>;

const factsLoader =
  <P extends PunchFact>(loadPunches: Loader<P>): FactsLoader<P> =>
  async (reader, {companyId, assignmentsOf}, userIds, range) => {
    const scope = {
      companyId,
      from: addDays(range.from, -3),
      to: addDays(range.to, 3),
      ...reachOf(range),
    };
    const staysOf = await loadStays(reader, userIds, scope);
    const punchesOf = await loadPunches(reader, userIds, scope);
    const absencesOf = await loadAbsences(reader, userIds, scope);
    const adjustmentsOf = await loadAdjustments(reader, userIds, scope);
    return userId => ({
      assignments: assignmentsOf(userId),
      stays: staysOf(userId),
      punches: punchesOf(userId),
      absences: absencesOf(userId),
      adjustments: adjustmentsOf(userId).filter(row => row.undoneAt === null),
      adjustmentHistory: adjustmentsOf(userId),
    });
  };

/** What the judge needs for up to a few hundred people, in four queries. */
export const loadFacts = factsLoader(packedLoader(BARE, barePunch));

/** The same without positions: enough to place and pair the punches, and to judge one more. */
export const loadTimedFacts = factsLoader(
  packedLoader(['id', 'kind', 'at', 'closureId'], timedPunch),
);

/** The same as `loadFacts` with what an export shows of each punch. */
export const loadNotedFacts = factsLoader(
  packedLoader([...BARE, 'accuracyM', 'flags', 'note'], notedPunch),
);

/** The same with every column of each punch, for trails. */
export const loadFullFacts = factsLoader(loader(wholePunches));

/** One person's days. */
export async function judgeDays(
  reader: Reader,
  policy: Policy,
  userId: string,
  range: DateRange,
): Promise<Day[]> {
  const factsOf = await loadFacts(reader, policy, [userId], range);
  return judge(policy.rulebook, factsOf(userId), range, Date.now());
}
