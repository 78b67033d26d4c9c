import {useMemo} from 'react';
import {keepPreviousData, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {rulesApi} from '@workplace/core/attendance';
import {
  agendaOf,
  homeApi,
  UPCOMING_DAYS,
  type AgendaEntry,
  type Reminder,
} from '@workplace/core/home';
import {DAY, MINUTE} from '@workplace/core/time';
import {useNow} from 'lib/useNow';
import {useZone} from 'store';
import {queryClient} from './api/cache';
import {fetchAll, STORED, useReply} from './api/queries';
import {useFollowUpReminders, useOwnCustomers} from './customers';
import {useMembers} from './members';

/** Some reminders lapse with no event, as a daily report's does when its day is over. */
const REREAD_MS = 10 * MINUTE;

/** Every reminder up to next week but the follow-ups, which the device derives from its customers. */
export const useServerReminders = (): UseQueryResult<Reminder[]> =>
  useQuery({
    // The server words the reminders.
    queryKey: ['home', 'todo', useTranslation().i18n.language],
    queryFn: () => fetchAll(homeApi.todo, {query: {upcoming: 'true', except: 'followUp'}}),
    placeholderData: keepPreviousData,
    refetchInterval: REREAD_MS,
    ...STORED,
  });

export interface Agenda {
  /** Undefined while nothing is known to be due and something is still unknown. */
  entries: AgendaEntry[] | undefined;
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & {refetch(): Promise<void>};
}

/** Home draws on many queries, and pulling it down should renew them all. */
const refetch = (): Promise<void> =>
  queryClient.refetchQueries({type: 'active', predicate: ({meta}) => meta?.stored === true});

/** Every reminder up to next week. Each falls due at its minute, with or without a network. */
export function useAgenda(): Agenda {
  const now = useNow();
  const zone = useZone();
  const others = useServerReminders();
  const {customers, query: own} = useOwnCustomers();
  const followUps = useFollowUpReminders();
  const known = Boolean(others.data && customers);
  const entries = useMemo(() => {
    const until = now + UPCOMING_DAYS * DAY;
    const near = followUps.filter(({fireAt}) => Date.parse(fireAt) <= until);
    const all = agendaOf([...near, ...(others.data ?? [])], now, zone);
    return known || all.some(entry => entry.due) ? all : undefined;
  }, [followUps, others.data, known, now, zone]);
  const error = others.error ?? own.error;
  return {entries, query: {error, isFetching: others.isFetching || own.isFetching, refetch}};
}

export const useDueCount = (): number =>
  useAgenda().entries?.filter(entry => entry.due).length ?? 0;

/** Which of a new company's first steps are done, once that is known. For admins. */
export function useSetupSteps(): {rule: boolean; invite: boolean} | undefined {
  const {data: rules} = useReply('attendance', rulesApi.list, {}, {stored: true});
  const {data: members} = useMembers();
  return rules && members && {rule: rules.items.length > 0, invite: members.length > 1};
}
