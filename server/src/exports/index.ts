import {say, type Text} from '@workplace/core';
import {exportsApi, type ExportKind} from '@workplace/core/exports';
import {HOUR} from '@workplace/core/time';
import type {Area} from '../area';
import {budgetOf} from '../budget';
import {spend, type Allowance} from '../db/allowance';
import {found} from '../db/records';
import {mailFiles} from '../mail/attachments';
import {filesOf} from './files';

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
    // One at a time, so that memory is bounded however many are asked for.
    const inTurn = budgetOf(1);

    serve(exportsApi.create, async ({actor, language, body: {kind, format, from, to}}) => {
      await context.db.write(tx => spend(tx, `exports:${actor.userId}`, EXPORTS_PER_USER));
      const exporter = found(context.areas.map(area => area.exporters?.[kind]).find(Boolean));
      const mail = {
        to: actor.email,
        subject: say(SUBJECT, language, {title: TITLES[kind][language], from, to}),
        text: BODY[language],
      };
      await inTurn(1, async () => {
        const stem = `${kind}-${from}-${to}`;
        const files = await filesOf(format, stem, exporter(context, actor, {from, to}));
        await mailFiles(context, actor.userId, mail, files);
      });
      return {email: actor.email};
    });
  },
};
