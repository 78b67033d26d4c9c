import {z} from 'zod';
import {date} from '../../api/fields';
import {refusals} from '../../api/refusal';
import {DATE_KINDS, type CalendarEntry} from '../rule';

export const MAX_CALENDAR_BYTES = 1024 * 1024;
/** The most dates that one file may cover, and that one import may set. */
export const MAX_CALENDAR_DATES = 2000;

/** One event of a calendar file, or one occurrence of a repeating event. */
const importEntrySchema = z.object({
  name: z.string(),
  from: date,
  /** Included. */
  to: date,
  /** Its dates outside closed months. */
  dates: z.array(date),
  /** Null leaves it out. */
  kind: z.enum(DATE_KINDS).nullable(),
  /** Why it is proposed to be left out. */
  doubt: z.enum(['partDay', 'observance', 'long']).nullable(),
  closedMonths: z.array(z.string()),
});
export type ImportEntry = z.infer<typeof importEntrySchema>;

export const calendarPreviewSchema = z.object({
  /** By date, with those of earlier years last. */
  entries: z.array(importEntrySchema),
  /** The dates over which repeating events were expanded. Null if none repeats. */
  repeatsOver: z.object({from: date, to: date}).nullable(),
  cancelledCount: z.int(),
  /** The names of events whose dates or repetition cannot be used. */
  unusable: z.array(z.string()),
});
export type CalendarPreview = z.infer<typeof calendarPreviewSchema>;

/** One entry a date. Where entries overlap the shorter wins, and of equal ones the working date. */
export function datesToImport(entries: readonly ImportEntry[]): CalendarEntry[] {
  const rank = (entry: ImportEntry): number =>
    Date.parse(entry.to) - Date.parse(entry.from) + Number(entry.kind !== 'workday');
  const chosen = new Map<string, CalendarEntry>();
  for (const {dates, kind, name} of [...entries].sort((a, b) => rank(a) - rank(b))) {
    for (const day of dates) {
      if (kind && !chosen.has(day)) {
        chosen.set(day, {date: day, kind, name});
      }
    }
  }
  return [...chosen.values()].sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
}

export const calendarRefusals = refusals({
  notACalendar: {
    status: 400,
    en: 'That is not a complete calendar file. Export the calendar as .ics and try again.',
    zh: '这不是完整的日历文件。请将日历导出为 .ics 后重试。',
  },
  calendarEncoding: {
    status: 400,
    en: 'The file is not UTF-8 text. Export the calendar as .ics again, or save it as UTF-8.',
    zh: '文件不是 UTF-8 文本。请重新导出 .ics，或另存为 UTF-8 编码。',
  },
  calendarTooFull: {
    status: 413,
    en: 'That calendar covers more than {limit} dates or repeats too often. Export only its holidays.',
    zh: '该日历超过 {limit} 个日期或重复过于频繁，请只导出节假日。',
  },
});
