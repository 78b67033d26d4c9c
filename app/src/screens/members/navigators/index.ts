import type {AppArea} from 'layouts/area';
import {MemberDetail} from '../MemberDetail';
import {MemberList} from '../MemberList';
import {RemovedPeople} from '../RemovedPeople';

declare module 'lib/navigation' {
  interface ScreenParams {
    Members: undefined;
    Member: {userId: string};
    RemovedPeople: undefined;
  }
}

export const members: AppArea = {
  stacks: [
    {
      root: 'Members',
      label: 'members.title',
      icon: 'account-group-outline',
      group: 'company',
      audience: 'members',
      screens: {
        Members: {component: MemberList, path: 'members'},
        Member: {component: MemberDetail, path: 'members/:userId'},
        RemovedPeople: {component: RemovedPeople, path: 'removed-people'},
      },
    },
  ],
};
