import {customerReportApi, importApi} from '@workplace/core/customers/tools';
import {HOUR} from '@workplace/core/time';
import type {Area} from '../../area';
import {spend, type Allowance} from '../../db/allowance';
import {exportCustomers} from './exporting';
import {importCustomers} from './importing';
import {customerReport} from './report';
import {clearReminder, readSchedule, reportReminders, setWeekday} from './reportReminder';

/** Previews count too: reading the file is much of the work. */
const IMPORTS_PER_USER: Allowance = {limit: 120, perMs: HOUR};

export const customerTools: Area = {
  routes(serve, {db}) {
    serve(importApi.run, async ({actor, query, file}) => {
      await db.write(tx => spend(tx, `imports:${actor.userId}`, IMPORTS_PER_USER));
      return importCustomers(db, actor, file.bytes, query);
    });

    serve(customerReportApi.show, ({actor, query}) => customerReport(db.aside, actor, query.week));
    serve(customerReportApi.schedule, ({actor}) => readSchedule(db, actor));
    serve(customerReportApi.setSchedule, async ({actor, body}) => {
      await db.write(tx => setWeekday(tx, actor, body.weekday));
      return body;
    });
    serve(customerReportApi.opened, async ({actor}) => {
      await db.write(tx => clearReminder(tx, actor));
      return {};
    });
  },
  reminders: ({db}, actor, until) => reportReminders(db, actor, until),
  exporters: {customers: ({db}, actor, range) => exportCustomers(db, actor, range)},
};
