import {z} from 'zod';

export const REMINDER_KINDS = ['followUp', 'reportDue', 'task', 'approval'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** Something that waits for a person. Reminders are derived from records when read, never stored. */
export const reminderSchema = z.object({
  id: z.string(),
  kind: z.enum(REMINDER_KINDS),
  refId: z.string(),
  /** When it is, or became, due. */
  fireAt: z.string(),
  /** When it ends by itself, if it does. A device without a network drops it then. */
  lapsesAt: z.string().optional(),
  title: z.string(),
  detail: z.string(),
  /** The screen that deals with it, such as `tasks/<id>`. */
  link: z.string(),
});
export type Reminder = z.infer<typeof reminderSchema>;
