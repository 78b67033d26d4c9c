import type {AppArea} from 'layouts/area';
import {useUnansweredCount} from 'services/learning';
import {EditItem, NewItem} from '../ItemForm';
import {Learning} from '../Learning';
import {Thread, Unanswered} from '../Questions';
import {Reader} from '../Reader';

declare module 'lib/navigation' {
  interface ScreenParams {
    Learning: undefined;
    LearningItem: {id: string};
    NewLearningItem: {track: string};
    EditLearningItem: {id: string};
    CoachingThread: {id: string};
    UnansweredQuestions: undefined;
  }
}

export const learning: AppArea = {
  stacks: [
    {
      root: 'Learning',
      label: 'learning.title',
      icon: 'book-open-page-variant-outline',
      group: 'personal',
      audience: 'everyone',
      useCount: useUnansweredCount,
      screens: {
        Learning: {component: Learning, path: 'learning'},
        LearningItem: {component: Reader, path: 'learning/items/:id'},
        NewLearningItem: {component: NewItem, path: 'learning/new/:track'},
        EditLearningItem: {component: EditItem, path: 'learning/items/:id/edit'},
        CoachingThread: {component: Thread, path: 'learning/items/:id/questions'},
        UnansweredQuestions: {component: Unanswered, path: 'learning/questions'},
      },
    },
  ],
};
