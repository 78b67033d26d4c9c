import {readdirSync} from 'node:fs';
import {expect} from 'vitest';
import {linkTo} from './screens';

const AREAS = readdirSync('app/src/locales/en').map(file => file.replace('.ts', ''));
const UNTRANSLATED = new RegExp(
  `(?<![.\\w])(${AREAS.join('|')})\\.[a-z]\\w+|\\{\\{|\\b(undefined|NaN)\\b`,
);
const BROKEN = /Something went wrong|此页面出错了|could not be loaded|加载失败/;

const pathOf = url => new URL(url).pathname.replace(/\/$/, '');

export async function loaded(phone, label) {
  const {page} = phone;
  await phone.inFront(page.getByRole('heading')).first().waitFor();
  const spinners = phone.inFront(page.getByLabel(/^(Loading|加载中)$/));
  // A long list keeps one below its last row, out of sight, for the next page.
  const inSight = all =>
    all.filter(one => one.getBoundingClientRect().top < globalThis.innerHeight).length;
  await expect.poll(() => spinners.evaluateAll(inSight), {message: label}).toBe(0);
}

/** What is wrong with the screen or sheet in front, once it has loaded. It also saves its picture. */
export async function inspect(phone, label) {
  const {page} = phone;
  await loaded(phone, label);
  const flaws = await phone.flaws();
  const text = await page.locator('body').innerText();
  await page.screenshot({path: `e2e/screenshots/tour/${label}.png`});
  return [...flaws, ...phone.faults.splice(0), UNTRANSLATED.exec(text)?.[0], BROKEN.exec(text)?.[0]]
    .filter(Boolean)
    .map(fault => `${label}: ${fault}`);
}

/** Opens a screen as the browser's Forward would, without loading the app again. */
export async function goTo(phone, link) {
  const {page} = phone;
  await page.locator('[role=navigation]').waitFor({state: 'attached'});
  await page.evaluate(async url => {
    const {history, dispatchEvent, PopStateEvent, requestAnimationFrame} = globalThis;
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));
  }, `/app/${link}`);
  await loaded(phone, link);
}

/** Each screen as `[label, link]`. A list of parameters makes a stop of each. */
export const stopsAt = (names, params = {}) =>
  names.flatMap(name =>
    [params[name]]
      .flat()
      .map((given, index) => [index ? `${name}${index + 1}` : name, linkTo(name, given)]),
  );

/** Calls `look` on each tab of the screen in front, or once if it has none, and joins the results. */
export async function onEachTab(phone, label, look) {
  const tabs = await phone.inFront(phone.page.getByRole('tab')).all();
  const found = tabs.length === 0 ? await look(label, async () => {}) : [];
  for (const [index, tab] of tabs.entries()) {
    const choose = () => tab.dispatchEvent('click');
    await choose();
    found.push(...(await look(index ? `${label}-${index + 1}` : label, choose)));
  }
  return found;
}

/** The faults of each screen and of each of its tabs. */
export async function tour(phone, look, stops) {
  const faults = [];
  for (const [name, link] of stops) {
    await goTo(phone, link);
    faults.push(...(await onEachTab(phone, `${look}-${name}`, label => inspect(phone, label))));
    // The app rewrites a link that it could not open.
    expect(pathOf(phone.page.url())).toBe(pathOf(`${phone.url}/app/${link}`));
  }
  return faults;
}
