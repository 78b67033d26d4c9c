import {say} from '@workplace/core';
import type {Reminder} from '@workplace/core/home';
import {toIso} from '@workplace/core/time';
import type {MemberActor} from '../accounts/actor';
import {peopleNamed} from '../accounts/users';
import type {Reader} from '../db/database';
import {NEWS} from './announce';
import {toAnswer, toWorkOn, type Tasks} from './queries';
import type {TaskRow} from './tables';

const MOST_REMINDERS = 500;

const STANDING = {en: 'From {name} · {progress}% done', zh: '{name}指派 · 已完成 {progress}%'};

/** The actor's own tasks that are due by `until`, and the extensions that they are asked for. */
export async function taskReminders(
  reader: Reader,
  actor: MemberActor,
  until: number,
): Promise<Reminder[]> {
  const soonest = (tasks: Tasks): Promise<TaskRow[]> =>
    tasks.selectAll().orderBy('dueAt').limit(MOST_REMINDERS).execute();
  const rows = [
    ...(await soonest(toWorkOn(reader, actor, until + 1))),
    ...(await soonest(toAnswer(reader, actor))),
  ];
  const otherOf = (row: TaskRow): string => (row.newDue ? row.assigneeId : row.assignerId);
  const personOf = await peopleNamed(reader, rows.map(otherOf));
  return rows.map(row => {
    const {id, title, progress, extensionReason} = row;
    const values = {name: personOf(otherOf(row)).name, title, progress};
    return {
      id: `task:${id}`,
      kind: 'task',
      refId: id,
      fireAt: toIso(row.extensionAskedAt ?? row.dueAt),
      title: row.newDue ? say(NEWS.extensionAsked, actor.language, values) : title,
      detail: extensionReason ?? say(STANDING, actor.language, values),
      link: `tasks/${id}`,
    };
  });
}
