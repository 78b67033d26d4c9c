import {periodAround, type ReportPeriod} from '@workplace/core/reports';
import {monthOf} from '@workplace/core/time';
import {formatDate, formatDay, formatMonth} from 'lib/format';

export function formatPeriod({type, periodStart}: ReportPeriod): string {
  const {from, to} = periodAround(type, periodStart);
  return {
    daily: formatDay(from),
    weekly: `${formatDate(from)} – ${formatDate(to)}`,
    monthly: formatMonth(monthOf(from)),
  }[type];
}
