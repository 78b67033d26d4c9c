import {z} from 'zod';
import {byId, id, instant, nothing, pageOf, paging, text} from '../api/fields';
import {routes} from '../api/route';
import {customerFields, customerSchema, followUpSchema, METHODS, SCOPES} from './customer';

export const CUSTOMER_LISTS = ['mine', 'company', 'reserve'] as const;
export type CustomerList = (typeof CUSTOMER_LISTS)[number];

export const CUSTOMER_FILTERS = ['due', 'unplanned', 'cold'] as const;
export type CustomerFilter = (typeof CUSTOMER_FILTERS)[number];

/** How many of a user's own customers, and how many log entries of each, a device keeps. */
export const MAX_ON_DEVICE = 2000;
export const RECENT_LOG = 10;
/** How many customers one call reads or assigns. */
export const MAX_AT_ONCE = 200;

const ids = z.array(id).min(1).max(MAX_AT_ONCE);
const allowDuplicate = z.boolean().optional();

/** A write that may wait in the send queue: `id` makes a repeat harmless, `at` says when it was made. */
const queued = {id: id.optional(), at: instant.optional()};

const copySchema = z.object({customer: customerSchema, log: z.array(followUpSchema)});
export type CustomerCopy = z.infer<typeof copySchema>;

const onOne = {access: 'user', params: byId, reply: customerSchema} as const;

export const customersApi = routes({
  create: {
    method: 'POST',
    path: '/customers',
    access: 'user',
    summary:
      'Add a customer. An admin may give a company customer to `ownerId`, or with null to nobody',
    body: customerFields.extend({
      id: id.optional(),
      scope: z.enum(SCOPES).default('personal'),
      ownerId: id.nullish(),
      allowDuplicate,
    }),
    reply: customerSchema,
  },
  list: {
    method: 'GET',
    path: '/customers',
    access: 'user',
    summary: 'Customers by name, or those whose name, organisation, phone or tags match `q`',
    query: z.object({
      list: z.enum(CUSTOMER_LISTS).default('mine'),
      q: text(100).optional(),
      filter: z.enum(CUSTOMER_FILTERS).optional(),
      ...paging,
    }),
    reply: pageOf(customerSchema),
  },
  own: {
    method: 'GET',
    path: '/customers/own',
    access: 'user',
    summary: 'The version of each customer that the caller holds or is reminded of, by id',
    reply: z.object({versions: z.record(z.string(), z.int()), complete: z.boolean()}),
  },
  copies: {
    method: 'POST',
    path: '/customers/copies',
    access: 'user',
    summary: 'Read several customers with their recent logs. Hidden ones are left out',
    body: z.object({ids}),
    reply: z.object({items: z.array(copySchema)}),
  },
  get: {...onOne, method: 'GET', path: '/customers/:id', summary: 'One customer'},
  update: {
    ...onOne,
    method: 'PATCH',
    path: '/customers/:id',
    summary: 'Change the fields that are sent, and no others',
    body: customerFields.partial().extend({allowDuplicate}),
  },
  remove: {
    ...onOne,
    method: 'DELETE',
    path: '/customers/:id',
    summary: 'Permanently delete a reserved customer and its log',
  },
  reserve: {...onOne, method: 'POST', path: '/customers/:id/reserve', summary: 'Move to reserve'},
  restore: {
    ...onOne,
    method: 'POST',
    path: '/customers/:id/restore',
    summary: 'Restore from reserve',
  },
  assign: {
    ...onOne,
    method: 'POST',
    path: '/customers/:id/assign',
    access: 'admin',
    summary: 'Give a company customer to a member, or with null to nobody',
    body: z.object({ownerId: id.nullable()}),
  },
  assignMany: {
    method: 'POST',
    path: '/customers/assign',
    access: 'admin',
    summary: 'Assign several company customers: all of them or none',
    body: z.object({ids, ownerId: id.nullable()}),
    reply: nothing,
  },
  snooze: {
    ...onOne,
    method: 'POST',
    path: '/customers/:id/snooze',
    summary: 'Move the reminder, unless the customer was contacted or replanned after `at`',
    body: z.object({...queued, until: instant}),
  },
  plan: {
    ...onOne,
    method: 'POST',
    path: '/customers/:id/next-time',
    summary: 'Set or remove the next follow-up time, unless it was replanned after `at`',
    body: z.object({...queued, nextFollowUpAt: instant.nullable()}),
  },
  log: {
    method: 'POST',
    path: '/follow-ups',
    access: 'user',
    summary: 'Log a contact, and optionally set the next time',
    body: z.object({
      ...queued,
      customerId: id,
      method: z.enum(METHODS),
      text: text(4000).default(''),
      nextFollowUpAt: instant.nullish(),
    }),
    reply: followUpSchema.extend({customer: customerSchema}),
  },
  followUps: {
    method: 'GET',
    path: '/follow-ups',
    access: 'user',
    summary: "A customer's log, newest first",
    query: z.object({customerId: id, ...paging}),
    reply: pageOf(followUpSchema),
  },
});
