import {fork} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {chromium} from 'playwright-core';
import {afterAll, expect, onTestFinished} from 'vitest';
import {findChromium} from '../../scripts/chromium';
import {iso, SITE, START, withPeople} from '../../server/__tests__/support/people';
import {Phone} from './phone';

export * from '../../server/__tests__/support/outbox';
export * from '../../server/__tests__/support/people';

let launching;

const launch = () =>
  (launching ??= chromium.launch({
    executablePath: findChromium(),
    args: ['--use-fake-device-for-media-stream', '--autoplay-policy=no-user-gesture-required'],
  }));

afterAll(async () => (await launching)?.close());

/** The built server, as `workplace local` runs it unless told otherwise, and browsers that share its clock. */
export async function stage(env = {}, command = 'local') {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'workplace-e2e-'));
  let shift = Date.parse(iso(START)) - Date.now();
  const child = fork('dist/server/workplace.js', [command], {
    execArgv: ['--require', path.join(import.meta.dirname, 'clock.cjs')],
    env: {
      ...process.env,
      PORT: '0',
      DATA_DIR: dataDir,
      DATABASE_URL: '',
      TEST_START: Date.now() + shift,
      ...env,
    },
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const phones = [];
  onTestFinished(async ({task}) => {
    for (const [index, phone] of phones.entries()) {
      if (task.result?.state === 'fail') {
        await phone
          .shot(`failed-${task.name.replace(/\W+/g, '-').slice(0, 60)}-${index}`)
          .catch(() => {});
      }
      await phone.context.close();
    }
    child.kill('SIGKILL');
    await once(child, 'exit');
    await rm(dataDir, {recursive: true, force: true});
    expect(phones.flatMap(phone => phone.faults)).toEqual([]);
  });
  const [greeting] = await once(child.stdout, 'data');
  const url = /http:\S+/.exec(greeting)[0];
  child.stdout.pipe(process.stdout);

  return withPeople({
    url,
    dataDir,

    /** Sets the clocks of the server and of every open browser. They keep running. */
    async at(time) {
      shift = Date.parse(iso(time)) - Date.now();
      child.send(Date.now() + shift);
      await once(child, 'message');
      await Promise.all(phones.map(phone => phone.context.clock.setSystemTime(Date.now() + shift)));
    },

    /** A browser at the app, signed in as `person` if given. Other options go to Playwright's context. */
    async open(person, {width = 390, height = 844, ...options} = {}) {
      const context = await (
        await launch()
      ).newContext({
        viewport: {width, height},
        locale: 'en-GB',
        timezoneId: 'UTC',
        permissions: ['geolocation', 'microphone'],
        geolocation: {latitude: SITE.lat, longitude: SITE.lng, accuracy: 12},
        ...options,
      });
      context.setDefaultTimeout(30_000);
      await context.clock.setSystemTime(Date.now() + shift);
      const phone = new Phone(url, context, await context.newPage());
      phones.push(phone);
      await phone.visit('');
      if (person) {
        await phone.signIn(person.email);
      }
      return phone;
    },
  });
}
