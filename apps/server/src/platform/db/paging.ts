import type { Page } from '@pesantren/contract';
import { type SelectQueryBuilder, sql } from 'kysely';
import { invalidField } from '../errors';
import { preparedList } from './prepared';
import type { Db } from './tables';

const DEFAULT_PAGE_ROWS = 30;

export interface PageRequest {
  cursor?: string;
  limit?: number;
}

const cursorAt = (position: string) => Buffer.from(position).toString('base64url');

function readCursor(cursor: string, length: number): string[] {
  const position = Buffer.from(cursor, 'base64url').toString();
  const values = position.split('\0');
  // Decoding skips what it can't read, so only the way back shows that the text was a cursor.
  if (values.length !== length || cursorAt(position) !== cursor) throw invalidField('cursor', 'invalid');
  return values;
}

/** Selected text columns that together are unique, with their table where a join needs it: `['permits.from', 'permits.id']`. */
type Order<Item> = readonly ((keyof Item & string) | `${string}.${keyof Item & string}`)[];
type Direction = 'asc' | 'desc';

/** One row more than the page shows whether another page follows. */
function withOneSpare<Schema, From extends keyof Schema, Item>(
  query: SelectQueryBuilder<Schema, From, Item>,
  order: Order<Item>,
  limit: number | string,
  direction: Direction,
) {
  for (const name of order) query = query.orderBy(sql.ref(name), direction);
  // Added in SQL, because SQLite plans the statement again on every call if the limit is a bare parameter.
  return query.limit(sql<number>`${limit} + 1`);
}

function pageOf<Item>(rows: Item[], order: Order<Item>, limit: number): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const position =
    last && order.map((name) => last[name.slice(name.indexOf('.') + 1) as keyof Item]).join('\0');
  return {
    items: rows.slice(0, limit),
    nextCursor: position ? cursorAt(position) : null,
  };
}

/** One page of a query, by keyset. */
export async function readPage<Schema, From extends keyof Schema, Item>(
  query: SelectQueryBuilder<Schema, From, Item>,
  order: Order<Item>,
  { cursor, limit = DEFAULT_PAGE_ROWS }: PageRequest,
  direction: Direction = 'desc',
): Promise<Page<Item>> {
  if (cursor) {
    const columns = sql.join(order.map((name) => sql.ref(name)));
    const after = sql.join(readCursor(cursor, order.length));
    query = query.where(sql<boolean>`(${columns}) ${sql.raw(direction === 'desc' ? '<' : '>')} (${after})`);
  }
  return pageOf((await withOneSpare(query, order, limit, direction).execute()) as Item[], order, limit);
}

/** `readPage` for a short list that is worked out rather than stored. */
export function pageOfList<Item>(
  items: readonly Item[],
  order: readonly (keyof Item & string)[],
  { cursor, limit = DEFAULT_PAGE_ROWS }: PageRequest,
  direction: Direction = 'desc',
): Page<Item> {
  const follows = (a: string, b: string) => (direction === 'desc' ? a < b : a > b);
  const positionOf = (item: Item) => order.map((name) => item[name]).join('\0');
  const after = cursor && readCursor(cursor, order.length).join('\0');
  const rest = items.filter((item) => !after || follows(positionOf(item), after));
  return pageOf(
    rest.sort((a, b) => (follows(positionOf(a), positionOf(b)) ? 1 : -1)),
    order,
    limit,
  );
}

/** `readPage`, latest first, for a student's list. Its first page, which every profile reads, is compiled once. */
export function studentPages<Schema, From extends keyof Schema, Item>(
  build: (db: Db, studentId: string) => SelectQueryBuilder<Schema, From, Item>,
  order: Order<Item>,
) {
  const selectFirst = preparedList(['studentId', 'limit'], (db, { studentId, limit }) =>
    withOneSpare(build(db, studentId), order, limit, 'desc'),
  );
  return async (db: Db, studentId: string, { cursor, limit = DEFAULT_PAGE_ROWS }: PageRequest) =>
    cursor
      ? readPage(build(db, studentId), order, { cursor, limit })
      : pageOf((await selectFirst(db, { studentId, limit })) as Item[], order, limit);
}

export const mapPage = <A, B>({ items, nextCursor }: Page<A>, convert: (item: A) => B): Page<B> => ({
  items: items.map(convert),
  nextCursor,
});

export const wholeList = <T>(items: T[]): Page<T> => ({ items, nextCursor: null });
