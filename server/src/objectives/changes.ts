import type {ParsedOf} from '@workplace/core';
import {
  MAX_CHECK_INS,
  MAX_KEY_RESULTS,
  mayChange,
  objectiveRefusals,
  type ObjectiveDetail,
  type objectivesApi,
} from '@workplace/core/objectives';
import type {MemberActor} from '../accounts/actor';
import {adminIdsOf, membersAmong, membershipsIn} from '../companies/queries';
import {countOf} from '../db/counting';
import type {Transaction} from '../db/database';
import {createOnce, found} from '../db/records';
import {publish} from '../events/publish';
import {findKeyResult, keyResultsOf, objectiveIn, showObjective} from './queries';
import type {ObjectiveRow} from './tables';

/** Every open app that hears of a change asks the server again, all at the same moment. */
const MOST_TOLD = 200;

/** Tells the whole company or, in a large one, those who may change the objective. */
export async function announce(
  tx: Transaction,
  {id, companyId, ownerId}: ObjectiveRow,
): Promise<void> {
  const some = await membershipsIn(tx, companyId)
    .select('userId')
    .limit(MOST_TOLD + 1)
    .execute();
  const audience =
    some.length > MOST_TOLD
      ? [...(await membersAmong(tx, companyId, [ownerId])), ...(await adminIdsOf(tx, companyId))]
      : some.map(member => member.userId);
  await publish(tx, audience, {type: 'objective.changed', id});
}

/** Starts a change: holds the objective until `tx` ends, and refuses anyone who may not change it. */
export async function claim(
  tx: Transaction,
  actor: MemberActor,
  id: string,
): Promise<ObjectiveRow> {
  await tx.lock(`objective:${id}`);
  const row = await objectiveIn(tx, actor.companyId, id);
  if (!mayChange(row, {id: actor.userId, role: actor.role})) {
    throw objectiveRefusals.notObjectiveOwner();
  }
  await announce(tx, row);
  return row;
}

export async function changeKeyResult(
  tx: Transaction,
  actor: MemberActor,
  id: string,
  change: () => Promise<unknown>,
): Promise<ObjectiveDetail> {
  const objective = await claim(tx, actor, found(await findKeyResult(tx, id)).objectiveId);
  // It may have been deleted while this waited for the objective.
  found(await findKeyResult(tx, id));
  await change();
  return showObjective(tx, objective);
}

export function addKeyResult(
  tx: Transaction,
  objectiveId: string,
  body: ParsedOf<typeof objectivesApi.addKeyResult>['body'],
): Promise<unknown> {
  return createOnce(tx, {
    id: body.id,
    find: id => findKeyResult(tx, id),
    isOwn: stored => stored.objectiveId === objectiveId,
    async create(id) {
      const others = await keyResultsOf(tx, [objectiveId]);
      if (others.length >= MAX_KEY_RESULTS) {
        throw objectiveRefusals.tooManyKeyResults();
      }
      const position = (others.at(-1)?.position ?? 0) + 1;
      const row = {id, objectiveId, position, title: body.title, progress: 0};
      await tx.sql.insertInto('keyResults').values(row).execute();
      return row;
    },
  });
}

export function checkIn(
  tx: Transaction,
  authorId: string,
  keyResultId: string,
  body: ParsedOf<typeof objectivesApi.checkIn>['body'],
): Promise<unknown> {
  const updates = tx.sql.selectFrom('keyResultUpdates');
  return createOnce(tx, {
    id: body.id,
    find: id => updates.selectAll().where('id', '=', id).executeTakeFirst(),
    isOwn: stored => stored.authorId === authorId && stored.keyResultId === keyResultId,
    async create(id) {
      const count = await countOf(updates.where('keyResultId', '=', keyResultId));
      if (count >= MAX_CHECK_INS) {
        throw objectiveRefusals.tooManyCheckIns();
      }
      const row = {...body, id, keyResultId, position: count + 1, authorId, at: Date.now()};
      await tx.sql.insertInto('keyResultUpdates').values(row).execute();
      await tx.sql
        .updateTable('keyResults')
        .set({progress: body.value})
        .where('id', '=', keyResultId)
        .execute();
      return row;
    },
  });
}
