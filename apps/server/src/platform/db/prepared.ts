import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './tables';

const SLOT = '\0';

/** Compiles a query once, for the reads that every request makes. Its shape must not depend on its values. */
export function prepared<Name extends string, Result>(
  names: readonly Name[],
  build: (db: Db, slots: Record<Name, string>) => Compilable<Result>,
) {
  const slots = Object.fromEntries(names.map((name) => [name, SLOT + name])) as Record<Name, string>;
  const compiled = new WeakMap<Db, CompiledQuery<Result>>();

  return async (db: Db, values: Record<Name, string | number>): Promise<Result[]> => {
    let query = compiled.get(db);
    if (!query) compiled.set(db, (query = build(db, slots).compile()));
    const parameters = query.parameters.map((value) =>
      typeof value === 'string' && value[0] === SLOT ? values[value.slice(1) as Name] : value,
    );
    return (await db.executeQuery<Result>({ ...query, parameters })).rows;
  };
}
