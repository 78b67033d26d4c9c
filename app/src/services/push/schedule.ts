import type {NoticeKind} from '@workplace/core/events';
import {HOUR, MINUTE} from '@workplace/core/time';
import {formatList} from 'lib/format';
import {t} from 'locales';

export interface LocalNotice {
  /** The same for the same reminder each time it is planned. */
  id: string;
  kind: NoticeKind;
  at: number;
  title: string;
  body: string;
  /** The screen that a tap opens, such as `customers/<id>`. */
  link: string;
}

/** Android holds 50 pending notifications and iOS 64. */
export const MAX_SCHEDULED = 40;
const TITLES_IN_SUMMARY = 5;

function summarise(first: LocalNotice, group: readonly LocalNotice[]): LocalNotice {
  const titles = formatList(group.slice(0, TITLES_IN_SUMMARY).map(notice => notice.title));
  return {
    ...first,
    id: `${first.kind}@${first.at}`,
    title: t('common.notices.several', {count: group.length}),
    body: group.length > TITLES_IN_SUMMARY ? `${titles}…` : titles,
    link: 'todo',
  };
}

/** Without the right to exact alarms, Android may show a notification up to an hour late. */
const LATEST_MS = HOUR;

/**
 * What to hand to the system: the nearest that are not silenced, those of one kind and minute as one.
 * Those just past are listed too, so that one that has yet to be shown is not cancelled.
 */
export function noticesToSchedule(
  planned: readonly LocalNotice[],
  muted: readonly NoticeKind[],
  now: number,
): LocalNotice[] {
  const groups = new Map<string, [LocalNotice, ...LocalNotice[]]>();
  const wanted = planned.filter(({at, kind}) => at > now - LATEST_MS && !muted.includes(kind));
  for (const notice of wanted.sort((a, b) => a.at - b.at)) {
    const key = `${notice.kind}@${Math.floor(notice.at / MINUTE)}`;
    if (!groups.get(key)?.push(notice)) {
      groups.set(key, [notice]);
    }
  }
  const all = [...groups.values()];
  const past = all.filter(([first]) => first.at <= now).length;
  return all
    .slice(0, past + MAX_SCHEDULED)
    .map(group => (group.length === 1 ? group[0] : summarise(group[0], group)));
}
