import type {AppArea} from 'layouts/area';
import {AudienceWatcher, useUnreadAnnouncements} from 'services/announcements';
import {EditAnnouncement, NewAnnouncement} from '../AnnouncementForm';
import {AnnouncementList} from '../AnnouncementList';
import {AnnouncementReader} from '../AnnouncementReader';

declare module 'lib/navigation' {
  interface ScreenParams {
    Announcements: undefined;
    NewAnnouncement: undefined;
    Announcement: {id: string};
    EditAnnouncement: {id: string};
  }
}

export const announcements: AppArea = {
  stacks: [
    {
      root: 'Announcements',
      label: 'announcements.title',
      icon: 'bullhorn-outline',
      group: 'work',
      audience: 'members',
      useCount: () => useUnreadAnnouncements().count,
      screens: {
        Announcements: {component: AnnouncementList, path: 'announcements'},
        NewAnnouncement: {component: NewAnnouncement, path: 'announcements/new'},
        Announcement: {component: AnnouncementReader, path: 'announcements/:id'},
        EditAnnouncement: {component: EditAnnouncement, path: 'announcements/:id/edit'},
      },
    },
  ],
  Background: AudienceWatcher,
};
