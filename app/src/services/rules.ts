import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Page} from '@workplace/core';
import {
  rulesApi,
  type CalendarEntry,
  type CalendarPreview,
  type RuleDetail,
  type RuleInput,
  type RulePreview,
} from '@workplace/core/attendance';
import {call} from './api/client';
import {keepFile, sendFile} from './api/media';
import {useReply, write} from './api/queries';
import {chooseDocument} from './device/documents';

/** The company's rules, the default first. For admins only. */
export const useRules = (): UseQueryResult<Page<RuleDetail>> =>
  useReply('attendance', rulesApi.list, {}, {stored: true});

/** Without `ruleId`, a new rule. */
export const previewRule = (ruleId: string | undefined, body: RuleInput): Promise<RulePreview> =>
  call(rulesApi.preview, {query: {ruleId}, body});

export const saveRule = (ruleId: string | undefined, body: RuleInput): Promise<RuleDetail> =>
  ruleId
    ? write('attendance', rulesApi.addVersion, {params: {id: ruleId}, body})
    : write('attendance', rulesApi.create, {body});

export const withdrawVersion = (id: string, versionId: string): Promise<RuleDetail> =>
  write('attendance', rulesApi.withdrawVersion, {params: {id, versionId}});

export const deleteRule = (id: string): Promise<unknown> =>
  write('attendance', rulesApi.remove, {params: {id}});

export const retireRule = (id: string): Promise<RuleDetail> =>
  write('attendance', rulesApi.retire, {params: {id}});

export const restoreRule = (id: string): Promise<RuleDetail> =>
  write('attendance', rulesApi.restore, {params: {id}});

export const setDates = (id: string, dates: CalendarEntry[]): Promise<RuleDetail> =>
  write('attendance', rulesApi.setDates, {params: {id}, body: {dates}});

export const clearDate = (id: string, date: string): Promise<RuleDetail> =>
  write('attendance', rulesApi.clearDate, {params: {id, date}});

/** The kept name of the chosen file, or null if the user backed out. */
export async function chooseCalendarFile(): Promise<string | null> {
  const picked = await chooseDocument(['ics']);
  return picked && keepFile(picked.uri, 'ics');
}

/** Read once, and under no topic, so that the entries never shift under the admin's choices. */
export const useCalendarPreview = (id: string, file: string): UseQueryResult<CalendarPreview> =>
  useQuery({
    queryKey: ['calendarFile', id, file],
    queryFn: () => sendFile(rulesApi.readCalendar, {params: {id}}, file),
    staleTime: Infinity,
  });
