import {connect} from 'node:net';
import {text} from 'node:stream/consumers';
import {expect, test} from 'vitest';
import {accountsApi} from '@workplace/core/accounts';
import {mediaApi} from '@workplace/core/media';
import {PNG, testServer} from '../support/server';
import {pngDeclaring} from './files';

const GUARDED = {
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
  'referrer-policy': 'no-referrer',
  'cross-origin-resource-policy': 'same-origin',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'; sandbox",
};
const FORM = 'multipart/form-data; boundary=x';
const PART = '--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n';

// prettier-ignore
const MALFORMED = [
  ['400 unreadable', 'GET /customers/%E0%A4%A'],
  ['400 unreadable', `GET /customers/${'a'.repeat(500)}`],
  ['400 badInput',   'GET /customers/%00'],
  ['404 notFound',   'GET //customers/..%2f..%2fdata'],
  ['404 notFound',   'PUT /health'],
  ['400 badInput',   'GET /customers?q=a&q=b'],
  ['400 badInput',   'GET /customers?list=mine&list=company'],
  ['400 badInput',   'GET /customers?q=%00'],
  ['400 badCursor',  'GET /notes?cursor=%ff%fe'],
  ['400 badCursor',  'GET /todo?cursor=__proto__'],
  ['400 unreadable', 'PATCH /me', '{"name":'],
  ['400 unreadable', 'PATCH /me', ''],
  ['400 unreadable', 'PATCH /me', '{"__proto__":{"name":"x"}}'],
  ['400 unreadable', 'PATCH /me', '<name/>', 'application/xml'],
  ['400 badInput',   'PATCH /me', '{"name":"x"}', 'text/plain'],
  ['400 badInput',   'PATCH /me', '{"name":"\\ud83d"}'],
  ['400 badInput',   'PATCH /me', `{"name":${'['.repeat(5000)}${']'.repeat(5000)}}`],
  ['413 tooLarge',   'PATCH /me', `{"name":${'['.repeat(200_000)}${']'.repeat(200_000)}}`],
  ['413 tooLarge',   'POST /notes', JSON.stringify({blocks: Array(300_000).fill(0)})],
  ['400 badInput',   'POST /punches', '{"kind":"in","lat":1e999,"lng":-1e999}'],
  ['400 noFile',     'POST /media', '{}'],
  ['400 noFile',     'POST /media', 'no parts', FORM],
  ['400 noFile',     'POST /media', `${PART}cut short`, FORM],
  ['400 noFile',     'POST /media', PART, 'multipart/form-data'],
];

test('a malformed request gets a code, a message and the security headers', async () => {
  const server = await testServer();
  const ann = await server.person('Ann');
  for (const [expected, line, body, type = 'application/json'] of MALFORMED) {
    const [method, path] = line.split(' ');
    const headers = {
      authorization: `Bearer ${ann.token}`,
      'accept-language': 'zh-CN',
      ...(body !== undefined && {'content-type': type}),
    };
    const reply = await fetch(server.url + path, {method, headers, body});
    const {code, message} = await reply.json();
    const label = `${line} ${body}`.slice(0, 80);
    expect.soft(`${reply.status} ${code}`, label).toBe(expected);
    expect.soft(message, label).toMatch(/\p{Script=Han}/u);
    expect.soft(Object.fromEntries(reply.headers), label).toMatchObject(GUARDED);
  }
  expect((await ann.call(accountsApi.me)).name).toBe('Ann');
});

test('what is not HTTP, or has oversized headers, gets a code and a message too', async () => {
  const {hostname, port} = new URL((await testServer()).url);
  const answerTo = async request => {
    const [head, body] = (await text(connect(Number(port), hostname).end(request))).split(
      '\r\n\r\n',
    );
    return [head.split(' ')[1], JSON.parse(body)];
  };
  const message = expect.any(String);
  expect(await answerTo('hello\r\n\r\n')).toEqual(['400', {code: 'unreadable', message}]);
  const longHeader = `GET /health HTTP/1.1\r\nx: ${'a'.repeat(17_000)}\r\n\r\n`;
  expect(await answerTo(longHeader)).toEqual(['413', {code: 'tooLarge', message}]);
});

test('half an emoji is dropped, and whole ones are kept', async () => {
  const ann = await (await testServer()).person('Ann');
  const body = {name: '\ude00Ann 😀 \ud83d'};
  expect((await ann.call(accountsApi.updateMe, {body})).name).toBe('Ann 😀');
});

const uploadOf = bytes => ({file: {name: 'page.html', bytes}});

test('an upload never runs as a page', async () => {
  const ann = await (await testServer()).person('Ann');
  const script = '<script>document.title = 1</script>';
  for (const page of [`<!doctype html>${script}`, `<?xml version="1.0"?><svg>${script}</svg>`]) {
    expect(await ann.refusal(mediaApi.upload, uploadOf(page))).toBe('400 unsupportedMedia');
  }
  const {url} = await ann.call(
    mediaApi.upload,
    uploadOf(Buffer.concat([PNG, Buffer.from(script)])),
  );
  expect(Object.fromEntries((await ann.download(url)).headers)).toMatchObject({
    ...GUARDED,
    'content-type': 'image/png',
    'content-disposition': 'attachment',
  });
});

const hex = (...parts) => Buffer.from(parts.join('').replaceAll(' ', ''), 'hex');
const big = (value, bytes) => value.toString(16).padStart(2 * bytes, '0');
const little = (value, bytes) => hex(big(value, bytes)).reverse().toString('hex');
const frame = (width, height) => `ffc2 000b 08 ${big(height, 2)} ${big(width, 2)} 01 011100`;
const webp = (chunk, data) =>
  hex('52494646 20000000 57454250', Buffer.from(chunk).toString('hex'), '10000000', data);

const IMAGES = {
  PNG: pngDeclaring,
  'JPEG with a thumbnail': (width, height) =>
    hex('ffd8 ffe1 000f', frame(160, 120), 'ff', frame(width, height), 'ffd9'),
  'lossy WebP': (width, height) =>
    webp('VP8 ', `000000 9d012a ${little(width, 2)} ${little(height, 2)}`),
  'lossless WebP': (width, height) =>
    webp('VP8L', `2f ${little(width - 1 + (height - 1) * 2 ** 14, 4)}`),
  'extended WebP': (width, height) =>
    webp('VP8X', `00000000 ${little(width - 1, 3)} ${little(height - 1, 3)}`),
};

test('an image may declare 70 megapixels and no more', async () => {
  const ann = await (await testServer()).person('Ann');
  for (const [format, imageOf] of Object.entries(IMAGES)) {
    const answer = async bytes => (await ann.send(mediaApi.upload, uploadOf(bytes))).body.code;
    expect(await answer(imageOf(10_000, 7000)), format).toBeUndefined();
    expect(await answer(imageOf(10_000, 7001)), format).toBe('tooManyPixels');
    expect(await answer(imageOf(1, 1).subarray(0, 22)), format).toBe('unsupportedMedia');
  }
});
