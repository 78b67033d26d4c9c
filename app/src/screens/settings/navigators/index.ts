import type {AppArea} from 'layouts/area';
import {Profile} from '../Profile';
import {Settings} from '../Settings';

declare module 'lib/navigation' {
  interface ScreenParams {
    Settings: undefined;
    Profile: undefined;
  }
}

export const settings: AppArea = {
  stacks: [
    {
      root: 'Settings',
      label: 'settings.title',
      icon: 'cog-outline',
      group: 'foot',
      audience: 'everyone',
      screens: {
        Settings: {component: Settings, path: 'settings'},
        Profile: {component: Profile, path: 'settings/profile'},
      },
    },
  ],
};
