import type {SelectQueryBuilder} from 'kysely';
import {averageProgress, type Objective, type ObjectiveDetail} from '@workplace/core/objectives';
import {toIso} from '@workplace/core/time';
import {peopleNamed} from '../accounts/users';
import type {Reader} from '../db/database';
import {groupBy} from '../db/grouping';
import {found} from '../db/records';
import type {Tables} from '../db/schema';
import type {KeyResultRow, ObjectiveRow} from './tables';

export const objectivesIn = (
  {sql}: Reader,
  companyId: string,
): SelectQueryBuilder<Tables, 'objectives', ObjectiveRow> =>
  sql.selectFrom('objectives').selectAll().where('companyId', '=', companyId);

export const objectiveIn = async (
  reader: Reader,
  companyId: string,
  id: string,
): Promise<ObjectiveRow> =>
  found(await objectivesIn(reader, companyId).where('id', '=', id).executeTakeFirst());

export const findKeyResult = ({sql}: Reader, id: string): Promise<KeyResultRow | undefined> =>
  sql.selectFrom('keyResults').selectAll().where('id', '=', id).executeTakeFirst();

export const keyResultsOf = ({sql}: Reader, objectiveIds: string[]): Promise<KeyResultRow[]> =>
  sql
    .selectFrom('keyResults')
    .selectAll()
    .where('objectiveId', 'in', objectiveIds)
    .orderBy('position')
    .execute();

export async function showObjectives(reader: Reader, rows: ObjectiveRow[]): Promise<Objective[]> {
  const keyResults =
    rows.length > 0
      ? await keyResultsOf(
          reader,
          rows.map(row => row.id),
        )
      : [];
  const partsOf = groupBy(keyResults, one => one.objectiveId);
  const personOf = await peopleNamed(
    reader,
    rows.map(row => row.ownerId),
  );
  return rows.map(row => ({
    ...row,
    owner: personOf(row.ownerId),
    progress: averageProgress(partsOf(row.id)),
    keyResults: partsOf(row.id),
  }));
}

export async function showObjective(reader: Reader, row: ObjectiveRow): Promise<ObjectiveDetail> {
  const keyResults = await keyResultsOf(reader, [row.id]);
  const updates = await reader.sql
    .selectFrom('keyResultUpdates')
    .innerJoin('keyResults', 'keyResults.id', 'keyResultId')
    .selectAll('keyResultUpdates')
    .where('objectiveId', '=', row.id)
    .orderBy('keyResultUpdates.position', 'desc')
    .execute();
  const personOf = await peopleNamed(reader, [row.ownerId, ...updates.map(one => one.authorId)]);
  const updatesOf = groupBy(
    updates.map(one => ({...one, author: personOf(one.authorId), at: toIso(one.at)})),
    one => one.keyResultId,
  );
  return {
    ...row,
    owner: personOf(row.ownerId),
    progress: averageProgress(keyResults),
    keyResults: keyResults.map(one => ({...one, updates: updatesOf(one.id)})),
  };
}
