import type {ServerResponse} from 'node:http';
import rateLimit from '@fastify/rate-limit';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {refusals} from '@workplace/core';
import {SERVER_TIME_HEADER} from '@workplace/core/events';
import type {Settings} from '../settings';

const {localOnly} = refusals({
  localOnly: {
    status: 403,
    en: '"workplace local" serves this machine only. Run "workplace serve" for others.',
    zh: '“workplace local”仅供本机使用，如需对外服务请运行“workplace serve”。',
  },
});

const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '[::1]'];
const FORWARDING_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip|.*-(client|connecting)-ip)$/;

const isLocal = (request: FastifyRequest): boolean =>
  LOOPBACK_NAMES.includes(request.hostname) &&
  !Object.keys(request.headers).some(name => FORWARDING_HEADER.test(name));

/** On the raw reply, where the browser build's own policy can replace them. */
export function setCommonHeaders(response: ServerResponse): void {
  response
    .setHeader(SERVER_TIME_HEADER, Date.now())
    .setHeader('cache-control', 'no-store')
    .setHeader('x-content-type-options', 'nosniff')
    .setHeader('referrer-policy', 'no-referrer')
    .setHeader('cross-origin-resource-policy', 'same-origin')
    .setHeader('content-security-policy', "default-src 'none'; frame-ancestors 'none'; sandbox");
}

/** What holds for every request, whatever its route. */
export async function guard(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    cache: 50_000,
    // Only a refusal tells of the limit.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
  app.addHook('onRequest', (request, reply, next) => {
    setCommonHeaders(reply.raw);
    next(settings.standIn && !isLocal(request) ? localOnly() : undefined);
  });
}
