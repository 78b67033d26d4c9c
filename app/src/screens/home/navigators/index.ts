import type {AppArea} from 'layouts/area';
import {Home} from '../Home';

declare module 'lib/navigation' {
  interface ScreenParams {
    Home: undefined;
  }
}

export const home: AppArea = {
  stacks: [
    {
      root: 'Home',
      label: 'home.title',
      icon: 'home-outline',
      group: 'top',
      audience: 'everyone',
      screens: {Home: {component: Home, path: ''}},
    },
  ],
};
