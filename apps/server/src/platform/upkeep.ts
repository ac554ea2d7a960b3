import type { Db } from './db/tables';

declare module './db/tables' {
  interface Tables {
    upkeep: { name: keyof UpkeepNotes; value: string };
  }
}

/** What the server notes about itself, for every process and the next start. Each module adds its own. */
export interface UpkeepNotes {
  /** Written and removed again, to learn whether there is room. */
  ballast: string;
}

export async function readNote<Name extends keyof UpkeepNotes>(
  db: Db,
  name: Name,
): Promise<UpkeepNotes[Name] | undefined> {
  const row = await db.selectFrom('upkeep').select('value').where('name', '=', name).executeTakeFirst();
  return row && (JSON.parse(row.value) as UpkeepNotes[Name]);
}

export async function writeNote<Name extends keyof UpkeepNotes>(
  db: Db,
  name: Name,
  note: UpkeepNotes[Name],
): Promise<void> {
  const value = JSON.stringify(note);
  await db
    .insertInto('upkeep')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}
