// Believable punches, for the sample company and the benchmarks.
import type {Insertable} from 'kysely';
import type {Position, PunchKind} from '@workplace/core/attendance';
import {HOUR, MINUTE} from '@workplace/core/time';
import type {Tables} from '../db/schema';
import type {Dice} from './dice';

export type NewPunch = Insertable<Tables['punches']>;

/** One person's nine-hour shift. */
export interface Workday {
  companyId: string;
  userId: string;
  site: Position;
  start: number;
  /** From 0 up to 1. It decides what kind of day this is. */
  luck: number;
  /** The width of the window in which each punch falls. */
  spreadMin: number;
  lateMin?: number;
  earlyMin?: number;
}

/** With less luck than this, the day is one of leave, which the caller records. */
export const ON_LEAVE = 0.04;
const ABSENT = 0.05;
export const FORGOT_OUT = 0.07;
const LUNCH_OUT = 0.93;

/** A punch some hours into the shift. One in 50 is far from the site, and one in 50 made offline. */
export function punchOf({roll, id}: Dice, day: Workday, kind: PunchKind, hours: number): NewPunch {
  const at = Math.round(day.start + hours * HOUR + (roll() - 0.5) * day.spreadMin * MINUTE);
  const lat = day.site.lat + (roll() < 0.02 ? 0.01 : roll() / 1000);
  return {
    id: id(),
    companyId: day.companyId,
    userId: day.userId,
    kind,
    at,
    lat,
    lng: day.site.lng + roll() / 1000,
    accuracyM: 12,
    deviceTime: at,
    serverTime: at,
    flags: roll() < 0.02 ? 'offline' : '',
  };
}

/** Mostly an in and an out; sometimes nothing, a lunch out or a forgotten out. */
export function punchesOfDay(random: Dice, day: Workday): NewPunch[] {
  const {luck, lateMin = 0, earlyMin = 0} = day;
  const all: [made: boolean, kind: PunchKind, hours: number][] = [
    [luck > ABSENT, 'in', lateMin / 60 - 0.05],
    [luck > LUNCH_OUT, 'out', 3],
    [luck > LUNCH_OUT, 'in', 4],
    [luck > FORGOT_OUT, 'out', 9.2 - earlyMin / 60],
  ];
  return all.filter(([made]) => made).map(([, kind, hours]) => punchOf(random, day, kind, hours));
}
