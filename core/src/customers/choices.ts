import {addDays, dateAt, HOUR, instantAt, MINUTE, timeAt, toIso, weekdayOf} from '../time';
import {MORNING} from './plan';

export const QUICK_CHOICES = ['inAnHour', 'tomorrowMorning', 'nextMonday', 'inAWeek'] as const;
export type QuickChoice = (typeof QUICK_CHOICES)[number];

/** The instant that a quick choice means, on a whole minute. */
export function quickTime(choice: QuickChoice, now: number, zone: string): string {
  const today = dateAt(now, zone);
  const inDays = (days: number, time: string): string =>
    toIso(instantAt(addDays(today, days), time, zone));
  switch (choice) {
    case 'inAnHour':
      return toIso(now - (now % MINUTE) + HOUR);
    case 'tomorrowMorning':
      return inDays(1, MORNING);
    case 'nextMonday':
      return inDays(8 - weekdayOf(today), MORNING);
    case 'inAWeek':
      return inDays(7, timeAt(now, zone));
  }
}
