import {randomUUID} from 'node:crypto';
import {refuse} from '@workplace/core';
import type {Tokens} from '@workplace/core/accounts';
import {DAY} from '@workplace/core/time';
import type {Context} from '../area';
import {closeSockets} from '../events/publish';
import {digest, randomToken, signAccessToken} from './tokens';

/** A sign-in ends after this long without a refresh. */
const IDLE_LIFE_MS = 90 * DAY;

const hashOf = ({signingKey}: Context, token: string): string => digest(signingKey, 'hash', token);

export async function startSession(context: Context, userId: string): Promise<Tokens> {
  const id = randomUUID();
  const refreshToken = randomToken();
  const refreshHash = hashOf(context, refreshToken);
  await context.db.write(({sql}) =>
    sql
      .insertInto('sessions')
      .values({id, userId, refreshHash, expiresAt: Date.now() + IDLE_LIFE_MS})
      .execute(),
  );
  return {accessToken: await signAccessToken(context.signingKey, id), refreshToken};
}

/**
 * Each refresh token has exactly one successor, derived from it. A client that lost the reply can
 * therefore repeat the call and get the same one, until that successor is itself used.
 */
export async function refreshSession(context: Context, presented: string): Promise<Tokens> {
  const refreshToken = digest(context.signingKey, 'successor', presented);
  const previousHash = hashOf(context, presented);
  const refreshHash = hashOf(context, refreshToken);
  const session = await context.db.write(({sql}) =>
    sql
      .updateTable('sessions')
      .set({refreshHash, previousHash, expiresAt: Date.now() + IDLE_LIFE_MS})
      .where('refreshHash', 'in', [previousHash, refreshHash])
      .where('expiresAt', '>', Date.now())
      .returning('id')
      .executeTakeFirst(),
  );
  if (!session) {
    throw refuse.signedOut();
  }
  return {accessToken: await signAccessToken(context.signingKey, session.id), refreshToken};
}

export function endSession(context: Context, refreshToken: string): Promise<void> {
  const hash = hashOf(context, refreshToken);
  return context.db.write(async tx => {
    const ended = await tx.sql
      .deleteFrom('sessions')
      .where(row => row.or([row('refreshHash', '=', hash), row('previousHash', '=', hash)]))
      .returning(['id', 'userId'])
      .executeTakeFirst();
    if (ended) {
      await closeSockets(tx, ended.userId, ended.id);
    }
  });
}
