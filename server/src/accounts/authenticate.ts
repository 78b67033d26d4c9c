import type {Language} from '@workplace/core';
import type {Context} from '../area';
import {prepared} from '../db/prepared';
import type {Actor} from './actor';
import {LapsedSession, readAccessToken} from './tokens';

const sessionUser = prepared((sql, args: {sessionId: string}) =>
  sql
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('memberships', join =>
      join.onRef('memberships.userId', '=', 'users.id').on('memberships.leftAt', 'is', null),
    )
    .leftJoin('companies', 'companies.id', 'memberships.companyId')
    .select(['sessions.userId', 'users.name', 'email', 'region', 'companyId', 'role'])
    .select(row => row.fn.coalesce('users.timeZone', 'companies.timeZone').as('timeZone'))
    .where('sessions.id', '=', args.sessionId),
);

export async function authenticate(
  {db, signingKey}: Context,
  token: string,
  language: Language,
): Promise<Actor> {
  const {sessionId} = await readAccessToken(signingKey, token);
  const [user] = await sessionUser(db, {sessionId});
  if (!user) {
    throw new LapsedSession(sessionId);
  }
  return {sessionId, language, ...user, timeZone: user.timeZone ?? 'UTC'};
}
