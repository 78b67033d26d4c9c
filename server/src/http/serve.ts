import multipart from '@fastify/multipart';
import type {FastifyInstance, FastifyReply} from 'fastify';
import {z} from 'zod';
import {
  errorSchema,
  refuse,
  wordedIn,
  type Access,
  type Language,
  type ParsedOf,
  type ReplyOf,
  type Route,
} from '@workplace/core';
import type {Actor, MemberActor} from '../accounts/actor';
import {addressOf, languageOfRequest, makeAdmit, type Authenticate} from './admission';
import {InvalidInput} from './errors';
import {makeWithUpload, type Upload} from './uploads';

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

const parsers = new WeakMap<z.ZodType, z.ZodType>();

/** The same schema, several times quicker. It costs milliseconds once, so it is for bodies and replies. */
function compiled(schema: z.ZodType): z.ZodType {
  let parser = parsers.get(schema);
  if (!parser) {
    parsers.set(schema, (parser = z.compile(schema)));
  }
  return parser;
}

function parse(schema: z.ZodType | undefined, value: unknown, language: Language): unknown {
  const result = schema?.safeParse(value ?? {}, wordedIn(language));
  if (result?.error) {
    throw new InvalidInput(result.error);
  }
  return result?.data;
}

export async function makeServe(
  app: FastifyInstance,
  authenticate: Authenticate,
  dataDir: string,
): Promise<Serve> {
  await app.register(multipart);
  // Input is parsed in the handler, where the caller's language is known.
  app.setValidatorCompiler(() => () => true);
  // Parsing a reply drops whatever its schema does not name, so a stray column cannot leak.
  app.setSerializerCompiler<z.ZodType>(
    ({schema}) =>
      data =>
        JSON.stringify(compiled(schema).parse(data)),
  );
  const admit = makeAdmit(app, authenticate);
  const withUpload = makeWithUpload(dataDir);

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
          body: parse(route.body && compiled(route.body), request.body, language),
          actor: request.actor,
          language,
          address: () => addressOf(request),
          reply,
        };
        return route.uploadBytes
          ? withUpload(request, route, file => handle({...call, file} as unknown as Call<R>))
          : handle(call as unknown as Call<R>);
      },
    });
  };
}
