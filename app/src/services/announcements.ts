import {useEffect} from 'react';
import type {UseQueryResult} from '@tanstack/react-query';
import type {InputOf, ReplyOf} from '@workplace/core';
import {
  announcementsApi,
  type Announcement,
  type AnnouncementDetail,
} from '@workplace/core/announcements';
import {showFailure} from 'lib/toast';
import {useMe} from 'store';
import {refreshTopics} from './api/cache';
import {call} from './api/client';
import {usePages, useReply, write, type Pages} from './api/queries';
import {pushGateway} from './push';

export const useAnnouncements = (): Pages<Announcement> =>
  usePages('announcement', announcementsApi.list, {query: {}}, {stored: true});

type Unread = ReplyOf<typeof announcementsApi.unread>;

const NONE_UNREAD: Unread = {count: 0, items: []};

/** How many are unread, and the newest few of them. None without a company, or until it is known. */
export function useUnreadAnnouncements(): Unread {
  const enabled = useMe().company !== null;
  const {data} = useReply('announcement', announcementsApi.unread, {}, {stored: true, enabled});
  return data ?? NONE_UNREAD;
}

/** An announcement that is on screen, which marks it read. A failed mark is repeated at the next load. */
export function useOpenedAnnouncement(id: string): UseQueryResult<AnnouncementDetail> {
  const query = useReply('announcement', announcementsApi.show, {params: {id}}, {stored: true});
  const loadedUnreadAt = query.data?.unread && query.dataUpdatedAt;
  useEffect(() => {
    if (loadedUnreadAt) {
      call(announcementsApi.markRead, {params: {id}}).then(
        () => refreshTopics(['announcement']),
        showFailure,
      );
    }
  }, [id, loadedUnreadAt]);
  return query;
}

export const postAnnouncement = (
  body: InputOf<typeof announcementsApi.create>['body'],
): Promise<Announcement> => write('announcement', announcementsApi.create, {body});

/** The audience is the current members, so the counts change when someone joins or leaves. */
export function AudienceWatcher(): null {
  useEffect(
    () =>
      pushGateway.onMessage(({type}) => {
        if (type === 'member.changed') {
          refreshTopics(['announcement']);
        }
      }),
    [],
  );
  return null;
}
