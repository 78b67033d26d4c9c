import {fill, type Text} from '@workplace/core';
import {membersAmong} from '../companies/queries';
import type {Transaction} from '../db/database';
import {publish} from '../events/publish';
import type {TaskRow} from './tables';

export const NEWS = {
  assigned: {en: '{name} assigned you “{title}”', zh: '{name}给你指派了任务“{title}”'},
  edited: {en: '{name} changed “{title}”', zh: '{name}修改了任务“{title}”'},
  deleted: {en: '{name} deleted “{title}”', zh: '{name}删除了任务“{title}”'},
  takenAway: {en: '{name} gave “{title}” to someone else', zh: '{name}已将“{title}”改派给他人'},
  done: {en: '{name} finished “{title}”', zh: '{name}已完成“{title}”'},
  reopened: {en: '{name} reopened “{title}”', zh: '{name}重新打开了“{title}”'},
  extensionAsked: {en: '{name} asks for more time on “{title}”', zh: '{name}申请延期“{title}”'},
  extensionApproved: {en: '{name} extended “{title}”', zh: '{name}已同意延期“{title}”'},
  extensionRejected: {en: '{name} did not extend “{title}”', zh: '{name}已驳回“{title}”的延期申请'},
  restarted: {en: '{name} restarted “{title}”', zh: '{name}已重启“{title}”'},
  returned: {
    en: '{name} has left, so “{title}” is back with you',
    zh: '{name}已离开公司，“{title}”已退回给你',
  },
  inherited: {
    en: '{name} has left, so you now oversee “{title}”',
    zh: '{name}已离开公司，“{title}”改由你跟进',
  },
} satisfies Record<string, Text>;

export type News = keyof typeof NEWS;

interface Banner {
  toId: string;
  news: News;
  /** Whom the news is about. */
  name: string;
}

/** Refreshes the screens of both parties, and of whoever is shown the banner. */
export async function announce(tx: Transaction, row: TaskRow, banner?: Banner): Promise<void> {
  const {id, title, assignerId, assigneeId} = row;
  const parties = [assignerId, assigneeId];
  if (banner) {
    const text = fill(NEWS[banner.news], {name: banner.name, title});
    const link = ['deleted', 'takenAway'].includes(banner.news) ? 'tasks' : `tasks/${id}`;
    await publish(tx, [banner.toId], {
      type: 'task.changed',
      id,
      notice: {kind: 'task', text, link},
    });
  }
  const silent = parties.filter(userId => userId !== banner?.toId);
  await publish(tx, await membersAmong(tx, row.companyId, silent), {type: 'task.changed', id});
}
