import type {Cadence} from '@workplace/core/customers';
import {DAY, HOUR, MINUTE} from '@workplace/core/time';
import {formatDuration, formatMoment} from 'lib/format';
import {t} from 'locales';

/** `3 days overdue`, in the largest unit that has passed. */
export function formatOverdue(dueAt: string, now: number): string {
  const late = now - Date.parse(dueAt);
  if (late >= DAY) {
    return t('customers.overdue.days', {count: Math.floor(late / DAY)});
  }
  const minutes = Math.floor((late >= HOUR ? late - (late % HOUR) : late) / MINUTE);
  return minutes > 0
    ? t('customers.overdue.by', {duration: formatDuration(minutes)})
    : t('customers.overdue.now');
}

export const formatCadence = ({every, unit}: Cadence): string =>
  every === 1
    ? t(`customers.cadence.each.${unit}`)
    : t(`customers.cadence.every.${unit}`, {count: every});

/** A sentence on what a next time will mean. */
export function formatOutcome(next: string | null | undefined, zone: string): string {
  if (!next) {
    return t('customers.next.willBeNone');
  }
  const when = formatMoment(next, zone);
  return t(Date.parse(next) > Date.now() ? 'customers.next.willBe' : 'customers.next.willBeDue', {
    when,
  });
}
