// What the judge returns.
import {z} from 'zod';
import {EXCEPTIONS, type Absence, type Exception, type PunchFact} from './facts';
import type {Nearness} from './fence';
import type {PunchStatus} from './punch';
import type {Span} from './spans';
import type {WorkDate} from './workDate';

/** The part that a punch plays in its day. `held` waits for a closed month to reopen. */
export type PunchRole = 'opens' | 'closes' | 'repeat' | 'unpaired' | 'visit' | 'setAside' | 'held';

export interface JudgedPunch<P extends PunchFact = PunchFact> {
  punch: P;
  role: PunchRole;
  status: PunchStatus;
  inFence: boolean;
  onTrip: boolean;
  nearest: Nearness | null;
}

export const counts = ({role}: JudgedPunch): boolean => role !== 'setAside' && role !== 'held';

export const daySchema = z.object({
  date: z.string(),
  due: z.boolean(),
  /** Whether nothing made from now on can change the day. */
  over: z.boolean(),
  /** Whether any punch counts. */
  attended: z.boolean(),
  fieldDay: z.boolean(),
  exceptions: z.array(z.enum(EXCEPTIONS)),
  /** Exceptions that an admin excused; they are left out of `exceptions` and of the minutes. */
  excused: z.array(z.enum(EXCEPTIONS)),
  workedMin: z.int(),
  expectedMin: z.int(),
  lateMin: z.int(),
  earlyMin: z.int(),
  leaveMin: z.int(),
  tripMin: z.int(),
  shortMin: z.int(),
  overtimeMin: z.int(),
});
export type DayFigures = z.infer<typeof daySchema>;

/** Why an exception holds. `at` is the time of the punch that causes it. */
export type Reason = {excused: boolean} & (
  | {exception: 'late' | 'early'; punchId: string; at: number; due: number; minutes: number}
  | {exception: 'outside'; punchId: string; at: number; nearest: Nearness}
  | {exception: 'missingIn' | 'missingOut'; punchId: string; at: number}
  | {exception: Extract<Exception, 'absent'>}
);

export interface Cover {
  absence: Absence;
  /** The working time that it excuses on this day. */
  minutes: number;
  setAside: boolean;
}

export interface Day<P extends PunchFact = PunchFact> extends DayFigures {
  workDate: WorkDate;
  /** The shift after leave and trips. Null on a day that is not due or is wholly excused. */
  expected: Span | null;
  /** The trail: every punch of the work date, in order of time. */
  punches: JudgedPunch<P>[];
  stretches: Span[];
  covers: Cover[];
  reasons: Reason[];
  /** When the stretch began that a clock-out now would close. */
  openSince: number | null;
}
