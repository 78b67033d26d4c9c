import {z} from 'zod';
import {id} from '../api/fields';
import type {Reminder} from '../home/reminder';
import type {Customer} from './customer';

/** A customer that has a next time. */
export type Planned = Customer & {nextFollowUpAt: string};

export const isPlanned = (customer: Customer): customer is Planned =>
  customer.status === 'active' && customer.nextFollowUpAt !== null;

export const soonestFirst = (a: Planned, b: Planned): number =>
  Date.parse(a.nextFollowUpAt) - Date.parse(b.nextFollowUpAt) || (a.id < b.id ? -1 : 1);

export const dueFollowUpSchema = z.object({
  customerId: id,
  name: z.string(),
  org: z.string().nullable(),
  phone: z.string().nullable(),
  nextFollowUpAt: z.string(),
  lastNote: z.string().nullable(),
});
export type DueFollowUp = z.infer<typeof dueFollowUpSchema>;

export const reminderOf = (due: DueFollowUp): Reminder => ({
  id: `followUp:${due.customerId}`,
  kind: 'followUp',
  refId: due.customerId,
  fireAt: due.nextFollowUpAt,
  title: due.name,
  detail: due.lastNote ?? due.org ?? '',
  link: `customers/${due.customerId}`,
});
