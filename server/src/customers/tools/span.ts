import {addDays, instantAt, type DateRange} from '@workplace/core/time';

/** From the first instant of the range up to, and not including, the first after it. */
export const instantsOf = ({from, to}: DateRange, zone: string): [number, number] => [
  instantAt(from, '00:00', zone),
  instantAt(addDays(to, 1), '00:00', zone),
];
