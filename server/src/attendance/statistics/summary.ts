import {
  totalsOf,
  trendShareOf,
  type Day,
  type Stay,
  type TeamRow,
  type TrendShare,
} from '@workplace/core/attendance';
import {isServed} from './batches';

/** All that the team's screens say about one person in a range of dates. */
export interface Summary extends Pick<TeamRow, 'left' | 'rules' | 'totals'> {
  /** Whether any of the days is part of the person's time at the company. */
  served: boolean;
  /** Punches that wait for a closed month to reopen. */
  heldPunches: number;
  /** One for each date. */
  trend: TrendShare[];
}

export function summarise(stays: readonly Stay[], days: readonly Day[]): Summary {
  const served = days.filter(day => isServed(stays, day));
  const rules = new Map<string, string>();
  let heldPunches = 0;
  for (const {workDate, punches} of served) {
    if (workDate.ruleId && workDate.version) {
      rules.set(workDate.ruleId, workDate.version.name);
    }
    heldPunches += punches.filter(one => one.role === 'held').length;
  }
  return {
    served: served.length > 0,
    left: stays.every(stay => stay.leftAt !== null),
    rules: [...rules].map(([id, name]) => ({id, name})),
    totals: totalsOf(days),
    heldPunches,
    trend: days.map(trendShareOf),
  };
}
