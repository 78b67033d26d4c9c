import {
  nearestSite,
  RULE_PRESETS,
  rulesApi,
  sitesOf,
  type Position,
  type RuleInput,
} from '@workplace/core/attendance';
import {
  addDays,
  dateAt,
  datesIn,
  HOUR,
  MINUTE,
  minutesOf,
  timeAt,
  weekdayOf,
  weekRange,
} from '@workplace/core/time';
import type {Text} from '@workplace/core';
import type {Actor} from '../accounts/actor';
import {LEADS, NIGHT_SHIFT} from './cast';
import type {InProcess} from './inProcess';
import type {Story} from './story';

export const OFFICE_START = '09:00';
export const NIGHT_START = '22:00';

const RADIUS_M = 200;
const OFFICES = {en: {lat: 51.5045, lng: -0.0865}, zh: {lat: 31.2304, lng: 121.4737}};
const VISITORS_SITE: Text = {en: 'Local branch', zh: '本地分部'};

export const officeOf = (story: Story): Position => OFFICES[story.language];

/** Today's hours for the employee once the office has opened, so that the visitor is not hours late. */
function laterHours({now, timeZone}: Story): Partial<RuleInput> {
  const soon = (Math.floor(minutesOf(timeAt(now, timeZone)) / 15) + 2) * 15;
  const start = Math.min(soon, minutesOf('23:55'));
  const after = (hours: number): string => timeAt(start * MINUTE + hours * HOUR, 'UTC');
  return {startTime: after(0), breakStart: after(4), breakEnd: after(5), endTime: after(9)};
}

/** Sets the rules and their calendars, and returns the working dates up to today, which is always one. */
export async function setRules(story: Story): Promise<string[]> {
  const {as, say, ids, today, firstDate, timeZone} = story;
  const {lat: fenceLat, lng: fenceLng} = officeOf(story);
  const weekdays = datesIn({from: firstDate, to: addDays(today, -1)}).filter(
    date => weekdayOf(date) <= 5,
  );
  const holiday = weekdays.splice(-9, 1);
  const dates = [
    {
      date: addDays(weekRange(today).from, 28),
      kind: 'holiday' as const,
      name: say('Company outing', '公司团建'),
    },
    ...holiday.map(date => ({
      date,
      kind: 'holiday' as const,
      name: say('Founders’ Day', '公司周年假'),
    })),
    ...(weekdayOf(today) > 5
      ? [{date: today, kind: 'workday' as const, name: say('Stocktaking', '盘点日')}]
      : []),
  ];
  const common = {
    timeZone,
    effectiveFrom: firstDate,
    fenceLat,
    fenceLng,
    fenceRadiusM: RADIUS_M,
    fenceName: say('Head office', '总部'),
  };
  const office = {...common, ...RULE_PRESETS.office, startTime: OFFICE_START, correctionCap: 5};
  const rules: RuleInput[] = [
    {...office, name: say('Office', '办公室')},
    {
      ...common,
      ...RULE_PRESETS.night,
      name: say('Warehouse nights', '仓库夜班'),
      startTime: NIGHT_START,
      endTime: '07:00',
      memberIds: NIGHT_SHIFT.map(who => ids[who]),
    },
  ];
  if (story.now > story.at(0, OFFICE_START)) {
    const own = {
      name: say('Later start', '错峰班'),
      effectiveFrom: today,
      memberIds: [ids[LEADS.employee]],
    };
    rules.push({...office, ...own, ...laterHours(story)});
  }
  for (const body of rules) {
    const {id} = await as(LEADS.admin, rulesApi.create, {body});
    await story.db.sql
      .updateTable('ruleVersions')
      .set({createdAt: story.at(body.effectiveFrom, '08:00')})
      .where('id', '=', id)
      .execute();
    await as(LEADS.admin, rulesApi.setDates, {params: {id}, body: {dates}});
  }
  return [...weekdays, today];
}

/** From today the visitor's own position is inside the fence. A rule that was changed is left alone. */
export async function addVisitorsSite(
  {call}: InProcess,
  actor: Actor,
  here: Position,
): Promise<void> {
  const {items} = await call(actor, rulesApi.list, {});
  const site = {
    name: VISITORS_SITE[actor.language],
    fenceLat: here.lat,
    fenceLng: here.lng,
    fenceRadiusM: RADIUS_M,
  };
  for (const {id, ...rule} of items) {
    const isOutside = (nearestSite(sitesOf(rule), here)?.beyondM ?? 0) > 0;
    if (isOutside && rule.versions.length === 1 && rule.otherSites.length === 0) {
      const body = {...rule, effectiveFrom: dateAt(Date.now(), rule.timeZone), otherSites: [site]};
      await call({...actor, userId: rule.createdBy}, rulesApi.addVersion, {params: {id}, body});
    }
  }
}
