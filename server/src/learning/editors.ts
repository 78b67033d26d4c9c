import {learningRefusals} from '@workplace/core/learning';
import type {Actor} from '../accounts/actor';
import type {Reader} from '../db/database';
import type {Settings} from '../settings';

export const isEditor = ({learningEditors}: Settings, actor: Actor): boolean =>
  learningEditors.includes(actor.email);

export function requireEditor(settings: Settings, actor: Actor): void {
  if (!isEditor(settings, actor)) {
    throw learningRefusals.editorOnly();
  }
}

export async function editorIds({sql}: Reader, {learningEditors}: Settings): Promise<string[]> {
  const editors = learningEditors.length
    ? await sql.selectFrom('users').select('id').where('email', 'in', learningEditors).execute()
    : [];
  return editors.map(editor => editor.id);
}
