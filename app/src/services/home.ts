import {useMemo} from 'react';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {rulesApi} from '@workplace/core/attendance';
import {agendaOf, homeApi, type AgendaEntry, type Reminder} from '@workplace/core/home';
import {MINUTE} from '@workplace/core/time';
import {useNow} from 'lib/useNow';
import {currentLanguage} from 'locales';
import {useZone} from 'store';
import {fetchAll, STORED, useReply} from './api/queries';
import {useMembers} from './members';

/** Some reminders lapse with no event, as a daily report's does when its day is over. */
const REREAD_MS = 10 * MINUTE;

export interface Agenda {
  /** Undefined until the server's reminders are known. */
  entries: AgendaEntry[] | undefined;
  query: UseQueryResult<Reminder[]>;
}

/** Every reminder up to next week. Each falls due at its minute, with or without a network. */
export function useAgenda(): Agenda {
  const now = useNow();
  const zone = useZone();
  const query = useQuery({
    // The server words the reminders.
    queryKey: ['home', 'todo', currentLanguage()],
    queryFn: () => fetchAll(homeApi.todo, {query: {upcoming: 'true'}}),
    refetchInterval: REREAD_MS,
    ...STORED,
  });
  const entries = useMemo(
    () => query.data && agendaOf(query.data, now, zone),
    [query.data, now, zone],
  );
  return {entries, query};
}

export const useDueCount = (): number =>
  useAgenda().entries?.filter(entry => entry.due).length ?? 0;

/** Which of a new company's first steps are done, once that is known. For admins. */
export function useSetupSteps(): {rule: boolean; invite: boolean} | undefined {
  const {data: rules} = useReply('attendance', rulesApi.list, {}, {stored: true});
  const {data: members} = useMembers();
  return rules && members && {rule: rules.items.length > 0, invite: members.length > 1};
}
