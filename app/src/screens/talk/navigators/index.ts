import type {AppArea} from 'layouts/area';
import {queuedClip, useUnheardCount} from 'services/talk';
import {Receiver} from '../Receiver';
import {Talk} from '../Talk';

declare module 'lib/navigation' {
  interface ScreenParams {
    Talk: undefined;
  }
}

export const talk: AppArea = {
  stacks: [
    {
      root: 'Talk',
      label: 'talk.title',
      icon: 'radio-handheld',
      group: 'work',
      audience: 'members',
      useCount: useUnheardCount,
      screens: {Talk: {component: Talk, path: 'talk'}},
    },
  ],
  queued: [queuedClip],
  Background: Receiver,
};
