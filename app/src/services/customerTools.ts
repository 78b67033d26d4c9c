import {useEffect, useState} from 'react';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {InputOf} from '@workplace/core';
import {
  customerReportApi,
  importApi,
  readCard,
  type CardFields,
  type CustomerReport,
  type ImportResult,
} from '@workplace/core/customers/tools';
import {showFailure} from 'lib/toast';
import {refreshTopics} from './api/cache';
import {sendFile} from './api/media';
import {setReply, useReply, write} from './api/queries';
import {recogniseText} from './device/textRecognition';

export const scanCard = async (uri: string): Promise<CardFields | null> =>
  readCard(await recogniseText(uri));

export type ImportChoices = Omit<InputOf<typeof importApi.run>['query'], 'preview'>;

/** What importing a kept file would do. Each reading uploads it, so no topic refreshes this one. */
export const useImportPreview = (
  kept: string | undefined,
  choices: ImportChoices,
): UseQueryResult<ImportResult> =>
  useQuery({
    queryKey: ['import', kept, choices],
    queryFn: () => sendFile(importApi.run, {query: {...choices, preview: 'true'}}, kept ?? ''),
    enabled: Boolean(kept),
    staleTime: 'static',
  });

export async function runImport(kept: string, choices: ImportChoices): Promise<ImportResult> {
  try {
    return await sendFile(importApi.run, {query: choices}, kept);
  } finally {
    // Also after a failure, by which time some rows may be in.
    refreshTopics(['customer']);
  }
}

/** A week's report that is on screen, which clears its reminder. */
export function useOpenedReport(week: string): UseQueryResult<CustomerReport> {
  const query = useReply('customer', customerReportApi.show, {query: {week}});
  const [seen, setSeen] = useState(false);
  if (query.data && !seen) {
    setSeen(true);
  }
  useEffect(() => {
    if (seen) {
      write('home', customerReportApi.opened, {}).catch(showFailure);
    }
  }, [seen]);
  return query;
}

export const useReportSchedule = (): UseQueryResult<{weekday: number | null}> =>
  useReply('home', customerReportApi.schedule, {});

export async function setReportWeekday(weekday: number | null): Promise<void> {
  const schedule = await write('home', customerReportApi.setSchedule, {body: {weekday}});
  setReply('home', customerReportApi.schedule, {}, schedule);
}
