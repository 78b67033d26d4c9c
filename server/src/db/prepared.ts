import type {Compilable, CompiledQuery} from 'kysely';
import type {Reader, Sql} from './database';

const MARK = '\0';

/** Stands in for the arguments while a query is built: reading `args.id` gives a marked "id". */
const placeholders = new Proxy({}, {get: (_, name) => MARK + String(name)});

/**
 * A query for a hot path, built and compiled once rather than per call.
 * `build` may only pass its arguments on as values; it cannot compute with them or branch on them.
 */
export function prepared<Args extends object, Row>(
  build: (sql: Sql, args: Args, dialect: Reader['dialect']) => Compilable<Row>,
): (reader: Reader, args: Args) => Promise<Row[]> {
  const compiled: Partial<Record<Reader['dialect'], CompiledQuery<Row>>> = {};
  return async ({dialect, sql}, args) => {
    const query = (compiled[dialect] ??= build(sql, placeholders as Args, dialect).compile());
    const parameters = query.parameters.map(value =>
      typeof value === 'string' && value[0] === MARK ? args[value.slice(1) as keyof Args] : value,
    );
    return (
      await sql.executeQuery<Row>({
        sql: query.sql,
        query: query.query,
        queryId: query.queryId,
        parameters,
      })
    ).rows;
  };
}
