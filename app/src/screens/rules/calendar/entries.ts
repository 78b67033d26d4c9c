import type {CalendarEntry, RuleDetail} from '@workplace/core/attendance';
import type {IconName} from 'components/Icon';
import type {Tone} from 'theme';

export interface ShownEntry extends CalendarEntry {
  /** Set on the default rule, and not on this one. */
  inherited: boolean;
}

export const KIND_LOOKS: Record<CalendarEntry['kind'], {tone: Tone; icon: IconName}> = {
  holiday: {tone: 'good', icon: 'flag-outline'},
  workday: {tone: 'warn', icon: 'briefcase-outline'},
};

/** The dates that hold for a rule, in order: its own, and the default rule's where it has none. */
export function calendarOf(rule: RuleDetail, rules: readonly RuleDetail[]): ShownEntry[] {
  const company = rules.find(one => one.isDefault)?.dates ?? [];
  const entries = [
    ...company.map(entry => ({...entry, inherited: true})),
    ...rule.dates.map(entry => ({...entry, inherited: false})),
  ];
  return [...new Map(entries.map(entry => [entry.date, entry])).values()].sort(
    (a, b) => Date.parse(a.date) - Date.parse(b.date),
  );
}
