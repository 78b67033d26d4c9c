import {readdirSync} from 'node:fs';
import {expect, test} from 'vitest';
import {companiesApi} from '@workplace/core/companies';
import {enterSample} from '../server/__tests__/support/sample';
import {linkTo, sampleParams, SCREENS} from './support/screens';
import {stage} from './support/stage';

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

const EVERY_SCREEN = Object.keys(SCREENS);
const FOR_EDITORS = ['NewLearningItem', 'EditLearningItem', 'UnansweredQuestions'];
const WITHOUT_COMPANY = ['CompanyChoice'];
const FOR_ADMINS = EVERY_SCREEN.filter(
  name => ![...FOR_EDITORS, ...WITHOUT_COMPANY].includes(name),
);
const WITHOUT_RECORD = FOR_ADMINS.filter(name => !SCREENS[name].includes(':'));
const TABS_ARE_SCREENS = ['Team'];

const AREAS = readdirSync('app/src/locales/en').map(file => file.replace('.ts', ''));
const UNTRANSLATED = new RegExp(
  `(?<![.\\w])(${AREAS.join('|')})\\.[a-z]\\w+|\\{\\{|\\b(undefined|NaN)\\b`,
);
const BROKEN = /Something went wrong|此页面出错了|could not be loaded|加载失败/;

const pathOf = url => new URL(url).pathname.replace(/\/$/, '');

/** What is wrong with the screen in front, once it has loaded. It also saves its picture. */
async function inspect(phone, label) {
  const {page} = phone;
  await phone.inFront(page.getByRole('heading')).first().waitFor();
  const spinners = phone.inFront(page.getByLabel(/^(Loading|加载中)$/));
  await expect.poll(() => spinners.count(), {message: label}).toBe(0);
  const flaws = await phone.flaws();
  const text = await page.locator('body').innerText();
  await page.screenshot({path: `e2e/screenshots/tour/${label}.png`});
  return [...flaws, ...phone.faults.splice(0), UNTRANSLATED.exec(text)?.[0], BROKEN.exec(text)?.[0]]
    .filter(Boolean)
    .map(fault => `${label}: ${fault}`);
}

/** Opens each screen as the browser's Forward would, without loading the app again, and lists its faults. */
async function tour(phone, label, names, params = {}) {
  const {page} = phone;
  const faults = [];
  await page.locator('[role=navigation]').waitFor({state: 'attached'});
  for (const name of names) {
    const link = `/app/${linkTo(name, params[name])}`;
    await page.evaluate(url => {
      const {history, dispatchEvent, PopStateEvent} = globalThis;
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, link);
    faults.push(...(await inspect(phone, `${label}-${name}`)));
    // The app rewrites a link that it could not open.
    expect(pathOf(page.url())).toBe(pathOf(phone.url + link));
    const tabs = TABS_ARE_SCREENS.includes(name)
      ? await phone.inFront(page.getByRole('tab')).all()
      : [];
    for (const [index, tab] of tabs.slice(1).entries()) {
      await tab.click();
      faults.push(...(await inspect(phone, `${label}-${name}-${index + 2}`)));
    }
  }
  return faults;
}

async function tourSample(server, look) {
  const language = LOOKS[look].locale ? 'zh' : 'en';
  const admin = await enterSample(server, 'admin', 'UTC', language);
  const params = await sampleParams(
    admin,
    await enterSample(server, 'employee', 'UTC', language),
    TODAY,
  );
  const asAdmin = await server.open(null, LOOKS[look]);
  await asAdmin.tap(/as its admin|以管理员身份/);
  const faults = await tour(asAdmin, `${look}-admin`, FOR_ADMINS, params);
  await asAdmin.page.close();
  const asEmployee = await server.open(null, LOOKS[look]);
  await asEmployee.tap(/as an employee|以员工身份/);
  const own = ['Home', 'CheckIn', 'MyAttendance', 'Approvals'];
  faults.push(...(await tour(asEmployee, `${look}-employee`, own)));
  await asEmployee.page.close();
  const editor = await server.open({email: EDITOR}, LOOKS[look]);
  return [
    ...faults,
    ...(await tour(editor, `${look}-alone`, [...WITHOUT_COMPANY, ...FOR_EDITORS], params)),
  ];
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
        tour(await server.open(founder, LOOKS[look]), `${look}-empty`, WITHOUT_RECORD),
      ),
    );
    expect(faults.flat()).toEqual([]);
  },
  TIME_LIMIT_MS,
);
