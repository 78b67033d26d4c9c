import {z} from 'zod';
import {byId, id, instant, mediaUrl, nothing, pageOf, paging, text} from '../api/fields';
import {refusals} from '../api/refusal';
import {routes} from '../api/route';
import {problem} from '../api/validation';

export const MAX_BLOCKS = 100;
const MAX_BLOCK_CHARS = 20_000;

const blockSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('text'), value: text(MAX_BLOCK_CHARS)}),
  z.object({kind: z.literal('image'), value: mediaUrl}),
  z.object({
    kind: z.literal('audio'),
    value: mediaUrl,
    durationSec: z.int().min(1).max(86_400).optional(),
  }),
]);
export type Block = z.infer<typeof blockSchema>;

const isFilled = (block: Block): boolean => block.value.trim() !== '';

const blocks = z
  .array(blockSchema)
  .overwrite(all => all.filter(isFilled))
  .refine(
    all => all.length > 0,
    problem({
      en: 'Write something, or add a photo or a recording.',
      zh: '请输入文字，或添加照片、录音。',
    }),
  )
  .refine(
    all => all.length <= MAX_BLOCKS,
    problem({
      en: `A note holds at most ${MAX_BLOCKS} blocks.`,
      zh: `一条笔记最多包含 ${MAX_BLOCKS} 个内容块。`,
    }),
  );

export const valuesOf = (all: readonly Block[], kind: Block['kind']): string[] =>
  all.filter(block => block.kind === kind).map(block => block.value);

/** A file has the same id before and after its upload. */
const FILE_ID = /[0-9a-f-]{36}/;

const signatureOf = ({kind, value}: Block): string =>
  `${kind}:${kind === 'text' ? value.trim() : (FILE_ID.exec(value)?.[0] ?? value)}`;

export const sameBlocks = (a: readonly Block[], b: readonly Block[]): boolean =>
  JSON.stringify(a.map(signatureOf)) === JSON.stringify(b.map(signatureOf));

/** Two versions of a note as one: the stored blocks, then those that only the edit has. */
export function combineBlocks(stored: readonly Block[], edited: readonly Block[]): Block[] {
  const known = new Set(stored.map(signatureOf));
  return [...stored, ...edited.filter(block => isFilled(block) && !known.has(signatureOf(block)))];
}

export const noteSchema = z.object({
  id,
  ownerId: id,
  blocks: z.array(blockSchema),
  /** Starts at 1 and rises with each edit. */
  version: z.int(),
  updatedAt: instant,
});
export type Note = z.infer<typeof noteSchema>;

const noteSummarySchema = z.object({
  id,
  /** The start of its text. */
  excerpt: z.string(),
  photoCount: z.int(),
  recordingCount: z.int(),
  updatedAt: instant,
});
export type NoteSummary = z.infer<typeof noteSummarySchema>;

export const notesApi = routes({
  list: {
    method: 'GET',
    path: '/notes',
    access: 'user',
    summary: 'My notes, the last changed first',
    query: z.object(paging),
    reply: pageOf(noteSummarySchema),
  },
  create: {
    method: 'POST',
    path: '/notes',
    access: 'user',
    summary: 'Write a note. Empty text blocks are dropped',
    body: z.object({id: id.optional(), blocks}),
    reply: noteSchema,
  },
  read: {
    method: 'GET',
    path: '/notes/:id',
    access: 'user',
    summary: 'One of my notes',
    params: byId,
    reply: noteSchema,
  },
  update: {
    method: 'PUT',
    path: '/notes/:id',
    access: 'user',
    summary: 'Replace the blocks of a note, if `version` is still its latest',
    params: byId,
    body: z.object({blocks, version: z.int().min(1)}),
    reply: noteSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/notes/:id',
    access: 'user',
    summary: 'Delete a note with its photos and recordings',
    params: byId,
    reply: nothing,
  },
});

export const noteRefusals = refusals({
  noteChanged: {
    status: 409,
    en: 'This note was changed on another device, so it was not saved.',
    zh: '这条笔记已在其他设备上修改，因此未保存。',
  },
});
