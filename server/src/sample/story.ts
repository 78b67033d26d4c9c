import {randomUUID} from 'node:crypto';
import type {InputOf, Language, ReplyOf, Route} from '@workplace/core';
import {companiesApi} from '@workplace/core/companies';
import {addDays, addMonths, dateAt, instantAt, monthOf} from '@workplace/core/time';
import type {Actor} from '../accounts/actor';
import type {Database} from '../db/database';
import {approverOf, CAST, COMPANY_NAME, EVERYONE, LEADS, type Who} from './cast';
import type {InProcess} from './inProcess';
import {insertAll} from './insertAll';

export interface Visit {
  now: number;
  timeZone: string;
  language: Language;
}

/**
 * A sample company while it is being made. Everything is done through the API, which stamps it with
 * the present, and only then dated back in `db`.
 */
export interface Story extends Visit {
  db: Database;
  companyId: string;
  today: string;
  /** The first date with attendance. */
  firstDate: string;
  ids: Record<Who, string>;
  as<R extends Route>(who: Who, route: R, input: InputOf<R>): Promise<ReplyOf<R>>;
  /** The instant of `HH:mm` on a date, or on the day so many days from today. */
  at(day: string | number, time: string): number;
  say(en: string, zh: string): string;
}

/** Makes the people and their company. */
export async function beginStory(
  {db, call}: InProcess,
  visit: Visit,
  domain: string,
): Promise<Story> {
  const {now, timeZone, language} = visit;
  const today = dateAt(now, timeZone);
  const firstDate = addDays(`${addMonths(monthOf(today), -1)}-01`, -7);
  const companyId = randomUUID();
  const ids = Object.fromEntries(EVERYONE.map(who => [who, randomUUID()])) as Story['ids'];
  const say: Story['say'] = (en, zh) => ({en, zh})[language];
  const profileOf = (
    who: Who,
  ): Pick<Actor, 'name' | 'email' | 'region' | 'language' | 'timeZone'> => ({
    name: say(CAST[who][0], CAST[who][1]),
    email: `${who}@${domain}`,
    region: say('GB', 'CN'),
    language,
    timeZone,
  });
  const story: Story = {
    ...visit,
    db,
    companyId,
    today,
    firstDate,
    ids,
    say,
    at: (day, time) =>
      instantAt(typeof day === 'number' ? addDays(today, day) : day, time, timeZone),
    as: (who, route, input) => {
      const role = who === LEADS.admin ? 'admin' : 'member';
      return call(
        {...profileOf(who), userId: ids[who], sessionId: '', companyId, role},
        route,
        input,
      );
    },
  };

  await insertAll(
    db,
    'users',
    EVERYONE.map(who => ({...profileOf(who), id: ids[who], createdAt: now})),
  );
  const {inviteCode} = await story.as(LEADS.admin, companiesApi.create, {
    body: {id: companyId, name: COMPANY_NAME[language], timeZone},
  });
  for (const who of EVERYONE.filter(one => one !== LEADS.admin)) {
    await story.as(who, companiesApi.join, {body: {inviteCode: inviteCode ?? ''}});
    await story.as(LEADS.admin, companiesApi.updateMember, {
      params: {userId: ids[who]},
      body: {superiorId: ids[approverOf(who)]},
    });
  }
  await db.sql
    .updateTable('memberships')
    .set({joinedAt: story.at(firstDate, '08:00')})
    .where('companyId', '=', companyId)
    .execute();
  return story;
}
