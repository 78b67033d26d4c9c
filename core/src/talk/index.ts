import {z} from 'zod';
import {byId, id, instant, mediaUrl, pageOf, paging} from '../api/fields';
import {refusals} from '../api/refusal';
import {routes} from '../api/route';
import {personSchema} from '../companies';
import {DAY} from '../time';

export const MAX_CLIP_SEC = 60;
export const CLIP_LIFE_DAYS = 7;

export const clipSchema = z.object({
  id,
  fromId: id,
  toId: id,
  from: personSchema,
  to: personSchema,
  audioUrl: z.string(),
  durationSec: z.int(),
  sentAt: instant,
  heardAt: instant.nullable(),
});
export type Clip = z.infer<typeof clipSchema>;

export const clipExpiry = ({sentAt}: Pick<Clip, 'sentAt'>): number =>
  Date.parse(sentAt) + CLIP_LIFE_DAYS * DAY;

export const talkApi = routes({
  send: {
    method: 'POST',
    path: '/talk/clips',
    access: 'member',
    summary: 'Send a voice clip to a colleague',
    body: z.object({
      id: id.optional(),
      toId: id,
      audioUrl: mediaUrl,
      durationSec: z.int().min(1).max(MAX_CLIP_SEC),
    }),
    reply: clipSchema,
  },
  inbox: {
    method: 'GET',
    path: '/talk/inbox',
    access: 'member',
    summary: `Clips received in the last ${CLIP_LIFE_DAYS} days, newest first`,
    query: z.object({only: z.literal('unheard').optional(), ...paging}),
    reply: pageOf(clipSchema),
  },
  sent: {
    method: 'GET',
    path: '/talk/sent',
    access: 'member',
    summary: `Clips sent in the last ${CLIP_LIFE_DAYS} days, newest first`,
    query: z.object(paging),
    reply: pageOf(clipSchema),
  },
  markHeard: {
    method: 'POST',
    path: '/talk/clips/:id/heard',
    access: 'member',
    summary: 'Say, as its recipient, that a clip was heard. The first time is kept',
    params: byId,
    reply: clipSchema,
  },
});

export const talkRefusals = refusals({
  clipToSelf: {
    status: 400,
    field: 'toId',
    en: 'Choose a colleague other than yourself.',
    zh: '请选择自己以外的同事。',
  },
});
