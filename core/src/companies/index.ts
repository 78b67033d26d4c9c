import {z} from 'zod';
import {id, nothing, pageOf, paging, requiredText, timeZone} from '../api/fields';
import {refusals} from '../api/refusal';
import {routes} from '../api/route';
import {problem} from '../api/validation';

export const ROLES = ['admin', 'member'] as const;
export type Role = (typeof ROLES)[number];

export const INVITE_CODE_LENGTH = 8;

export const companySchema = z.object({
  id,
  name: z.string(),
  timeZone: z.string(),
  /** Shown to admins only. */
  inviteCode: z.string().nullable(),
  createdBy: id,
});
export type Company = z.infer<typeof companySchema>;

/** How a record names someone. */
export const personSchema = z.object({id, name: z.string(), avatarUrl: z.string().nullable()});
export type Person = z.infer<typeof personSchema>;

export const memberSchema = z.object({
  userId: id,
  name: z.string(),
  email: z.string(),
  avatarUrl: z.string().nullable(),
  role: z.enum(ROLES),
  superiorId: id.nullable(),
  joinedAt: z.string(),
});
export type Member = z.infer<typeof memberSchema>;

/** Codes are read aloud and pasted, so case, spaces and dashes do not matter. */
const inviteCode = z
  .string()
  .max(40)
  .overwrite(value => value.toUpperCase().replace(/[^A-Z0-9]/g, ''))
  .refine(
    value => value.length === INVITE_CODE_LENGTH,
    problem({en: 'An invite code has 8 letters and digits.', zh: '邀请码由 8 位字母和数字组成。'}),
  );

const byUser = z.object({userId: id});

export const companiesApi = routes({
  create: {
    method: 'POST',
    path: '/companies',
    access: 'user',
    summary: 'Create a company and become its admin',
    body: z.object({id: id.optional(), name: requiredText(80), timeZone}),
    reply: companySchema,
  },
  join: {
    method: 'POST',
    path: '/companies/join',
    access: 'user',
    summary: 'Join a company by its invite code',
    body: z.object({inviteCode}),
    reply: companySchema,
  },
  renewInviteCode: {
    method: 'POST',
    path: '/companies/invite-code',
    access: 'admin',
    summary: 'Replace the invite code; the old one stops working',
    reply: companySchema,
  },
  abandon: {
    method: 'POST',
    path: '/companies/:id/abandon',
    access: 'admin',
    summary: 'Give up for good a company that nobody else has ever joined',
    params: z.object({id}),
    reply: nothing,
  },
  members: {
    method: 'GET',
    path: '/members',
    access: 'member',
    summary: 'The current members, by name',
    query: z.object(paging),
    reply: pageOf(memberSchema),
  },
  updateMember: {
    method: 'PATCH',
    path: '/members/:userId',
    access: 'admin',
    summary: "Change a member's role or direct superior",
    params: byUser,
    body: z.object({role: z.enum(ROLES), superiorId: id.nullable()}).partial(),
    reply: memberSchema,
  },
  removeMember: {
    method: 'DELETE',
    path: '/members/:userId',
    access: 'member',
    summary: 'Remove a member (admins) or leave (anyone)',
    params: byUser,
    reply: nothing,
  },
  removed: {
    method: 'GET',
    path: '/members/removed',
    access: 'admin',
    summary: 'Those whom an admin removed and who cannot join again, by name',
    query: z.object(paging),
    reply: pageOf(
      memberSchema
        .pick({userId: true, name: true, email: true, avatarUrl: true})
        .extend({removedAt: z.string()}),
    ),
  },
  readmit: {
    method: 'POST',
    path: '/members/:userId/readmit',
    access: 'admin',
    summary: 'Let a removed person join again with the invite code',
    params: byUser,
    reply: nothing,
  },
});

export const companyRefusals = refusals({
  notAMember: {
    status: 400,
    en: 'Choose someone who is a member of your company.',
    zh: '请选择本公司的成员。',
  },
  unknownInviteCode: {
    status: 404,
    field: 'inviteCode',
    en: 'No company has that invite code. Ask your admin for the current one.',
    zh: '邀请码不存在，请向管理员索取最新的邀请码。',
  },
  removedFromCompany: {
    status: 403,
    field: 'inviteCode',
    en: 'You were removed from this company. Ask an admin to let you join again.',
    zh: '你已被移出该公司，请联系管理员允许你重新加入。',
  },
  alreadyInCompany: {
    status: 409,
    en: 'You already belong to a company. Leave it first.',
    zh: '你已加入一家公司，请先退出。',
  },
  lastAdmin: {
    status: 409,
    en: 'A company needs an admin. Make someone else an admin first.',
    zh: '公司至少需要一名管理员，请先指定其他管理员。',
  },
  othersJoined: {
    status: 409,
    en: 'Other people have records in this company, so it needs an admin. Invite one, then leave.',
    zh: '该公司存有其他人的记录，必须保留管理员。请先邀请并指定其他管理员，再退出。',
  },
  superiorCircle: {
    status: 409,
    field: 'superiorId',
    en: 'That would make this person their own superior.',
    zh: '这会使该成员成为自己的上级。',
  },
});
