import {calendarRefusals} from '@workplace/core/attendance';
import {isTimeZone} from '@workplace/core/time';
import {ICAL, type Component} from './ical';
import {linesOf} from './lines';

/** A VEVENT with its dates as written: `YYYY-MM-DD`, or that with `THH:mm:ss` and perhaps `Z`. */
export interface CalendarEvent {
  uid: string | undefined;
  name: string;
  description: string;
  cancelled: boolean;
  /** The zone in which its UTC times are read. */
  zone: string;
  start: string | undefined;
  end: string | undefined;
  duration: string | undefined;
  /** The occurrence of a repeating event that this one stands in for. */
  recurrenceId: string | undefined;
  rules: Record<string, unknown>[];
  extraDates: string[];
  exceptDates: string[];
}

function parseCalendars(lines: readonly string[]): Component[] {
  try {
    const parsed = ICAL.parse(lines.join('\n')) as unknown[];
    const roots = (typeof parsed[0] === 'string' ? [parsed] : parsed) as unknown[][];
    return roots.map(root => new ICAL.Component(root)).filter(root => root.name === 'vcalendar');
  } catch {
    return [];
  }
}

/** A property's values in jCal form, which ical.js has not yet tied to any zone. */
const valuesOf = (component: Component, name: string): unknown[] =>
  component.getAllProperties(name).flatMap(property => (property.toJSON() as unknown[]).slice(3));

/** A period counts by its start. */
const textsOf = (component: Component, name: string): string[] =>
  valuesOf(component, name).map(value => String(Array.isArray(value) ? value[0] : value));

function toEvent(event: Component, calendarZone: string): CalendarEvent {
  const text = (name: string): string | undefined => textsOf(event, name)[0];
  const ownZone = String(event.getFirstProperty('dtstart')?.getParameter('tzid') ?? '');
  return {
    uid: text('uid'),
    name: text('summary') ?? '',
    description: text('description') ?? '',
    cancelled: text('status')?.toUpperCase() === 'CANCELLED',
    zone: isTimeZone(ownZone) ? ownZone : calendarZone,
    start: text('dtstart'),
    end: text('dtend'),
    duration: text('duration'),
    recurrenceId: text('recurrence-id'),
    rules: valuesOf(event, 'rrule') as Record<string, unknown>[],
    extraDates: textsOf(event, 'rdate'),
    exceptDates: textsOf(event, 'exdate'),
  };
}

/** Only events are read, so the dates that define a time zone are never taken for holidays. */
export function readEvents(bytes: Buffer, ruleZone: string): CalendarEvent[] {
  const calendars = parseCalendars(linesOf(bytes));
  if (calendars.length === 0) {
    throw calendarRefusals.notACalendar();
  }
  return calendars.flatMap(calendar => {
    const zone = textsOf(calendar, 'x-wr-timezone').find(isTimeZone) ?? ruleZone;
    return calendar.getAllSubcomponents('vevent').map(event => toEvent(event, zone));
  });
}
