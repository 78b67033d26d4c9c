import {dateAt, MINUTE} from '../time';
import type {Reminder} from './reminder';

export const AGENDA_SECTIONS = ['overdue', 'today', 'upcoming'] as const;
export type AgendaSection = (typeof AGENDA_SECTIONS)[number];

export interface AgendaEntry extends Reminder {
  /** Overdue is from an earlier day, so an approval asked for an hour ago is still today's. */
  section: AgendaSection;
  due: boolean;
}

const minuteOf = (at: number): number => Math.floor(at / MINUTE);

/** The standing reminders in order of time, each placed as a person in `zone` sees it at `now`. */
export function agendaOf(reminders: readonly Reminder[], now: number, zone: string): AgendaEntry[] {
  const today = dateAt(now, zone);
  return reminders
    .filter(({lapsesAt}) => !lapsesAt || Date.parse(lapsesAt) > now)
    .map((reminder): AgendaEntry => {
      const at = Date.parse(reminder.fireAt);
      const date = dateAt(at, zone);
      return {
        ...reminder,
        section: date < today ? 'overdue' : date === today ? 'today' : 'upcoming',
        due: minuteOf(at) <= minuteOf(now),
      };
    })
    .sort((a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt));
}
