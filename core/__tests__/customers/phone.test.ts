import {expect, test} from 'vitest';
import {numberToDial, phoneKeyOf} from '@workplace/core/customers';

test.each([
  ['020 7946 0123', 'GB', '+442079460123'],
  ['+44 (0)20 7946-0123', 'US', '+442079460123'],
  ['0044 20 7946 0123', 'DE', '+442079460123'],
  ['１３１ ２３４５ ６７８９', 'CN', '+8613123456789'],
  ['020 7946 0123', null, '02079460123'],
  ['020 7946 0123', 'ZZ', '02079460123'],
  ['ext. 12', 'GB', '12'],
  ['ask reception', 'GB', null],
  [null, 'GB', null],
])('%s in %s is compared as %s', (typed, region, key) => {
  expect(phoneKeyOf(typed, region)).toBe(key);
});

test.each([
  ['+44 (0)20 7946-0123', '+442079460123'],
  ['(020) 7946 0123 ext. 12', '02079460123'],
  ['131 2345 6789', '13123456789'],
  ['ask reception', null],
])('%s is dialled as %s', (typed, number) => {
  expect(numberToDial(typed)).toBe(number);
});
