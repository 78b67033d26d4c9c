import {randomUUID} from 'node:crypto';
import {DAY, HOUR, MINUTE, toIso} from '@workplace/core/time';
import {EVERYONE, LEADS, NIGHT_SHIFT, type Who} from './cast';
import {dice, type Dice} from './dice';
import {insertAll} from './insertAll';
import {FORGOT_OUT, ON_LEAVE, punchesOfDay, punchOf, type NewPunch, type Workday} from './punches';
import {request} from './requests';
import {NIGHT_START, OFFICE_START, officeOf} from './rules';
import type {Story} from './story';

type Twist =
  | 'late'
  | 'early'
  | 'outside'
  | 'field'
  | 'leave'
  | 'trip'
  | 'forgotOut'
  | 'corrected'
  | 'correctionAsked'
  | 'mocked'
  | 'poorFix'
  | 'offline';

/** What happened so many working days ago. Chance decides the other days. */
const SCRIPT: Partial<Record<Who, Record<number, Twist>>> = {
  ann: {
    1: 'field',
    2: 'late',
    4: 'forgotOut',
    5: 'leave',
    7: 'corrected',
    8: 'offline',
    10: 'trip',
    11: 'trip',
    13: 'early',
    15: 'field',
    17: 'outside',
  },
  maya: {3: 'late', 6: 'trip', 12: 'leave'},
  ben: {0: 'field', 2: 'field', 5: 'field', 9: 'field'},
  chloe: {0: 'trip', 1: 'trip'},
  emre: {0: 'late', 1: 'late', 3: 'late', 6: 'late'},
  goran: {1: 'mocked', 14: 'mocked'},
  hana: {0: 'leave', 1: 'leave'},
  kofi: {0: 'outside', 2: 'poorFix'},
  sam: {1: 'early', 2: 'correctionAsked'},
  yusuf: {2: 'offline'},
};

const ORDINARY = 0.5;
const CHANGES: Partial<Record<Twist, Partial<Workday>>> = {
  late: {lateMin: 34},
  early: {earlyMin: 75},
  leave: {luck: 0},
  trip: {luck: 0},
  forgotOut: {luck: FORGOT_OUT},
  corrected: {luck: FORGOT_OUT},
  correctionAsked: {luck: FORGOT_OUT},
};

/** How a twist marks the day's first punch. */
function firstPunchOf(twist: Twist | undefined, {site, start}: Workday): Partial<NewPunch> {
  const marks: Partial<Record<Twist, Partial<NewPunch>>> = {
    outside: {lat: site.lat + 0.006},
    mocked: {flags: 'mocked'},
    poorFix: {flags: 'accuracy', accuracyM: 640},
    offline: {flags: 'offline', serverTime: start + 2 * HOUR},
  };
  return (twist && marks[twist]) ?? {};
}

function fieldStops({say}: Story, random: Dice, day: Workday): NewPunch[] {
  const notes = [
    say('Riverside Hotels: showed the new range', '滨江酒店：介绍新品'),
    say('Greenleaf Cafés: left samples', '绿叶咖啡：送样品'),
    say('Northgate School: measured the kitchen', '北门学校：测量厨房'),
  ];
  return notes.map((note, stop) => {
    const site = {lat: day.site.lat + 0.008 * (stop + 1), lng: day.site.lng + 0.014 * (1 - stop)};
    return {...punchOf(random, {...day, site}, 'field', 1.5 + stop * 2.5), note};
  });
}

async function fileFor(
  story: Story,
  who: Who,
  day: Workday,
  twist: Twist | undefined,
): Promise<void> {
  const {say} = story;
  const end = day.start + 9 * HOUR;
  const shift = {startAt: toIso(day.start), endAt: toIso(end)};
  const beforehand = {filedAt: day.start - 3 * DAY + 95 * MINUTE, ending: 'approve'} as const;
  if (twist === 'trip') {
    const fields = {
      destination: say('Bristol', '杭州'),
      reason: say('Visiting customers', '拜访客户'),
    };
    await request(story, who, {type: 'trip', ...shift, fields}, beforehand);
  } else if (day.luck < ON_LEAVE) {
    const fields = {leaveType: 'annual', reason: say('A day with the family', '陪伴家人')} as const;
    await request(story, who, {type: 'leave', ...shift, fields}, beforehand);
  } else if (twist === 'corrected' || twist === 'correctionAsked') {
    const reason = say('My phone’s battery was flat', '手机没电了');
    const fields = {kind: 'out', at: toIso(end + 10 * MINUTE), reason} as const;
    const ending = twist === 'corrected' ? 'approve' : undefined;
    await request(story, who, {type: 'correction', fields}, {filedAt: end + 16 * HOUR, ending});
  }
}

/** Everyone's working dates up to this minute. The employee has yet to clock in today. */
export async function addAttendance(story: Story, dates: readonly string[]): Promise<void> {
  const random = {...dice(20_260_601), id: randomUUID};
  const sometimes = (minutes: number): number =>
    random.roll() < 0.04 ? minutes * (1 + random.roll()) : 0;
  const punches: NewPunch[] = [];
  for (const who of EVERYONE) {
    const isLead = who === LEADS.admin || who === LEADS.employee;
    for (const [ago, date] of dates.toReversed().entries()) {
      if (who === LEADS.employee && ago === 0) {
        continue;
      }
      const twist = SCRIPT[who]?.[ago];
      const day: Workday = {
        companyId: story.companyId,
        userId: story.ids[who],
        site: officeOf(story),
        start: story.at(date, NIGHT_SHIFT.includes(who) ? NIGHT_START : OFFICE_START),
        spreadMin: 20,
        ...(twist || isLead
          ? {luck: ORDINARY, ...(twist && CHANGES[twist])}
          : {luck: random.roll(), lateMin: sometimes(25), earlyMin: sometimes(30)}),
      };
      const [first, ...rest] = punchesOfDay(random, day);
      if (first) {
        punches.push({...first, ...firstPunchOf(twist, day)}, ...rest);
      }
      punches.push(...(twist === 'field' ? fieldStops(story, random, day) : []));
      await fileFor(story, who, day, twist);
    }
  }
  await insertAll(
    story.db,
    'punches',
    punches.filter(punch => punch.at <= story.now),
  );
}
