import {createHmac, randomBytes} from 'node:crypto';
import {errors, jwtVerify, SignJWT} from 'jose';
import {LRUCache} from 'lru-cache';
import {Refusal, refuse} from '@workplace/core';
import {MINUTE, SECOND} from '@workplace/core/time';
import type {Database} from '../db/database';

const ACCESS_LIFE_MS = 15 * MINUTE;

export interface Grant {
  sessionId: string;
  expiresAt: number;
}

/** Refuses a token that this server issued, but that has expired or was signed out. */
export class LapsedSession extends Refusal {
  constructor(readonly sessionId: string) {
    const {status, code, text} = refuse.signedOut();
    super(status, code, text);
  }
}

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** The stand-in has a key of its own, so nothing that it issued means anything to the real server. */
export function loadSigningKey(db: Database, standIn: boolean): Promise<Uint8Array> {
  const name = standIn ? 'standInKey' : 'signingKey';
  return db.write(async ({sql}) => {
    await sql
      .insertInto('secrets')
      .values({name, value: randomToken()})
      .onConflict(clash => clash.doNothing())
      .execute();
    const {value} = await sql
      .selectFrom('secrets')
      .select('value')
      .where('name', '=', name)
      .executeTakeFirstOrThrow();
    return Buffer.from(value, 'base64url');
  });
}

export function digest(key: Uint8Array, purpose: string, value: string): string {
  return createHmac('sha256', key).update(`${purpose}:${value}`).digest('base64url');
}

export function signAccessToken(key: Uint8Array, sessionId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({alg: 'HS256'})
    .setSubject(sessionId)
    .setExpirationTime(Math.floor((Date.now() + ACCESS_LIFE_MS) / SECOND))
    .sign(key);
}

/** Checking a signature costs more than the rest of a punch, so each token is checked once. */
const checked = new LRUCache<string, Grant & {key: Uint8Array}>({max: 20_000});

export async function readAccessToken(key: Uint8Array, token: string): Promise<Grant> {
  let grant = checked.get(token);
  if (grant?.key !== key) {
    const {payload} = await jwtVerify(token, key, {algorithms: ['HS256']}).catch(
      (error: unknown) => {
        throw error instanceof errors.JWTExpired
          ? new LapsedSession(String(error.payload.sub))
          : refuse.signedOut();
      },
    );
    grant = {key, sessionId: String(payload.sub), expiresAt: Number(payload.exp) * SECOND};
    checked.set(token, grant);
  }
  if (grant.expiresAt <= Date.now()) {
    throw new LapsedSession(grant.sessionId);
  }
  return grant;
}
