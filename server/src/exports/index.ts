import {say, type Text} from '@workplace/core';
import {exportRefusals, exportsApi, type ExportKind} from '@workplace/core/exports';
import {HOUR} from '@workplace/core/time';
import type {Area} from '../area';
import {spend, type Allowance} from '../db/allowance';
import {found} from '../db/records';
import {queueMail} from '../mail/queue';
import {attachmentsOf} from './attachments';

const EXPORTS_PER_USER: Allowance = {limit: 30, perMs: HOUR};
/** Encoded. Most mail servers take no more than 25 MB. */
const MAX_MAIL_BYTES = 24_000_000;

const TITLES: Record<ExportKind, Text> = {
  punches: {en: 'Punches', zh: '打卡记录'},
  attendance: {en: 'Attendance', zh: '考勤统计'},
  reports: {en: 'Work reports', zh: '工作汇报'},
  customers: {en: 'Customers', zh: '客户'},
};
const SUBJECT: Text = {en: '{title}, {from} to {to}', zh: '{title}（{from} 至 {to}）'};
const BODY: Text = {
  en: 'The export that you asked for is attached.',
  zh: '你申请导出的文件见附件。',
};

export const exportsArea: Area = {
  routes(serve, context) {
    // One at a time, so that memory is bounded however many are asked for.
    let last: Promise<unknown> = Promise.resolve();
    const inTurn = <Result>(work: () => Promise<Result>): Promise<Result> => {
      const result = last.then(work);
      last = result.catch(() => {}).then(() => {});
      return result;
    };

    serve(exportsApi.create, async ({actor, language, body: {kind, format, from, to}}) => {
      await context.db.write(tx => spend(tx, `exports:${actor.userId}`, EXPORTS_PER_USER));
      const exporter = found(context.areas.map(area => area.exporters?.[kind]).find(Boolean));
      const attachments = await inTurn(async () =>
        attachmentsOf(format, `${kind}-${from}-${to}`, await exporter(context, actor, {from, to})),
      );
      if (attachments.reduce((sum, {content}) => sum + content.length, 0) > MAX_MAIL_BYTES) {
        throw exportRefusals.exportTooLarge();
      }
      await context.db.write(tx =>
        queueMail(tx, {
          to: actor.email,
          subject: say(SUBJECT, language, {title: TITLES[kind][language], from, to}),
          text: BODY[language],
          attachments,
        }),
      );
      return {email: actor.email};
    });
  },
};
