import {readdirSync, readFileSync} from 'node:fs';
import {APPROVAL_TYPES, approvalsApi} from '@workplace/core/approvals';
import {announcementsApi} from '@workplace/core/announcements';
import {attendanceApi, rulesApi} from '@workplace/core/attendance';
import {customersApi} from '@workplace/core/customers';
import {learningApi} from '@workplace/core/learning';
import {notesApi} from '@workplace/core/notes';
import {objectivesApi} from '@workplace/core/objectives';
import {reportsApi} from '@workplace/core/reports';
import {tasksApi} from '@workplace/core/tasks';
import {addDays, monthOf, monthRange} from '@workplace/core/time';

const FOLDER = 'app/src/screens';

/** The path of every screen by its name, read from the navigators' source, which only the app can load. */
export const SCREENS = Object.fromEntries(
  readdirSync(FOLDER, {recursive: true})
    .filter(file => file.endsWith('.ts'))
    .flatMap(file =>
      [
        ...readFileSync(`${FOLDER}/${file}`, 'utf8').matchAll(
          /(\w+): \{\s*component: \w+,\s*path: '([^']*)'/g,
        ),
      ].map(([, name, path]) => [name, path]),
    ),
);

/** Parameters that are not in a screen's path go in its query. A missing one is an error. */
export function linkTo(name, given = {}) {
  const rest = {...given};
  const path = SCREENS[name].replace(/:(\w+)/g, (_, key) => {
    const value = rest[key];
    if (!value) {
      throw new Error(`The tour needs a ${key} for the screen ${name}`);
    }
    delete rest[key];
    return value;
  });
  return [path, String(new URLSearchParams(rest))].filter(Boolean).join('?');
}

/** For each screen that shows one record, a record that the sample company's admin may see. */
export async function sampleParams(admin, employee, today) {
  const first = async (route, query) => ({id: (await admin.list(route, {query}))[0].id});
  const rule = {ruleId: (await first(rulesApi.list)).id};
  const item = await first(learningApi.list, {track: 'coaching'});
  const member = {userId: employee.id};
  const month = {...member, ...monthRange(monthOf(today))};
  return {
    Announcement: await first(announcementsApi.list),
    Approval: await first(approvalsApi.list, {list: 'toApprove'}),
    CalendarImport: rule,
    ChangeRule: rule,
    CoachingThread: item,
    Customer: await first(customersApi.list, {filter: 'due'}),
    Day: {...member, date: addDays(today, -1)},
    EditAnnouncement: await first(announcementsApi.list),
    EditLearningItem: item,
    EditTask: await first(tasksApi.list, {state: 'extensionRequested'}),
    FigureDays: {...month, figure: 'lateCount'},
    LearningItem: item,
    Member: member,
    MemberAttendance: member,
    MemberTotals: month,
    NewApproval: [{}, ...APPROVAL_TYPES.map(type => ({type}))],
    NewLearningItem: {track: 'coaching'},
    Note: await first(notesApi.list),
    Objective: await first(objectivesApi.list),
    Punched: await first(attendanceApi.trail, {date: today}),
    Report: await first(reportsApi.list, {list: 'received'}),
    Rule: rule,
    RuleCalendar: rule,
    Task: await first(tasksApi.list, {state: 'extensionRequested'}),
  };
}
