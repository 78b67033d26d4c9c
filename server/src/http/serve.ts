import multipart from '@fastify/multipart';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import type {z} from 'zod';
import {
  errorSchema,
  languageOf,
  refuse,
  wordedIn,
  type Access,
  type Language,
  type ParsedOf,
  type ReplyOf,
  type Route,
} from '@workplace/core';
import {mediaRefusals} from '@workplace/core/media';
import type {Actor, MemberActor} from '../accounts/actor';
import {InvalidInput} from './errors';

export interface Upload {
  name: string;
  bytes: Buffer;
}

type ActorFor<A extends Access> = A extends 'public'
  ? undefined
  : A extends 'user'
    ? Actor
    : MemberActor;

export type Call<R extends Route> = ParsedOf<R> & {
  actor: ActorFor<R['access']>;
  language: Language;
  file: R extends {uploadBytes: number} ? Upload : undefined;
  reply: FastifyReply;
};

/** Answers a route of `core`. By then the caller has its `access` and the input has its shape. */
export type Serve = <R extends Route>(
  route: R,
  handle: (call: Call<R>) => Promise<ReplyOf<R>>,
) => void;

type Authenticate = (token: string, language: Language) => Promise<Actor>;

declare module 'fastify' {
  interface FastifyRequest {
    actor?: Actor;
  }
}

/** Per minute. A phone that was offline delivers its queue, photos included, in one burst. */
const REQUESTS_PER_ACCOUNT = 3000;
/** Per minute, before sign-in. A whole office shares one address. */
const REQUESTS_PER_ADDRESS = 6000;

const languageOfRequest = (request: FastifyRequest): Language =>
  languageOf(request.headers['accept-language']);

function parse(schema: z.ZodType | undefined, value: unknown, language: Language): unknown {
  const result = schema?.safeParse(value ?? {}, wordedIn(language));
  if (result?.error) {
    throw new InvalidInput(result.error);
  }
  return result?.data;
}

async function readUpload(request: FastifyRequest, limit: number): Promise<Upload> {
  // The library's own error for a file that it cut short does not always fire, so it is not used.
  const options = {limits: {fileSize: limit, files: 1, fields: 8}, throwFileSizeLimit: false};
  const part = await request.file(options).catch(() => undefined);
  const bytes = await part?.toBuffer().catch(() => undefined);
  if (part?.file.truncated) {
    throw mediaRefusals.fileTooLarge({megabytes: limit / 1024 / 1024});
  }
  if (!part || !bytes) {
    throw mediaRefusals.noFile();
  }
  return {name: part.filename, bytes};
}

export async function makeServe(app: FastifyInstance, authenticate: Authenticate): Promise<Serve> {
  await app.register(multipart);
  app.decorateRequest('actor');
  // Input is parsed in the handler, where the caller's language is known.
  app.setValidatorCompiler(() => () => true);
  // Parsing a reply drops whatever its schema does not name, so a stray column cannot leak.
  app.setSerializerCompiler<z.ZodType>(
    ({schema}) =>
      data =>
        JSON.stringify(schema.parse(data)),
  );
  const limitRate = app.rateLimit({
    timeWindow: '1 minute',
    max: request => (request.actor ? REQUESTS_PER_ACCOUNT : REQUESTS_PER_ADDRESS),
    keyGenerator: request => request.actor?.userId ?? request.ip,
    errorResponseBuilder: () => refuse.tooOften(),
  });

  async function admit(request: FastifyRequest, access: Access): Promise<void> {
    if (access === 'public') {
      return;
    }
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    request.actor = await authenticate(token, languageOfRequest(request));
    if (access !== 'user' && !request.actor.companyId) {
      throw refuse.noCompany();
    }
    if (access === 'admin' && request.actor.role !== 'admin') {
      throw refuse.adminOnly();
    }
  }

  return <R extends Route>(route: R, handle: (call: Call<R>) => Promise<ReplyOf<R>>) => {
    app.route({
      method: route.method,
      url: route.path,
      schema: {
        summary: route.summary,
        description: `Access: ${route.access}.`,
        security: route.access === 'public' ? [] : [{bearer: []}],
        ...(route.params && {params: route.params}),
        ...(route.query && {querystring: route.query}),
        ...(route.body && {body: route.body}),
        ...(route.uploadBytes && {consumes: ['multipart/form-data']}),
        response: {200: route.reply, default: errorSchema},
      },
      onRequest: [request => admit(request, route.access), limitRate],
      handler: async (request, reply) => {
        const language = languageOfRequest(request);
        const call = {
          params: parse(route.params, request.params, language),
          query: parse(route.query, request.query, language),
          body: parse(route.body, request.body, language),
          file: route.uploadBytes ? await readUpload(request, route.uploadBytes) : undefined,
          actor: request.actor,
          language,
          reply,
        };
        return handle(call as unknown as Call<R>);
      },
    });
  };
}
