import {z} from 'zod';
import {accountsApi} from '../accounts';
import {nothing, timeZone} from '../api/fields';
import {refusals} from '../api/refusal';
import {routes} from '../api/route';
import {latitude, longitude} from '../attendance/rule';

export const SAMPLE_PARTS = ['employee', 'admin'] as const;
export type SamplePart = (typeof SAMPLE_PARTS)[number];

/** Each sample company has a subdomain of this. `.example` is reserved, so it is nobody's address. */
export const SAMPLE_DOMAIN = 'sample.example';

export const isSampleEmail = (email: string): boolean => email.endsWith(`.${SAMPLE_DOMAIN}`);

/** Only `workplace local` serves these. */
export const sampleApi = routes({
  enter: {
    method: 'POST',
    path: '/sample/enter',
    access: 'public',
    summary: "Sign in to today's sample company for this zone and language, making it if need be",
    body: z.object({as: z.enum(SAMPLE_PARTS), timeZone}),
    reply: accountsApi.verify.reply,
  },
  addSite: {
    method: 'POST',
    path: '/sample/site',
    access: 'member',
    summary: "Give the sample company's unchanged rules a site where the visitor is",
    body: z.object({lat: latitude, lng: longitude}),
    reply: nothing,
  },
});

export const sampleRefusals = refusals({
  sampleEmail: {
    status: 400,
    field: 'email',
    en: 'That address belongs to the sample company. Use your own.',
    zh: '该邮箱属于示例公司，请使用你自己的邮箱。',
  },
  sampleApart: {
    status: 403,
    field: 'inviteCode',
    en: 'Real people cannot join the sample company, nor its people a real one.',
    zh: '真实用户不能加入示例公司，示例成员也不能加入真实公司。',
  },
});
