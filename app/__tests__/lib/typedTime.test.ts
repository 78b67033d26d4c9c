import {readTypedTime} from 'lib/typedTime';

test.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['0930', '09:30'],
  ['18.05', '18:05'],
  ['１８：０５', '18:05'],
  ['23:59', '23:59'],
  ['24:00', null],
  ['9:60', null],
  ['9pm', null],
])('%s reads as %s', (typed, time) => expect(readTypedTime(typed)).toBe(time));
