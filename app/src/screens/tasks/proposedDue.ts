import {addDays, dateAt, instantAt, toIso} from '@workplace/core/time';

/** Tomorrow at the end of an office day. */
export const proposedDue = (zone: string): string =>
  toIso(instantAt(addDays(dateAt(Date.now(), zone), 1), '18:00', zone));
