import papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import {approvalsApi} from '@workplace/core/approvals';
import {statisticsApi} from '@workplace/core/attendance';
import {companiesApi} from '@workplace/core/companies';
import {iso} from '../../support/people';

export const JUNE = {params: {month: '2026-06'}};
export const JUNE_DATES = {from: '2026-06-01', to: '2026-06-30'};

export const tableFor = (viewer, query = {month: '2026-06'}) =>
  viewer.list(statisticsApi.team, {query});

export const reportTo = (admin, person, superior) =>
  admin.call(companiesApi.updateMember, {
    params: {userId: person.id},
    body: {superiorId: superior.id},
  });

export const remove = (admin, person) =>
  admin.call(companiesApi.removeMember, {params: {userId: person.id}});

export const ask = (person, approver, type, start, end, fields) =>
  person.call(approvalsApi.create, {
    body: {
      type,
      approverId: approver.id,
      startAt: iso(start),
      endAt: iso(end),
      fields: {reason: 'Family', ...fields},
    },
  });

export const decide = (approver, {id}, ending = 'approve') =>
  approver.call(approvalsApi[ending], {params: {id}, body: {}});

export const grant = async (person, approver, ...request) =>
  decide(approver, await ask(person, approver, ...request));

const keyed = ([headers, ...rows]) =>
  rows.map(row => Object.fromEntries(headers.map((header, column) => [header, row[column]])));

/** Each sheet of a mailed workbook by its name, and each cell by its column's header. */
export async function sheetsIn(mail) {
  const sheets = await readWorkbook(mail.attachments[0].content);
  return Object.fromEntries(sheets.map(({sheet, data}) => [sheet, keyed(data)]));
}

export const csvRows = ({content}) =>
  keyed(papa.parse(content.toString('utf8'), {skipEmptyLines: true}).data);
