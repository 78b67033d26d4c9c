import {expect, test} from 'vitest';
import {stage} from './support/stage';

test('a visitor enters the sample company, clocks in where they are, and gets a fresh one next week', async () => {
  const server = await stage();
  await server.at('2026-06-24 14:20+08:00');
  const phone = await server.open(null, {timezoneId: 'Asia/Singapore'});
  await phone.see('Or look around a sample company');
  expect(await phone.flaws()).toEqual([]);
  await phone.shot('sample-sign-in');
  await phone.tap('Enter as an employee');
  await phone.see('Grace Holloway');
  await phone.see(/^Sample company/);
  await phone.shot('sample-home');

  await phone.menu('Check-in');
  await phone.see(/Local branch/);
  await phone.shot('sample-check-in');
  await phone.tap('Clock in');
  await phone.see(/^Clocked in/);
  await phone.see(/on time/);

  await server.at('2026-07-01 08:50+08:00');
  await phone.visit('');
  await phone.see(/from an earlier day/);
  await phone.tap('Enter as its admin');
  await phone.see('Helen Ashworth');
  await phone.shot('sample-admin');
});
