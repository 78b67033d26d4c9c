import type {Compilable, CompiledQuery} from 'kysely';
import type {Reader, Sql} from './database';

const MARK = '\0';

/** Stands in for the arguments while a query is built: reading `args.id` gives a marked "id". */
const placeholders = new Proxy({}, {get: (_, name) => MARK + String(name)});

/** By their text. PostgreSQL plans a statement that has a name once for each connection. */
export const statementNames = new Map<string, string>();

interface Plan<Args, Row> {
  query: CompiledQuery<Row>;
  getters: ((args: Args) => unknown)[];
}

function planOf<Args, Row>(built: Compilable<Row>, named: boolean): Plan<Args, Row> {
  const query = built.compile();
  if (named && !statementNames.has(query.sql)) {
    statementNames.set(query.sql, `prepared${statementNames.size}`);
  }
  const getters = query.parameters.map(value => {
    const name = typeof value === 'string' && value[0] === MARK && (value.slice(1) as keyof Args);
    return name ? (args: Args) => args[name] : () => value;
  });
  return {query, getters};
}

/**
 * A query for a hot path, built and compiled once rather than per call.
 * `build` may only pass its arguments on as values; it cannot compute with them or branch on them.
 */
export function prepared<Args extends object, Row>(
  build: (sql: Sql, args: Args, dialect: Reader['dialect']) => Compilable<Row>,
  {named = true} = {},
): (reader: Reader, args: Args) => Promise<Row[]> {
  const plans: Partial<Record<Reader['dialect'], Plan<Args, Row>>> = {};
  return async ({dialect, sql, execute}, args) => {
    const {query, getters} = (plans[dialect] ??= planOf(
      build(sql, placeholders as Args, dialect),
      named,
    ));
    const parameters = getters.map(get => get(args));
    return execute
      ? execute<Row>(query.sql, parameters).rows
      : (await sql.executeQuery<Row>({...query, parameters})).rows;
  };
}

/**
 * The same for a query whose text depends on a few choices, its `shape`. PostgreSQL plans it anew
 * each time, since one plan for all values suits neither a long range nor a short one.
 */
export function preparedByShape<Shape, Args extends object, Row>(
  build: (shape: Shape, sql: Sql, args: Args, dialect: Reader['dialect']) => Compilable<Row>,
): (shape: Shape, reader: Reader, args: Args) => Promise<Row[]> {
  const queries = new Map<string, (reader: Reader, args: Args) => Promise<Row[]>>();
  return (shape, reader, args) => {
    const key = JSON.stringify(shape);
    const query =
      queries.get(key) ?? prepared<Args, Row>((...given) => build(shape, ...given), {named: false});
    queries.set(key, query);
    return query(reader, args);
  };
}
