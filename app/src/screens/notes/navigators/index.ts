import type {AppArea} from 'layouts/area';
import {NewNote, NoteEditor} from '../NoteEditor';
import {NoteList} from '../NoteList';

declare module 'lib/navigation' {
  interface ScreenParams {
    Notes: undefined;
    NewNote: undefined;
    Note: {id: string};
  }
}

export const notes: AppArea = {
  stacks: [
    {
      root: 'Notes',
      label: 'notes.title',
      icon: 'note-text-outline',
      group: 'personal',
      audience: 'everyone',
      screens: {
        Notes: {component: NoteList, path: 'notes'},
        NewNote: {component: NewNote, path: 'notes/new'},
        Note: {component: NoteEditor, path: 'notes/:id'},
      },
    },
  ],
};
