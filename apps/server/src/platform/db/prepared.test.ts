import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { testSchool } from '../../../test';
import { ddlFor } from './ddl';
import { prepared, preparedList } from './prepared';

test('a prepared read gives what the plain query does, also after a migration', async () => {
  const { db, services } = await testSchool();
  const ddl = ddlFor(db, services.engine);
  await ddl.table('samples', { id: 'integer primary key', text: 'text?', owner: 'text' });
  const texts = ['"a" \\ \n\t\u0001', '[1, 2]', '007', '', null, 'مُحَمَّد 🌙 ’', "'; --"];
  const rows = texts.map((text, index) => ({ id: 1_800_000_000_000 + index, text, owner: 'a' }));
  await db.insertInto('samples').values(rows).execute();

  const owned = (db, { owner }) => db.selectFrom('samples').where('owner', '=', owner).orderBy('id', 'desc');
  const named = (db, slots) => owned(db, slots).select(['samples.id', 'text', 'owner as from']);
  const whole = (db, slots) => owned(db, slots).selectAll();
  const reads = [named, whole].flatMap((build) =>
    [prepared, preparedList].map((prepare) => ({ build, read: prepare(['owner'], build) })),
  );
  await db.connection().execute(async (one) => {
    for (const column of ['added', 'addedToo']) {
      for (const { build, read } of reads)
        for (const owner of ['a', 'nobody'])
          expect(await read(one, { owner })).toEqual(await build(one, { owner }).execute());
      await ddlFor(one, services.engine).addColumn('samples', column, 'text?');
    }
    if (services.engine === 'sqlite') return;
    const kept = sql`select statement from pg_prepared_statements where statement like '%"samples"%'`;
    expect((await kept.execute(one)).rows).toEqual([{ statement: named(one, { owner: '' }).compile().sql }]);
  });
});
