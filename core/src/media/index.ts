import {z} from 'zod';
import {byId, id} from '../api/fields';
import {refusals} from '../api/refusal';
import {routes} from '../api/route';

export const MAX_MEDIA_BYTES = 10 * 1024 * 1024;
export const MAX_MEGAPIXELS = 70;

export type MediaKind = 'image' | 'audio';

export const mediaApi = routes({
  upload: {
    method: 'POST',
    path: '/media',
    access: 'user',
    summary: 'Store a photo (JPEG, PNG, WebP) or a sound (M4A, AAC, MP3, WAV, WebM, Ogg)',
    query: z.object({id: id.optional()}),
    uploadBytes: MAX_MEDIA_BYTES,
    reply: z.object({url: z.string()}),
  },
  download: {
    method: 'GET',
    path: '/media/:id',
    access: 'user',
    summary: 'The bytes of a file, for those who may see the record that holds it',
    params: byId,
    reply: z.unknown(),
  },
});

export const mediaRefusals = refusals({
  noFile: {status: 400, en: 'Attach one file named "file".', zh: '请附上名为 file 的文件。'},
  fileTooLarge: {
    status: 413,
    en: 'The file is too large. The limit is {megabytes} MB.',
    zh: '文件过大，上限为 {megabytes} MB。',
  },
  tooManyPixels: {
    status: 413,
    en: `The photo is too large. The limit is ${MAX_MEGAPIXELS} megapixels.`,
    zh: `照片过大，上限为 ${MAX_MEGAPIXELS * 100} 万像素。`,
  },
  unsupportedMedia: {
    status: 400,
    en: 'Only photos (JPEG, PNG, WebP) and sound recordings can be stored.',
    zh: '只能保存照片（JPEG、PNG、WebP）和录音。',
  },
  unknownMedia: {
    status: 400,
    en: 'The attached file is missing or of the wrong kind. Attach it again.',
    zh: '附件不存在或类型不符，请重新添加。',
  },
});
