import {expect} from 'vitest';
import {sampleApi} from '@workplace/core/sample';
import {Person, send} from './people';

/** The sample company's admin or employee, with the fields of `GET /me`. */
export async function enterSample(server, as, timeZone = 'UTC', language = 'en') {
  const {status, body} = await send(
    server,
    sampleApi.enter,
    {body: {as, timeZone}},
    {'accept-language': language},
  );
  expect(status, body.message).toBe(200);
  const {user, accessToken: token, refreshToken} = body;
  return Object.assign(new Person(server, user.name), user, {token, refreshToken});
}
