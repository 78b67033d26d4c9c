import type {z} from 'zod';

/** Who may call: anyone, a signed-in user, a member of a company, or a company's admin. */
export type Access = 'public' | 'user' | 'member' | 'admin';

/** One call of the API. Validation, the OpenAPI document and the app's client all read this. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Set where the body is a multipart form with one `file` of at most this many bytes. */
  uploadBytes?: number;
  /** Set where a large company's reply may take longer than the app usually waits. */
  slow?: true;
  reply: z.ZodType;
}

/** Declares an area's calls, keeping their exact types. */
export const routes = <const Table extends Record<string, Route>>(table: Table): Table => table;

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type InputOf<R extends Route> = {[P in Part & keyof R]: z.input<R[P]>};

/** What a handler receives, after validation. */
export type ParsedOf<R extends Route> = {[P in Part & keyof R]: z.output<R[P]>};

export type ReplyOf<R extends Route> = z.output<R['reply']>;

export interface LooseInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

/** The path and query string of a call. */
export function urlOf(route: Route, input: LooseInput): string {
  const params = (input.params ?? {}) as Record<string, string>;
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const query = Object.entries(input.query ?? {})
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return query.length ? `${path}?${query.join('&')}` : path;
}
