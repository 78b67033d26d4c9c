import {expect, test} from 'vitest';
import {readingMinutes} from '@workplace/core/learning';

test('reading time counts words, and Chinese by character', () => {
  expect(readingMinutes('Short.')).toBe(1);
  expect(readingMinutes('word '.repeat(1000))).toBe(5);
  expect(readingMinutes('一二三四，'.repeat(300))).toBe(3);
  expect(readingMinutes('word 一二'.repeat(400))).toBe(4);
});
