import moment from 'moment-timezone';
import {MINUTE, toIso} from './dates';

export const ZONE_DATA_VERSION = moment.tz.dataVersion;

export const isTimeZone = (name: string): boolean =>
  /^[A-Za-z][\w+/-]{1,63}$/.test(name) && Boolean(moment.tz.zone(name)?.untils);

/**
 * The instant at which the clocks of `zone` show `time` on `date`. A time that a clock change skips
 * moves forward by the gap; a time that happens twice is the first.
 */
export function instantAt(date: string, time: string, zone: string): number {
  const asIfUtc = Date.parse(`${date}T${time}Z`);
  return asIfUtc + (moment.tz.zone(zone)?.parse(asIfUtc) ?? 0) * MINUTE;
}

/** `YYYY-MM-DDTHH:mm:ss` as the clocks of `zone` show it. */
export function wallClock(at: number, zone: string): string {
  const minutesBehindUtc = moment.tz.zone(zone)?.utcOffset(at) ?? 0;
  return toIso(at - minutesBehindUtc * MINUTE).slice(0, 19);
}

export const dateAt = (at: number, zone: string): string => wallClock(at, zone).slice(0, 10);

/** `HH:mm` */
export const timeAt = (at: number, zone: string): string => wallClock(at, zone).slice(11, 16);
