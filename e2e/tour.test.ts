import {expect, test} from 'vitest';
import {companiesApi} from '@workplace/core/companies';
import {enterSample} from '../server/__tests__/support/sample';
import {sampleParams, SCREENS} from './support/screens';
import {SheetHunt} from './support/sheets';
import {stage} from './support/stage';
import {stopsAt, tour} from './support/tour';

const TODAY = '2026-06-24';
const EDITOR = 'editor@example.com';
const TIME_LIMIT_MS = 600_000;

/** Phones are tall, so that long lists draw more of their rows. */
const LOOKS = {
  zh360: {width: 360, height: 1100, locale: 'zh-CN'},
  en390: {width: 390, height: 1100},
  wide: {width: 1280, height: 900},
  dark: {width: 390, height: 1100, colorScheme: 'dark'},
};

/** English on a small phone is the tightest fit. `SHEETS=wide` tries one of the looks above instead. */
const SHEET_LOOK = LOOKS[process.env.SHEETS] ?? {width: 360, height: 740};

const EVERY_SCREEN = Object.keys(SCREENS);
const FOR_EDITORS = ['NewLearningItem', 'EditLearningItem', 'UnansweredQuestions'];
const WITHOUT_COMPANY = ['CompanyChoice'];
const FOR_ADMINS = EVERY_SCREEN.filter(
  name => ![...FOR_EDITORS, ...WITHOUT_COMPANY].includes(name),
);
const WITHOUT_RECORD = FOR_ADMINS.filter(name => !SCREENS[name].includes(':'));
const OF_EMPLOYEES = ['Home', 'CheckIn', 'MyAttendance', 'Approvals'];

async function enter(server, part, options) {
  const phone = await server.open(null, options);
  await phone.tap(part === 'admin' ? /as its admin|以管理员身份/ : /as an employee|以员工身份/);
  return phone;
}

async function paramsFor(server, {locale}) {
  const language = locale ? 'zh' : 'en';
  const admin = await enterSample(server, 'admin', 'UTC', language);
  return sampleParams(admin, await enterSample(server, 'employee', 'UTC', language), TODAY);
}

async function tourSample(server, look) {
  const params = await paramsFor(server, LOOKS[look]);
  const asAdmin = await enter(server, 'admin', LOOKS[look]);
  const faults = await tour(asAdmin, `${look}-admin`, stopsAt(FOR_ADMINS, params));
  await asAdmin.page.close();
  const asEmployee = await enter(server, 'employee', LOOKS[look]);
  faults.push(...(await tour(asEmployee, `${look}-employee`, stopsAt(OF_EMPLOYEES))));
  await asEmployee.page.close();
  const editor = await server.open({email: EDITOR}, LOOKS[look]);
  const alone = stopsAt(['Home', 'Settings', ...WITHOUT_COMPANY, ...FOR_EDITORS], params);
  return [...faults, ...(await tour(editor, `${look}-alone`, alone))];
}

test(
  'every screen is sound in the sample company',
  async () => {
    const server = await stage({LEARNING_EDITORS: EDITOR});
    await server.at(`${TODAY} 10:20`);
    expect(EVERY_SCREEN.length).toBeGreaterThan(50);
    const faults = await Promise.all(Object.keys(LOOKS).map(look => tourSample(server, look)));
    expect(faults.flat()).toEqual([]);
  },
  TIME_LIMIT_MS,
);

test(
  'every screen is sound in a company with nothing in it',
  async () => {
    const server = await stage();
    const founder = await server.person('Maya Ortiz');
    await founder.call(companiesApi.create, {body: {name: 'Northwind Tools', timeZone: 'UTC'}});
    const faults = await Promise.all(
      ['zh360', 'en390', 'wide'].map(async look =>
        tour(await server.open(founder, LOOKS[look]), `${look}-empty`, stopsAt(WITHOUT_RECORD)),
      ),
    );
    expect(faults.flat()).toEqual([]);
  },
  TIME_LIMIT_MS,
);

test(
  'every sheet that a button opens is sound',
  async () => {
    const server = await stage();
    await server.at(`${TODAY} 10:20`);
    const stops = stopsAt(FOR_ADMINS, await paramsFor(server, SHEET_LOOK));
    const seen = new Set();
    const shares = [0, 1, 2].map(share => stops.filter((_, index) => index % 3 === share));
    const faults = await Promise.all(
      shares.map(async share => {
        const phone = await enter(server, 'admin', {...SHEET_LOOK, serviceWorkers: 'block'});
        return new SheetHunt(phone, seen).visit(`sheet-${process.env.SHEETS ?? 'en360'}`, share);
      }),
    );
    expect(faults.flat()).toEqual([]);
    expect(seen.size).toBeGreaterThan(35);
  },
  TIME_LIMIT_MS,
);
