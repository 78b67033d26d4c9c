import type {FastifyError, FastifyInstance} from 'fastify';
import type {z} from 'zod';
import {languageOf, Refusal, refuse, type Text} from '@workplace/core';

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
