import {z} from 'zod';
import {byId, id, nothing, pageOf, paging, requiredText, text} from '../api/fields';
import {refusals} from '../api/refusal';
import {routes} from '../api/route';
import {problem} from '../api/validation';
import {personSchema} from '../companies';

export const MAX_KEY_RESULTS = 20;
export const MAX_CHECK_INS = 200;

const title = requiredText(200);
const period = z
  .string()
  .refine(
    value => /^2[01]\d\d-Q[1-4]$/.test(value),
    problem({en: 'Choose a quarter, such as 2026-Q3.', zh: '请选择季度，例如 2026-Q3。'}),
  );

export const titledSchema = z.object({title});

export const keyResultSchema = z.object({
  id,
  objectiveId: id,
  title: z.string(),
  progress: z.int(),
  /** The check-ins, newest first. */
  updates: z.array(
    z.object({id, author: personSchema, at: z.string(), text: z.string(), value: z.int()}),
  ),
});
export type KeyResult = z.infer<typeof keyResultSchema>;

export const objectiveSchema = z.object({
  id,
  companyId: id,
  ownerId: id,
  owner: personSchema,
  title: z.string(),
  period: z.string(),
  /** The average of its key results, unrounded. */
  progress: z.number(),
  keyResults: z.array(keyResultSchema.omit({updates: true})),
});
export type Objective = z.infer<typeof objectiveSchema>;

const detailSchema = objectiveSchema.extend({keyResults: z.array(keyResultSchema)});
export type ObjectiveDetail = z.infer<typeof detailSchema>;

export const objectivesApi = routes({
  list: {
    method: 'GET',
    path: '/objectives',
    access: 'member',
    summary: "The company's objectives, newest first",
    query: z.object({period: period.optional(), ...paging}),
    reply: pageOf(objectiveSchema),
  },
  create: {
    method: 'POST',
    path: '/objectives',
    access: 'member',
    summary: 'Set an objective, which the caller owns',
    body: z.object({id: id.optional(), title, period}),
    reply: detailSchema,
  },
  show: {
    method: 'GET',
    path: '/objectives/:id',
    access: 'member',
    summary: 'One objective with its key results and their check-ins',
    params: byId,
    reply: detailSchema,
  },
  update: {
    method: 'PATCH',
    path: '/objectives/:id',
    access: 'member',
    summary: 'Rename an objective or move it to another quarter (owner or admin)',
    params: byId,
    body: z.object({title, period}).partial(),
    reply: detailSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/objectives/:id',
    access: 'member',
    summary: 'Delete an objective with its key results (owner or admin)',
    params: byId,
    reply: nothing,
  },
  addKeyResult: {
    method: 'POST',
    path: '/objectives/:id/key-results',
    access: 'member',
    summary: 'Add a key result at 0% (owner or admin)',
    params: byId,
    body: titledSchema.extend({id: id.optional()}),
    reply: detailSchema,
  },
  renameKeyResult: {
    method: 'PATCH',
    path: '/key-results/:id',
    access: 'member',
    summary: 'Rename a key result (owner or admin)',
    params: byId,
    body: titledSchema,
    reply: detailSchema,
  },
  removeKeyResult: {
    method: 'DELETE',
    path: '/key-results/:id',
    access: 'member',
    summary: 'Delete a key result with its check-ins (owner or admin)',
    params: byId,
    reply: detailSchema,
  },
  checkIn: {
    method: 'POST',
    path: '/key-results/:id/check-ins',
    access: 'member',
    summary: "Set a key result's progress, with a comment (owner or admin)",
    params: byId,
    body: z.object({
      id: id.optional(),
      value: z.int().min(0).max(100),
      text: text(500).default(''),
    }),
    reply: detailSchema,
  },
});

export const objectiveRefusals = refusals({
  notObjectiveOwner: {
    status: 403,
    en: 'Only its owner or an admin can change an objective.',
    zh: '只有负责人或管理员可以修改目标。',
  },
  tooManyKeyResults: {
    status: 409,
    en: `An objective has at most ${MAX_KEY_RESULTS} key results.`,
    zh: `每个目标最多 ${MAX_KEY_RESULTS} 个关键结果。`,
  },
  tooManyCheckIns: {
    status: 409,
    en: `A key result has at most ${MAX_CHECK_INS} check-ins.`,
    zh: `每个关键结果最多更新 ${MAX_CHECK_INS} 次进展。`,
  },
});
