import {normalizeIP} from '@fastify/rate-limit';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {languageOf, Refusal, refuse, type Access, type Language} from '@workplace/core';
import {MINUTE} from '@workplace/core/time';
import type {Actor} from '../accounts/actor';
import {LapsedSession} from '../accounts/tokens';

export type Authenticate = (token: string, language: Language) => Promise<Actor>;
type Admit = (request: FastifyRequest, reply: FastifyReply, access: Access) => Promise<void>;

declare module 'fastify' {
  interface FastifyRequest {
    actor?: Actor;
    /** Whose limit the request counts against. */
    quota: Quota;
  }
}

interface Quota {
  key: string;
  perMinute: number;
}

/** A phone that was offline delivers its queue, photos included, in one burst. */
const PER_ACCOUNT = 3000;
/** For each route that needs no sign-in. A whole office shares one address. */
const PER_ADDRESS = 6000;
const UNKNOWN_TOKENS_PER_ADDRESS = 1200;

export const languageOfRequest = (request: FastifyRequest): Language =>
  languageOf(request.headers['accept-language']);

/** The caller's IPv4 address, or IPv6 network: one subscriber has a whole /64. */
export const addressOf = (request: FastifyRequest): string => normalizeIP(request.ip ?? '', 64);

/**
 * A token that we issued counts for its own session, even once lapsed: the app refreshes on a 401,
 * so a neighbour's flood of bad tokens must not turn that into a 429.
 */
const quotaOfRefused = (request: FastifyRequest, refusal: Refusal): Quota =>
  refusal instanceof LapsedSession
    ? {key: refusal.sessionId, perMinute: PER_ACCOUNT}
    : {key: addressOf(request), perMinute: UNKNOWN_TOKENS_PER_ADDRESS};

/** Finds the caller, counts the request and checks its access, all before the body is read. */
export function makeAdmit(app: FastifyInstance, authenticate: Authenticate): Admit {
  app.decorateRequest('actor');
  app.decorateRequest('quota');
  const limitRate = app.rateLimit({
    timeWindow: MINUTE,
    max: request => request.quota.perMinute,
    keyGenerator: request => request.quota.key,
    errorResponseBuilder: () => refuse.tooOften(),
  });
  const count = (request: FastifyRequest, reply: FastifyReply, quota: Quota): unknown =>
    limitRate.call(app, Object.assign(request, {quota}), reply);

  return async (request, reply, access) => {
    if (access === 'public') {
      const key = `${addressOf(request)} ${request.routeOptions.url}`;
      await count(request, reply, {key, perMinute: PER_ADDRESS});
      return;
    }
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    try {
      request.actor = await authenticate(token, languageOfRequest(request));
    } catch (error) {
      if (error instanceof Refusal) {
        await count(request, reply, quotaOfRefused(request, error));
      }
      throw error;
    }
    const {userId, companyId, role} = request.actor;
    await count(request, reply, {key: userId, perMinute: PER_ACCOUNT});
    if (access !== 'user' && !companyId) {
      throw refuse.noCompany();
    }
    if (access === 'admin' && role !== 'admin') {
      throw refuse.adminOnly();
    }
  };
}
