import {useQuery, type InfiniteData, type UseQueryResult} from '@tanstack/react-query';
import type {Page, ReplyOf} from '@workplace/core';
import {
  statisticsApi,
  type FlaggedPunch,
  type MonthStatus,
  type ReviewFlag,
  type ReviewState,
  type TeamRow,
  type TodayGroup,
  type TodayRow,
} from '@workplace/core/attendance';
import {MINUTE, SECOND, type DateRange} from '@workplace/core/time';
import {queryClient} from './api/cache';
import {call} from './api/client';
import {fetchAll, usePages, useReply, write, type Pages, type QueryOptions} from './api/queries';

/** A punch tells only its own maker, so a live view has to ask again. */
const live = (watching: boolean): QueryOptions => ({
  enabled: watching,
  refetchInterval: 20 * SECOND,
});

/** These cover the whole company, so a change made on another screen is only read on coming back. */
const whileWatched = (watching: boolean): {enabled: boolean; staleTime: number} => ({
  enabled: watching,
  staleTime: MINUTE,
});

export const useTodayCounts = (
  watching: boolean,
): UseQueryResult<ReplyOf<typeof statisticsApi.today>> =>
  useReply('attendance', statisticsApi.today, {}, live(watching));

export const useTodayPeople = (group: TodayGroup, watching: boolean): Pages<TodayRow> =>
  usePages('attendance', statisticsApi.todayPeople, {params: {group}, query: {}}, live(watching));

/** The whole table, so that searching and sorting need no server. */
export const useTeamRows = ({from, to}: DateRange, watching: boolean): UseQueryResult<TeamRow[]> =>
  useQuery({
    queryKey: ['attendance', 'team', from, to],
    queryFn: () => fetchAll(statisticsApi.team, {query: {from, to}}),
    ...whileWatched(watching),
  });

export const useTrend = (
  {from, to}: DateRange,
  watching: boolean,
): UseQueryResult<ReplyOf<typeof statisticsApi.trend>> =>
  useReply('attendance', statisticsApi.trend, {query: {from, to}}, whileWatched(watching));

export interface FlagFilter {
  review: ReviewState;
  flag?: ReviewFlag;
}

export const useFlagged = ({from, to}: DateRange, filter: FlagFilter): Pages<FlaggedPunch> =>
  usePages('attendance', statisticsApi.flagged, {query: {from, to, ...filter}});

/** The punches leave their list at once. No figure moves, so only these lists are read again. */
export async function setReviewed(punchIds: string[], reviewed: boolean): Promise<void> {
  await call(statisticsApi.review, {body: {punchIds, reviewed}});
  const lists = {queryKey: ['attendance', statisticsApi.flagged.path]};
  const moved = new Set(punchIds);
  const rest = (page: Page<FlaggedPunch>): Page<FlaggedPunch> => ({
    ...page,
    items: page.items.filter(punch => !moved.has(punch.id)),
  });
  queryClient.setQueriesData<InfiniteData<Page<FlaggedPunch>>>(
    lists,
    data => data && {...data, pages: data.pages.map(rest)},
  );
  queryClient.invalidateQueries(lists);
}

/** Polled too: a request sent to another approver tells the admin nothing. */
export const useMonthStatus = (month: string, watching: boolean): UseQueryResult<MonthStatus> =>
  useReply('attendance', statisticsApi.month, {params: {month}}, live(watching));

export const closeMonth = (month: string): Promise<unknown> =>
  write('attendance', statisticsApi.close, {params: {month}});

export const reopenMonth = (month: string, reason: string): Promise<unknown> =>
  write('attendance', statisticsApi.reopen, {params: {month}, body: {reason}});
