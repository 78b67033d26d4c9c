import type {ColumnDefinitionBuilder} from 'kysely';

// Both databases hold the same plain types: text (ids, dates, JSON), bigint (instants in
// milliseconds), integer (also 0 and 1 for booleans) and double precision.

type Rule = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const key: Rule = column => column.primaryKey().notNull();

export const required: Rule = column => column.notNull();

export const optionalRef =
  (table: string): Rule =>
  column =>
    column.references(`${table}.id`);

export const ref =
  (table: string): Rule =>
  column =>
    optionalRef(table)(column).notNull();

/** A row that is deleted with its parent. */
export const partOf =
  (table: string): Rule =>
  column =>
    ref(table)(column).onDelete('cascade');
