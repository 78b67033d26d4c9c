import {useEffect} from 'react';
import type {InputOf, ReplyOf} from '@workplace/core';
import {
  announcementsApi,
  type Announcement,
  type AnnouncementDetail,
} from '@workplace/core/announcements';
import {useIsOpen} from 'lib/useIsOpen';
import {useMe} from 'store';
import {refreshTopics} from './api/cache';
import {call} from './api/client';
import {orListed, type Shown} from './api/listed';
import {setReply, usePages, useReply, write, type Pages} from './api/queries';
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

export const useAnnouncement = (id: string): Shown<AnnouncementDetail> =>
  orListed(
    'announcement',
    id,
    useReply('announcement', announcementsApi.show, {params: {id}}, {stored: true}),
    // The names that an admin saw go with their own counts.
    (row: Announcement, older) => (older?.readBy ? older : row),
  );

/**
 * Marks an announcement read while a person can see it. An edit can make it unread again under a
 * covered screen or in a pocket. A failed mark is repeated at the next load.
 */
export function useReadMark({data, dataUpdatedAt}: Shown<Announcement>, inFront: boolean): void {
  const isSeen = useIsOpen() && inFront;
  const id = isSeen && data?.unread && data.id;
  useEffect(() => {
    if (id) {
      call(announcementsApi.markRead, {params: {id}}).then(
        () => refreshTopics(['announcement']),
        () => {},
      );
    }
  }, [id, dataUpdatedAt]);
}

export const postAnnouncement = (
  body: InputOf<typeof announcementsApi.create>['body'],
): Promise<Announcement> => write('announcement', announcementsApi.create, {body});

export async function updateAnnouncement(
  id: string,
  body: InputOf<typeof announcementsApi.update>['body'],
): Promise<void> {
  const edited = await write('announcement', announcementsApi.update, {params: {id}, body});
  setReply('announcement', announcementsApi.show, {params: {id}}, edited);
}

export const deleteAnnouncement = (id: string): Promise<unknown> =>
  write('announcement', announcementsApi.remove, {params: {id}});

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
