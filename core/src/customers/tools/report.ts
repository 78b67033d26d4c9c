import {z} from 'zod';
import {date, nothing, weekday} from '../../api/fields';
import {routes} from '../../api/route';
import {personSchema} from '../../companies';
import {addDays, weekdayOf, weekRange} from '../../time';
import {METHODS} from '../customer';

export const DEFAULT_REPORT_WEEKDAY = 5;
/** The start of the id of each of the report's reminders. */
export const CUSTOMER_REPORT = 'customerReport';

const figuresSchema = z.object({
  newCustomers: z.int(),
  followUps: z.record(z.enum(METHODS), z.int()),
  /** Of the follow-ups that answered a due time, those made by the end of its day, and the rest. */
  onTime: z.int(),
  late: z.int(),
  /** These three are as of now, whatever the week. Overdue is due on an earlier day. */
  active: z.int(),
  overdue: z.int(),
  cold: z.int(),
});
export type Figures = z.infer<typeof figuresSchema>;

const memberFiguresSchema = figuresSchema.extend({
  /** Null stands for the customers that are assigned to nobody. */
  member: personSchema.nullable(),
});
export type MemberFigures = z.infer<typeof memberFiguresSchema>;

const reportSchema = z.object({
  own: figuresSchema,
  /** For admins: company customers only, in all and by member. */
  company: z.object({total: figuresSchema, members: z.array(memberFiguresSchema)}).nullable(),
});
export type CustomerReport = z.infer<typeof reportSchema>;

/** Null turns the reminder off. */
const scheduleSchema = z.object({weekday: weekday.nullable()});

export const customerReportApi = routes({
  show: {
    method: 'GET',
    path: '/customers/report',
    access: 'user',
    summary: 'The customer data report for the week, Monday to Sunday, around a date',
    query: z.object({week: date}),
    reply: reportSchema,
  },
  opened: {
    method: 'POST',
    path: '/customers/report/opened',
    access: 'user',
    summary: "Clear the report's reminder",
    reply: nothing,
  },
  schedule: {
    method: 'GET',
    path: '/customers/report/schedule',
    access: 'user',
    summary: 'The weekday on which the caller is reminded of the report',
    reply: scheduleSchema,
  },
  setSchedule: {
    method: 'PUT',
    path: '/customers/report/schedule',
    access: 'user',
    summary: 'Choose that weekday, or none',
    body: scheduleSchema,
    reply: scheduleSchema,
  },
});

export const followUpCount = ({followUps}: Figures): number =>
  METHODS.reduce((total, method) => total + followUps[method], 0);

/** The last date, up to `today`, that is this weekday. */
export const latestOn = (day: number, today: string): string =>
  addDays(today, -((weekdayOf(today) - day + 7) % 7));

/** Before Thursday a week has too little to say, so a reminder opens the one before. */
export const reportsOnLastWeek = (day: number): boolean => day < 4;

/** The Monday of the week that a reminder on this date opens. */
export const weekReportedOn = (on: string): string =>
  weekRange(reportsOnLastWeek(weekdayOf(on)) ? addDays(on, -7) : on).from;
