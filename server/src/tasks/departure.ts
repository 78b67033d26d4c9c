import {peopleNamed} from '../accounts/users';
import type {Departure} from '../area';
import {membershipsIn} from '../companies/queries';
import type {Transaction} from '../db/database';
import {announce} from './announce';
import {saveTask} from './changes';
import {tasksOf, unfinished} from './queries';
import {NO_EXTENSION} from './steps';

/** The leaver's direct superior, else the longest-serving admin. */
async function heirOf(tx: Transaction, {companyId, userId, at}: Departure): Promise<string> {
  const stay = await tx.sql
    .selectFrom('memberships')
    .select('superiorId')
    .where('userId', '=', userId)
    .where('companyId', '=', companyId)
    .where('leftAt', '=', at)
    .executeTakeFirst();
  const admins = membershipsIn(tx, companyId).select('userId').where('role', '=', 'admin');
  return stay?.superiorId ?? (await admins.orderBy('joinedAt').executeTakeFirstOrThrow()).userId;
}

/** Unfinished work outlives a leaver: theirs goes back, and what they assigned goes up. */
export async function handOver(tx: Transaction, departure: Departure): Promise<void> {
  const {userId} = departure;
  const {name} = (await peopleNamed(tx, [userId]))(userId);
  let heirId: string | undefined;
  const shared = unfinished(tasksOf(tx, departure)).whereRef('assignerId', '!=', 'assigneeId');
  for (const task of await shared.selectAll().execute()) {
    if (task.assigneeId === userId) {
      const row = await saveTask(tx, {...task, ...NO_EXTENSION, assigneeId: task.assignerId});
      await announce(tx, row, {toId: row.assignerId, news: 'returned', name});
    } else {
      heirId ??= await heirOf(tx, departure);
      const row = await saveTask(tx, {...task, assignerId: heirId});
      await announce(tx, row, {toId: heirId, news: 'inherited', name});
    }
  }
}
