import {createHmac, randomBytes, subtle, type webcrypto} from 'node:crypto';
import {errors, jwtVerify, SignJWT} from 'jose';
import {LRUCache} from 'lru-cache';
import {Refusal, refuse} from '@workplace/core';
import {MINUTE, SECOND} from '@workplace/core/time';
import type {Database} from '../db/database';

const ACCESS_LIFE_MS = 15 * MINUTE;

/** One secret, as each of the two libraries that use it takes it without importing it again. */
export interface SigningKey {
  bytes: Buffer;
  imported: webcrypto.CryptoKey;
}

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
export async function loadSigningKey(db: Database, standIn: boolean): Promise<SigningKey> {
  const name = standIn ? 'standInKey' : 'signingKey';
  const bytes = await db.write(async ({sql}) => {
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
  const hmac = {name: 'HMAC', hash: 'SHA-256'};
  return {bytes, imported: await subtle.importKey('raw', bytes, hmac, false, ['sign', 'verify'])};
}

export function digest(key: SigningKey, purpose: string, value: string): string {
  return createHmac('sha256', key.bytes).update(`${purpose}:${value}`).digest('base64url');
}

export function signAccessToken(key: SigningKey, sessionId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({alg: 'HS256'})
    .setSubject(sessionId)
    .setExpirationTime(Math.floor((Date.now() + ACCESS_LIFE_MS) / SECOND))
    .sign(key.imported);
}

/** Checking a signature costs more than the rest of a punch, so each token is checked once. */
const checked = new LRUCache<string, Grant & {key: SigningKey}>({max: 20_000});

export async function readAccessToken(key: SigningKey, token: string): Promise<Grant> {
  let grant = checked.get(token);
  if (grant?.key !== key) {
    const {payload} = await jwtVerify(token, key.imported, {algorithms: ['HS256']}).catch(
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
