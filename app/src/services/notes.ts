import type {UseQueryResult} from '@tanstack/react-query';
import {notesApi, sameBlocks, type Block, type Note, type NoteSummary} from '@workplace/core/notes';
import {setReply, usePages, useReply, write, type Pages} from './api/queries';

/** The name of a note's draft, or of the one new note's. */
export const draftOf = (id: string | undefined): string => `note:${id ?? 'new'}`;

export const useNotes = (): Pages<NoteSummary> =>
  usePages('note', notesApi.list, {query: {}}, {stored: true});

export const useNote = (id: string): UseQueryResult<Note> =>
  useReply('note', notesApi.read, {params: {id}}, {stored: true});

export async function updateNote(id: string, blocks: Block[], version: number): Promise<void> {
  const note = await write('note', notesApi.update, {params: {id}, body: {blocks, version}});
  setReply('note', notesApi.read, {params: {id}}, note);
}

export async function createNote(id: string, blocks: Block[]): Promise<void> {
  const note = await write('note', notesApi.create, {body: {id, blocks}});
  // An earlier try arrived though its reply did not, and the user has typed on since.
  if (!sameBlocks(note.blocks, blocks)) {
    await updateNote(id, blocks, 1);
  }
}

export const deleteNote = (id: string): Promise<unknown> =>
  write('note', notesApi.remove, {params: {id}});
