import multipart from '@fastify/multipart';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import type {z} from 'zod';
import {
  errorSchema,
  refuse,
  wordedIn,
  type Access,
  type Language,
  type ParsedOf,
  type Refusal,
  type ReplyOf,
  type Route,
} from '@workplace/core';
import {mediaRefusals} from '@workplace/core/media';
import type {Actor, MemberActor} from '../accounts/actor';
import {addressOf, languageOfRequest, makeAdmit, type Authenticate} from './admission';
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
  address(): string;
  file: R extends {uploadBytes: number} ? Upload : undefined;
  reply: FastifyReply;
};

/** Answers a route of `core`. By then the caller has its `access` and the input has its shape. */
export type Serve = <R extends Route>(
  route: R,
  handle: (call: Call<R>) => Promise<ReplyOf<R>>,
) => void;

/** The longest list of the API has 10,000 ids. */
const MAX_BODY_VALUES = 12_000;

/** Wording a fault for each of a megabyte of tiny values would hold up every other request. */
function requireModest(body: unknown): void {
  const values = [body];
  for (const value of values) {
    const parts = typeof value === 'object' && value !== null ? Object.values(value) : [];
    if (values.length + parts.length > MAX_BODY_VALUES) {
      throw refuse.tooLarge();
    }
    values.push(...parts);
  }
}

function parse(schema: z.ZodType | undefined, value: unknown, language: Language): unknown {
  const result = schema?.safeParse(value ?? {}, wordedIn(language));
  if (result?.error) {
    throw new InvalidInput(result.error);
  }
  return result?.data;
}

/** Room for a form's boundaries and headers. */
const FORM_BYTES = 64 * 1024;

async function readUpload(request: FastifyRequest, limit: number): Promise<Upload> {
  const tooLarge = (): Refusal => mediaRefusals.fileTooLarge({megabytes: limit / 1024 / 1024});
  if (Number(request.headers['content-length']) > limit + FORM_BYTES) {
    throw tooLarge();
  }
  // The library's own error for a file that it cut short does not always fire, so it is not used.
  const options = {
    limits: {fileSize: limit, files: 1, fields: 8, fieldSize: 1024},
    throwFileSizeLimit: false,
  };
  const part = await request.file(options).catch(() => undefined);
  const bytes = await part?.toBuffer().catch(() => undefined);
  if (part?.file.truncated) {
    throw tooLarge();
  }
  if (!part || !bytes) {
    throw mediaRefusals.noFile();
  }
  return {name: part.filename, bytes};
}

export async function makeServe(app: FastifyInstance, authenticate: Authenticate): Promise<Serve> {
  await app.register(multipart);
  // Input is parsed in the handler, where the caller's language is known.
  app.setValidatorCompiler(() => () => true);
  // Parsing a reply drops whatever its schema does not name, so a stray column cannot leak.
  app.setSerializerCompiler<z.ZodType>(
    ({schema}) =>
      data =>
        JSON.stringify(schema.parse(data)),
  );
  const admit = makeAdmit(app, authenticate);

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
      onRequest: (request, reply) => admit(request, reply, route.access),
      handler: async (request, reply) => {
        const language = languageOfRequest(request);
        requireModest(request.body);
        const call = {
          params: parse(route.params, request.params, language),
          query: parse(route.query, request.query, language),
          body: parse(route.body, request.body, language),
          file: route.uploadBytes ? await readUpload(request, route.uploadBytes) : undefined,
          actor: request.actor,
          language,
          address: () => addressOf(request),
          reply,
        };
        return handle(call as unknown as Call<R>);
      },
    });
  };
}
