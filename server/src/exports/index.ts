import {say, type Text} from '@workplace/core';
import {exportsApi, type ExportKind} from '@workplace/core/exports';
import {HOUR} from '@workplace/core/time';
import type {Area} from '../area';
import {spend, type Allowance} from '../db/allowance';
import {found} from '../db/records';
import {queueMail} from '../mail/queue';
import {writers} from './formats';

const EXPORTS_PER_USER: Allowance = {limit: 30, perMs: HOUR};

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
    serve(exportsApi.create, async ({actor, language, body: {kind, format, from, to}}) => {
      await context.db.write(tx => spend(tx, `exports:${actor.userId}`, EXPORTS_PER_USER));
      const exporter = found(context.areas.map(area => area.exporters?.[kind]).find(Boolean));
      const sheets = await exporter(context, actor, {from, to});
      const files = await writers[format](`${kind}-${from}-${to}`, sheets);
      await context.db.write(tx =>
        queueMail(tx, {
          to: actor.email,
          subject: say(SUBJECT, language, {title: TITLES[kind][language], from, to}),
          text: BODY[language],
          attachments: files.map(({filename, bytes}) => ({
            filename,
            content: bytes.toString('base64'),
            encoding: 'base64',
          })),
        }),
      );
      return {email: actor.email};
    });
  },
};
