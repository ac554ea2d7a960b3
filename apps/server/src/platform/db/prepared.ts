import {
  AliasNode,
  ColumnNode,
  type Compilable,
  type CompiledQuery,
  IdentifierNode,
  ReferenceNode,
  type SelectionNode,
  SelectQueryNode,
  SqliteIntrospector,
} from 'kysely';
import { planOnce } from './postgres';
import { rowBuilder } from './rows';
import type { Db } from './tables';

const SLOT = '\0';

type Build<Name extends string, Result> = (db: Db, slots: Record<Name, string>) => Compilable<Result>;

interface Statement<Result> {
  query: CompiledQuery;
  rowsOf(returned: unknown[]): Result[];
}

function nameOf({ selection }: SelectionNode): string | undefined {
  if (AliasNode.is(selection) && IdentifierNode.is(selection.alias)) return selection.alias.name;
  if (ReferenceNode.is(selection) && ColumnNode.is(selection.column)) return selection.column.column.name;
  return undefined;
}

/** Nothing if the query has a `*`. */
function columnsOf({ query }: CompiledQuery): string[] | undefined {
  const names = SelectQueryNode.is(query) ? query.selections?.map(nameOf) : undefined;
  return names?.every((name) => name !== undefined) ? names : undefined;
}

/**
 * SQLite's driver takes several times as long to hand over the values, one by one, as SQLite takes to find them.
 * So they come as one JSON text. SQLite keeps a subquery's order for such an aggregate.
 */
function inOneText<Result>(query: CompiledQuery, columns: string[]): Statement<Result> {
  const values = columns.map((name) => `"${name}"`).join();
  const toRow = rowBuilder(columns);
  return {
    query: { ...query, sql: `select json_group_array(json_array(${values})) as text from (${query.sql})` },
    rowsOf: ([row]) => (JSON.parse((row as { text: string }).text) as unknown[][]).map(toRow) as Result[],
  };
}

function statementFor<Result>(db: Db, query: CompiledQuery, isList: boolean): Statement<Result> {
  const columns = columnsOf(query);
  if (columns && !(db.introspection instanceof SqliteIntrospector)) planOnce(query.sql);
  else if (columns && isList) return inOneText(query, columns);
  return { query, rowsOf: (rows) => rows as Result[] };
}

const preparing =
  (isList: boolean) =>
  <Name extends string, Result>(names: readonly Name[], build: Build<Name, Result>) => {
    const slots = Object.fromEntries(names.map((name) => [name, SLOT + name])) as Record<Name, string>;
    const slotNames = new Map<unknown, Name>(names.map((name) => [slots[name], name]));
    const statements = new WeakMap<Db, Statement<Result>>();

    return async (db: Db, values: Record<Name, string | number>): Promise<Result[]> => {
      let statement = statements.get(db);
      if (!statement) statements.set(db, (statement = statementFor(db, build(db, slots).compile(), isList)));
      const { sql, query, queryId, parameters: fixed } = statement.query;
      const parameters = fixed.map((value) => {
        const name = slotNames.get(value);
        return name === undefined ? value : values[name];
      });
      return statement.rowsOf((await db.executeQuery({ sql, query, queryId, parameters })).rows);
    };
  };

/**
 * Compiles a query once, for the reads that every request makes. Its shape must not depend on its values.
 * It is quickest if it names its columns.
 */
export const prepared = preparing(false);

/** `prepared`, for many rows of text and whole numbers. */
export const preparedList = preparing(true);
