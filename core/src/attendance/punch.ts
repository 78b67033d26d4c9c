import {z} from 'zod';
import {id, instant, mediaUrl, text} from '../api/fields';
import {MINUTE} from '../time/dates';
import {latitude, longitude} from './rule';

export const PUNCH_KINDS = ['in', 'field', 'out'] as const;
export type PunchKind = (typeof PUNCH_KINDS)[number];

export const PUNCH_STATUSES = ['normal', 'late', 'early', 'outside'] as const;
export type PunchStatus = (typeof PUNCH_STATUSES)[number];

/** `added` marks a punch that an admin entered for the member. */
export const PUNCH_FLAGS = [
  'offline',
  'clock',
  'accuracy',
  'mocked',
  'correction',
  'added',
  'afterClose',
] as const;
export type PunchFlag = (typeof PUNCH_FLAGS)[number];

export const CLOCK_TOLERANCE_MS = 3 * MINUTE;
export const POOR_ACCURACY_M = 200;
export const MAX_PUNCH_NOTE = 1000;

export const punchInputSchema = z.object({
  id: id.optional(),
  kind: z.enum(PUNCH_KINDS),
  lat: latitude,
  lng: longitude,
  accuracyM: z.number().min(0).max(1e8),
  deviceTime: instant,
  /** Set when the punch waited in the phone's queue. */
  offline: z.boolean().nullish(),
  mocked: z.boolean().nullish(),
  /** Set when the phone's clock was over 3 minutes behind the latest server time it had seen. */
  clockBehind: z.boolean().nullish(),
  note: text(MAX_PUNCH_NOTE).nullish(),
  photoUrl: mediaUrl.nullish(),
});
export type PunchInput = z.infer<typeof punchInputSchema>;

/** A punch as it was recorded. It never changes. */
export const recordedPunchSchema = z.object({
  id,
  userId: id,
  companyId: id,
  kind: z.enum(PUNCH_KINDS),
  /** The time at which it counts. */
  at: z.string(),
  /** Corrections and added punches have no position. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  deviceTime: z.string(),
  serverTime: z.string().nullable(),
  flags: z.array(z.enum(PUNCH_FLAGS)),
  note: z.string().nullable(),
  photoUrl: z.string().nullable(),
  syncState: z.enum(['pending', 'synced']),
  /** The closing that it arrived after. It counts once that month is reopened. */
  closureId: id.nullable(),
  /** The approver of a correction, or the admin who added it. */
  enteredBy: id.nullable(),
});
export type RecordedPunch = z.infer<typeof recordedPunchSchema>;

export const punchSchema = recordedPunchSchema.extend({
  workDate: z.string(),
  status: z.enum(PUNCH_STATUSES),
  inFence: z.boolean(),
  /** False once set aside, and while it waits for a closed month to reopen. */
  counted: z.boolean(),
});
export type Punch = z.infer<typeof punchSchema>;

/** The time at which a punch counts, and its flags, when it reaches the server at `now`. */
export function stampPunch(input: PunchInput, now: number): {at: number; flags: PunchFlag[]} {
  const deviceTime = Date.parse(input.deviceTime);
  const ahead = deviceTime - now;
  const untrusted = (input.offline ? ahead : Math.abs(ahead)) > CLOCK_TOLERANCE_MS;
  const raised: Partial<Record<PunchFlag, boolean | null>> = {
    offline: input.offline,
    clock: untrusted || input.clockBehind,
    accuracy: input.accuracyM > POOR_ACCURACY_M,
    mocked: input.mocked,
  };
  return {
    at: input.offline && !untrusted ? deviceTime : now,
    flags: PUNCH_FLAGS.filter(flag => raised[flag]),
  };
}
