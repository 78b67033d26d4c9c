import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {expect, test} from 'vitest';
import {refuse} from '@workplace/core';
import {askerOf} from '../src/otherProcess';
import {scratchFolder} from './operations/support';

const PROGRAM = `process.on('message', async ({act}) => {
  (await import('node:fs')).closeSync(2);
  const hoard = [];
  while (act === 'hoard') hoard.push(new Array(100_000).fill(hoard.length));
  if (act === 'crash') process.exit(1);
  if (act === 'answer') process.send({answer: 'here'});
});`;

test('only running out of time or memory is blamed on the file, and the next question is answered', async () => {
  const program = path.join(await scratchFolder(), 'program');
  await writeFile(`${program}.ts`, PROGRAM);
  const ask = askerOf(program, refuse.tooLarge, {timeLimitMs: 20_000, heapMb: 64});
  await expect(ask({act: 'crash'})).rejects.toThrow('ended with 1');
  await expect(ask({act: 'hoard'})).rejects.toMatchObject({status: 413});
  expect(await ask({act: 'answer'})).toBe('here');
  const hurried = askerOf(program, refuse.tooLarge, {timeLimitMs: 100, heapMb: 64});
  await expect(hurried({act: 'wait'})).rejects.toMatchObject({status: 413});
});
