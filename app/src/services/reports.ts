import {useMemo} from 'react';
import type {UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {languageOf, type ReplyOf} from '@workplace/core';
import {judge} from '@workplace/core/attendance';
import {
  reportDueWords,
  reminderRange,
  reportsApi,
  reportsDue,
  type Report,
  type ReportBox,
  type ReportInput,
  type ReportPeriod,
} from '@workplace/core/reports';
import {dateAt, HOUR} from '@workplace/core/time';
import {useNow} from 'lib/useNow';
import {useMe, useZone} from 'store';
import {orListed, type Shown} from './api/listed';
import {setReply, usePages, useReply, write, type Pages} from './api/queries';
import {useOwnBook} from './attendance/ledger';
import {usePlannedNotices, type LocalNotice} from './push';

export function useReports(list: ReportBox): Pages<Report> {
  const enabled = useMe().company !== null;
  return usePages('report', reportsApi.list, {query: {list}}, {stored: true, enabled});
}

export const useReport = (id: string): Shown<Report> =>
  orListed('report', id, useReply('report', reportsApi.show, {params: {id}}), (row: Report) => row);

export const useOwnReport = (query: ReportPeriod): UseQueryResult<ReplyOf<typeof reportsApi.own>> =>
  useReply('report', reportsApi.own, {query});

export async function saveReport(body: ReportInput): Promise<void> {
  const report = await write('report', reportsApi.save, {body});
  setReply('report', reportsApi.show, {params: {id: report.id}}, report);
}

/** The work date, so that a report written after a night shift is for the day on which it began. */
export function useReportDate(): string {
  const zone = useZone();
  const book = useOwnBook().data;
  const now = useNow();
  return book?.rulebook.timetable(book.facts.assignments).at(now).date ?? dateAt(now, zone);
}

/** Plans a notification for the end of each coming shift whose daily report is not written. */
export function ReportReminders(): null {
  const language = languageOf(useTranslation().i18n.language);
  const book = useOwnBook().data;
  const sent = useReports('sent').items;
  const now = useNow(HOUR);
  const notices = useMemo((): LocalNotice[] => {
    if (!book || !sent) {
      return [];
    }
    const {rulebook, facts} = book;
    const days = judge(rulebook, facts, reminderRange(rulebook, facts, now), now);
    const written = sent.filter(({type}) => type === 'daily').map(report => report.periodStart);
    return reportsDue(days, written).map(({date, at, link}) => {
      const {title, detail} = reportDueWords(date, language);
      return {id: `report:${date}`, kind: 'report', at, title, body: detail, link};
    });
  }, [book, sent, now, language]);
  usePlannedNotices('report', notices);
  return null;
}
