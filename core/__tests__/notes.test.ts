import {expect, test} from 'vitest';
import {combineBlocks} from '@workplace/core/notes';

const text = value => ({kind: 'text', value});
const ID = '0198f0c2-7b1a-7c3d-8e4f-5a6b7c8d9e0f';

test('combining keeps the blocks of both versions once, also a file that was uploaded meanwhile', () => {
  const stored = [text('both'), {kind: 'image', value: `/media/${ID}`}, text('theirs')];
  const edited = [text('both '), {kind: 'image', value: `kept:${ID}.jpg`}, text(''), text('mine')];
  expect(combineBlocks(stored, edited)).toEqual([...stored, text('mine')]);
});
