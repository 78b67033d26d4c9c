import {originOf} from 'lib/serverAddress';

test.each([
  ['work.example.com', 'https://work.example.com'],
  [' HTTPS://Work.Example.com/app/members ', 'https://work.example.com'],
  ['http://localhost:8080/', 'http://localhost:8080'],
  ['[::1]:8080', 'https://[::1]:8080'],
  ['', null],
  ['two words', null],
  ['ftp://work.example.com', null],
  ['me@work.example.com', null],
])('%j is %j', (typed, origin) => expect(originOf(typed)).toBe(origin));
