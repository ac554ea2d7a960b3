import { sql } from 'kysely';
import type { Db, Engine } from './tables';

type ColumnType = 'text' | 'integer' | 'blob';

/** A type, `?` if it may be null, then any constraints in SQL: `text? references users`. */
type Column = `${ColumnType}${'' | '?'}${'' | ` ${string}`}`;

const postgresTypes: Record<string, string> = {
  // Byte order, as in SQLite, so that lists and cursors sort alike on both.
  text: 'text collate "C"',
  integer: 'bigint',
  blob: 'bytea',
};

const quoted = (names: readonly string[]) => names.map((name) => `"${name}"`).join(', ');

/** Schema changes that mean the same on both engines. */
export function ddlFor(db: Db, engine: Engine) {
  const run = async (statement: string) => void (await sql.raw(statement).execute(db));
  const column = ([name, definition]: [string, Column]) =>
    `"${name}" ` +
    definition.replace(
      /^(\w+)(\??)/,
      (_match, type: string, nullable: string) =>
        `${engine === 'postgres' ? postgresTypes[type] : type}${nullable ? '' : ' not null'}`,
    );

  return {
    db,
    engine,
    /** With `key`, SQLite stores the rows in that order, so that one student's rows are read together. */
    table(name: string, columns: Record<string, Column>, { key }: { key?: string[] } = {}) {
      const parts = [
        ...Object.entries(columns).map(column),
        ...(key ? [`primary key (${quoted(key)})`] : []),
      ];
      const options = engine === 'sqlite' ? ` strict${key ? ', without rowid' : ''}` : '';
      return run(`create table "${name}" (${parts.join(', ')})${options}`);
    },
    addColumn: (table: string, name: string, definition: Column) =>
      run(`alter table "${table}" add column ${column([name, definition])}`),
    index: (table: string, columns: string[], { unique, where }: { unique?: boolean; where?: string } = {}) =>
      run(
        `create ${unique ? 'unique ' : ''}index "${[table, ...columns].join('_')}" on "${table}" (${quoted(columns)})` +
          (where ? ` where ${where}` : ''),
      ),
  };
}

export type Ddl = ReturnType<typeof ddlFor>;
