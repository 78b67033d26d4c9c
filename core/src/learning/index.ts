import {z} from 'zod';
import {
  byId,
  date,
  id,
  instant,
  mediaUrl,
  nothing,
  pageOf,
  paging,
  requiredText,
} from '../api/fields';
import {refusals} from '../api/refusal';
import {routes} from '../api/route';
import {personSchema} from '../companies';

export const TRACKS = ['academy', 'digest', 'coaching'] as const;
export type Track = (typeof TRACKS)[number];

/** The kinds of Academy item. */
export const CATEGORIES = ['book', 'expert', 'news', 'market', 'method'] as const;
export type Category = (typeof CATEGORIES)[number];

const WORDS_PER_MINUTE = 200;
const HAN_PER_MINUTE = 400;
const HAN = /[\u3400-\u9fff]/g;

/** How long a text takes to read. Chinese has no spaces, so it counts by character. */
export function readingMinutes(body: string): number {
  const han = body.match(HAN)?.length ?? 0;
  const words = body.replace(HAN, ' ').match(/[^\s\u3000-\u303f\uff00-\uffef]+/g)?.length ?? 0;
  return Math.max(1, Math.round(han / HAN_PER_MINUTE + words / WORDS_PER_MINUTE));
}

const cardSchema = z.object({
  id,
  track: z.enum(TRACKS),
  category: z.enum(CATEGORIES).nullable(),
  /** For a digest, the Monday of its week. */
  weekOf: date.nullable(),
  title: z.string(),
  summary: z.string(),
  audioUrl: z.string().nullable(),
  minutes: z.int(),
  isSample: z.boolean(),
  publishedAt: instant,
});
export type LearningCard = z.infer<typeof cardSchema>;

const itemSchema = cardSchema.extend({body: z.string()});
export type LearningItem = z.infer<typeof itemSchema>;

const content = z.object({
  /** Needed in the Academy, ignored elsewhere. */
  category: z.enum(CATEGORIES).nullish(),
  title: requiredText(200),
  summary: requiredText(500),
  body: requiredText(100_000),
  audioUrl: mediaUrl.nullish(),
});
export type LearningContent = z.infer<typeof content>;

const questionSchema = z.object({
  id,
  itemId: id,
  itemTitle: z.string(),
  userId: id,
  asker: personSchema,
  text: z.string(),
  askedAt: instant,
  answer: z.string().nullable(),
  answeredAt: instant.nullable(),
});
export type CoachQuestion = z.infer<typeof questionSchema>;

export const learningApi = routes({
  desk: {
    method: 'GET',
    path: '/learning/desk',
    access: 'user',
    summary: 'Whether I am an editor and, if so, how many questions wait for an answer',
    reply: z.object({isEditor: z.boolean(), unansweredCount: z.int()}),
  },
  list: {
    method: 'GET',
    path: '/learning/items',
    access: 'user',
    summary: 'The cards of a track, newest first',
    query: z.object({track: z.enum(TRACKS), ...paging}),
    reply: pageOf(cardSchema),
  },
  read: {
    method: 'GET',
    path: '/learning/items/:id',
    access: 'user',
    summary: 'An item with its text',
    params: byId,
    reply: itemSchema,
  },
  publish: {
    method: 'POST',
    path: '/learning/items',
    access: 'user',
    summary: 'Publish an item (editors). The digest takes one a week',
    body: content.extend({id: id.optional(), track: z.enum(TRACKS)}),
    reply: itemSchema,
  },
  update: {
    method: 'PUT',
    path: '/learning/items/:id',
    access: 'user',
    summary: 'Replace the content of an item (editors)',
    params: byId,
    body: content,
    reply: itemSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/learning/items/:id',
    access: 'user',
    summary: 'Delete an item with its audio and questions (editors)',
    params: byId,
    reply: nothing,
  },
  questions: {
    method: 'GET',
    path: '/learning/questions',
    access: 'user',
    summary: 'My coaching questions, newest first. Editors get everyone’s',
    query: z.object({itemId: id.optional(), only: z.literal('unanswered').optional(), ...paging}),
    reply: pageOf(questionSchema),
  },
  ask: {
    method: 'POST',
    path: '/learning/questions',
    access: 'user',
    summary: 'Ask the editors about a coaching item',
    body: z.object({id: id.optional(), itemId: id, text: requiredText(2000)}),
    reply: questionSchema,
  },
  answer: {
    method: 'PUT',
    path: '/learning/questions/:id/answer',
    access: 'user',
    summary: 'Answer a question, or correct the answer (editors)',
    params: byId,
    body: z.object({answer: requiredText(10_000)}),
    reply: questionSchema,
  },
});

export const learningRefusals = refusals({
  editorOnly: {
    status: 403,
    en: 'Only a Learning editor can do that.',
    zh: '只有学习栏目的编辑可以执行此操作。',
  },
  noCategory: {status: 400, field: 'category', en: 'Choose a category.', zh: '请选择分类。'},
  weekTaken: {
    status: 409,
    en: 'This week already has its book. Edit that one, or publish next week.',
    zh: '本周已发布过一本书。请编辑那一篇，或下周再发布。',
  },
  notCoaching: {
    status: 409,
    en: 'Only coaching items take questions.',
    zh: '只有教练课程可以提问。',
  },
});
