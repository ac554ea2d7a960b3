import type { Page } from '@pesantren/contract';
import { type SelectQueryBuilder, sql } from 'kysely';
import { invalidField } from '../errors';

const DEFAULT_PAGE_ROWS = 30;

export interface PageRequest {
  cursor?: string;
  limit?: number;
}

function readCursor(cursor: string, length: number): string[] {
  const values = Buffer.from(cursor, 'base64url').toString().split('\0');
  if (values.length !== length) throw invalidField('cursor', 'invalid');
  return values;
}

/**
 * One page of a query, by keyset. `order` names selected text columns that together are unique, with
 * their table where a join needs it: `['permits.from', 'permits.id']`.
 */
export async function readPage<Schema, From extends keyof Schema, Item>(
  query: SelectQueryBuilder<Schema, From, Item>,
  order: readonly ((keyof Item & string) | `${string}.${keyof Item & string}`)[],
  { cursor, limit = DEFAULT_PAGE_ROWS }: PageRequest,
  direction: 'asc' | 'desc' = 'desc',
): Promise<Page<Item>> {
  const columns = order.map((name) => sql.ref(name));
  if (cursor) {
    const after = sql.join(readCursor(cursor, order.length));
    query = query.where(
      sql<boolean>`(${sql.join(columns)}) ${sql.raw(direction === 'desc' ? '<' : '>')} (${after})`,
    );
  }
  for (const column of columns) query = query.orderBy(column, direction);

  const rows = (await query.limit(limit + 1).execute()) as Item[];
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const position =
    last && order.map((name) => last[name.slice(name.indexOf('.') + 1) as keyof Item]).join('\0');
  return {
    items: rows.slice(0, limit),
    nextCursor: position ? Buffer.from(position).toString('base64url') : null,
  };
}

export const mapPage = <A, B>({ items, nextCursor }: Page<A>, convert: (item: A) => B): Page<B> => ({
  items: items.map(convert),
  nextCursor,
});

export const wholeList = <T>(items: T[]): Page<T> => ({ items, nextCursor: null });
