// Dates as people and spreadsheets write them. None is guessed: 03/04/2026 is in March or April.
import moment from 'moment';
import {date, instant} from '@workplace/core';
import {MORNING} from '@workplace/core/customers';
import {DAY, instantAt, MINUTE, toIso} from '@workplace/core/time';

/** Where the year, the month and the day stand. */
const ORDERS = {dayFirst: [2, 1, 0], monthFirst: [2, 0, 1], yearFirst: [0, 1, 2]};
export type DateOrder = keyof typeof ORDERS;

const DATE_AND_TIME = /^(.{6,30}?)(?:,?[ T](\d\d?:\d\d)(?::\d\d)?(\s?[ap]m)?)?$/i;
const WITH_MONTH_NAME = ['D MMM YYYY', 'MMM D YYYY', 'D MMMM YYYY', 'MMMM D YYYY', 'D MMM YY'];
/** A date cell that has lost its format shows the days since this one. */
const SERIAL_START = Date.UTC(1899, 11, 30);
const SERIAL = /^[45]\d{4}(?:[.,]\d+)?$/;
const DATE_SHAPE = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;

const partsOf = (text: string): string[] =>
  (DATE_AND_TIME.exec(text)?.[1] ?? '').split(/[-/., 年月日]+/).filter(Boolean);

/** Each date that three numbers can mean. A slip such as 31/04/26 is one, or it would prove 2031. */
function readingsOf(parts: string[]): Map<DateOrder, string> {
  const readings = new Map<DateOrder, string>();
  for (const order of parts.length === 3 ? (Object.keys(ORDERS) as DateOrder[]) : []) {
    const [year = '', month = '', day = ''] = ORDERS[order].map(place => parts[place]);
    const reading = `${year.length === 2 ? `20${year}` : year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
    if (DATE_SHAPE.test(reading)) {
      readings.set(order, reading);
    }
  }
  return readings;
}

/** The one order that fits all of a file's dates, as 21/03/2026 settles it for 03/04/2026. */
export function orderOf(texts: readonly string[]): DateOrder | undefined {
  const telling = [...new Set(texts)]
    .map(partsOf)
    .filter(([first = '']) => first.length <= 2)
    .map(readingsOf)
    .filter(readings => readings.size > 0);
  const fitting = (Object.keys(ORDERS) as DateOrder[]).filter(order =>
    telling.every(readings => readings.has(order)),
  );
  return fitting.length === 1 ? fitting[0] : undefined;
}

function dayOf(parts: string[], order: DateOrder | undefined): string | undefined {
  const readings = readingsOf(parts);
  if (readings.size === 0) {
    const words = parts.join(' ').replace(/\b0(?=\d\b)/g, '');
    return date.safeParse(moment.utc(words, WITH_MONTH_NAME, true).format('YYYY-MM-DD')).data;
  }
  const [only, other] = new Set(readings.values());
  return date.safeParse(other ? order && readings.get(order) : only).data;
}

function fromSerial(text: string): string {
  const minutes = Math.round((Number(text.replace(',', '.')) * DAY) / MINUTE);
  return toIso(SERIAL_START + minutes * MINUTE)
    .slice(0, 16)
    .replace('T00:00', '');
}

/** Null unless it can be read in just one way, by itself or in the file's `order`. */
export function instantOf(written: string, zone: string, order?: DateOrder): string | null {
  const text = SERIAL.test(written) ? fromSerial(written) : written;
  const [, , time = MORNING, half] = DATE_AND_TIME.exec(text) ?? [];
  const on = dayOf(partsOf(text), order);
  const at = moment.utc(
    time.padStart(5, '0') + (half?.trim() ?? ''),
    half ? 'hh:mma' : 'HH:mm',
    true,
  );
  if (on && at.isValid() && !time.startsWith('24')) {
    return toIso(instantAt(on, at.format('HH:mm'), zone));
  }
  return instant.safeParse(text).success ? toIso(Date.parse(text)) : null;
}
