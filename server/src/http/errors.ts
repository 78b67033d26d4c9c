import {STATUS_CODES} from 'node:http';
import type {FastifyError, FastifyInstance, FastifyServerOptions} from 'fastify';
import type {z} from 'zod';
import {languageOf, Refusal, refuse, type Text} from '@workplace/core';
import {setCommonHeaders} from './guards';

export class InvalidInput extends Error {
  readonly fields: Record<string, string>;

  constructor({issues}: z.ZodError) {
    const faults = issues.slice(0, 20).map(({path, message}) => [path.join('.'), message] as const);
    super(faults.map(([field, message]) => (field ? `${field}: ${message}` : message)).join(' '));
    this.fields = Object.fromEntries(faults);
  }
}

const FAULT: Text = {
  en: 'The server could not do that just now. Please try again.',
  zh: '服务器暂时无法处理，请重试。',
};

function refusalFor(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.statusCode === 413) {
    return refuse.tooLarge();
  }
  return error.statusCode && error.statusCode < 500 ? refuse.unreadable() : undefined;
}

/** Fastify's options for requests that it turns away before any hook or route sees them. */
export const earlyErrors = {
  frameworkErrors(_, request, reply) {
    const {status, code, text} = refuse.unreadable();
    const message = text[languageOf(request.headers['accept-language'])];
    setCommonHeaders(reply.raw);
    reply.raw.writeHead(status, {'content-type': 'application/json; charset=utf-8'});
    reply.raw.end(JSON.stringify({code, message}));
  },
  clientErrorHandler(error, socket) {
    // A request that is too slow gets no answer, so that the app keeps it and tries again.
    if (socket.writable && error.code?.startsWith('HPE_')) {
      const {status, code, message} =
        error.code === 'HPE_HEADER_OVERFLOW' ? refuse.tooLarge() : refuse.unreadable();
      const body = JSON.stringify({code, message});
      const head = [
        `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
        'content-type: application/json',
        `content-length: ${Buffer.byteLength(body)}`,
        'connection: close',
      ];
      socket.write([...head, '', body].join('\r\n'));
    }
    socket.destroy();
  },
} satisfies FastifyServerOptions;

/** Every failure leaves as `{code, message}`, in the caller's language. */
export function answerErrors(app: FastifyInstance): void {
  app.setNotFoundHandler(() => {
    throw refuse.notFound();
  });
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    if (error instanceof InvalidInput) {
      return reply.code(400).send({code: 'badInput', message: error.message, fields: error.fields});
    }
    const language = languageOf(request.headers['accept-language']);
    const refusal = refusalFor(error);
    if (!refusal) {
      // Only the stack: a database error's other fields can quote the row.
      request.log.error({route: request.routeOptions.url}, error.stack);
      return reply.code(500).send({code: 'serverFault', message: FAULT[language]});
    }
    const message = refusal.text[language];
    const fields = refusal.field ? {[refusal.field]: message} : undefined;
    return reply.code(refusal.status).send({code: refusal.code, message, fields});
  });
}
