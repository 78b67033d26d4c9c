import {z} from 'zod';
import {email, id, instant, requiredText, text} from '../api/fields';
import {personSchema} from '../companies';

export const SCOPES = ['personal', 'company'] as const;
export type Scope = (typeof SCOPES)[number];

export const METHODS = ['call', 'visit', 'message', 'other'] as const;
export type Method = (typeof METHODS)[number];

export const CADENCE_UNITS = ['day', 'week', 'month'] as const;

export const cadenceSchema = z.object({
  every: z.int().min(1).max(365),
  unit: z.enum(CADENCE_UNITS),
});
export type Cadence = z.infer<typeof cadenceSchema>;

/** Everything that decides a customer's next follow-up. Instants are ISO text in UTC. */
const planSchema = z.object({
  nextFollowUpAt: z.string().nullable(),
  nextSource: z.enum(['chosen', 'snooze', 'cadence']).nullable(),
  /** When a person last set, snoozed or removed the time. Anything done before it cannot undo it. */
  decidedAt: z.string().nullable(),
  cadence: cadenceSchema.nullable(),
  /** The time of day last chosen, and the zone of whoever chose it. */
  usualTime: z.string(),
  usualZone: z.string(),
  lastContactAt: z.string().nullable(),
  /** The start of the latest log entry. */
  lastNote: z.string().nullable(),
});
export type Plan = z.infer<typeof planSchema>;

export const customerSchema = planSchema.extend({
  id,
  scope: z.enum(SCOPES),
  companyId: id.nullable(),
  /** Null for a company customer that is assigned to nobody. */
  ownerId: id.nullable(),
  managerIds: z.array(id),
  name: z.string(),
  org: z.string().nullable(),
  title: z.string().nullable(),
  phone: z.string().nullable(),
  /** What duplicates are found by: see `phoneKeyOf`. */
  phoneKey: z.string().nullable(),
  email: z.string().nullable(),
  addressText: z.string().nullable(),
  tags: z.array(z.string()),
  status: z.enum(['active', 'reserve']),
  reservedAt: z.string().nullable(),
  createdBy: id,
  createdAt: z.string(),
  /** Rises with every change to the customer or its log. */
  version: z.int(),
});
export type Customer = z.infer<typeof customerSchema>;

export const followUpSchema = z.object({
  id,
  customerId: id,
  authorId: id,
  author: personSchema,
  at: z.string(),
  method: z.enum(METHODS),
  text: z.string(),
  /** The due time that this contact answered, if one had passed or fell on its day. */
  dueAt: z.string().nullable(),
});
export type FollowUp = z.infer<typeof followUpSchema>;

const MAX_TAGS = 20;
const MAX_CO_MANAGERS = 20;

const distinct = (values: string[]): string[] => [...new Set(values)];

/** What a person types about a customer. An empty text is stored as null. */
export const customerFields = z.object({
  name: requiredText(120),
  org: text(160).nullish(),
  title: text(120).nullish(),
  phone: text(60).nullish(),
  email: text(254)
    .transform(value => value || null)
    .pipe(email.nullable())
    .nullish(),
  addressText: text(400).nullish(),
  tags: z.array(requiredText(40)).max(MAX_TAGS).overwrite(distinct).optional(),
  managerIds: z.array(id).max(MAX_CO_MANAGERS).overwrite(distinct).optional(),
  nextFollowUpAt: instant.nullish(),
  cadence: cadenceSchema.nullish(),
});
export type CustomerFields = z.output<typeof customerFields>;
