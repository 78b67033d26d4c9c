import path from 'node:path';
import {
  calendarRefusals,
  MAX_CALENDAR_DATES,
  type CalendarPreview,
} from '@workplace/core/attendance';
import {askerOf} from '../../../otherProcess';
import type {Question} from './calendarReader';

/** What an .ics file proposes. */
export const readCalendar = askerOf<Question, CalendarPreview>(
  path.join(import.meta.dirname, 'calendarReader'),
  () => calendarRefusals.calendarTooFull({limit: MAX_CALENDAR_DATES}),
);
