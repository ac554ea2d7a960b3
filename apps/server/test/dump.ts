import { SOCKET_ATTACHMENTS_TABLE } from '../src/platform/realtime';

export const tablesOf = async (db) =>
  (await db.introspection.getTables()).filter(({ name }) => name !== SOCKET_ATTACHMENTS_TABLE);

/** Every row of every table, in a form that compares equal across engines. */
export async function dumpOf(db, tables) {
  const dump = {};
  for (const { name } of tables ?? (await tablesOf(db)))
    dump[name] = (await db.selectFrom(name).selectAll().execute()).map((row) => JSON.stringify(row)).sort();
  return dump;
}
