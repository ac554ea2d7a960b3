import { expect, test } from 'vitest';
import { testSchool } from '../../../test';
import { insertMany } from './batches';

test('a last batch whose rows have their keys in another order keeps each value in its column', async () => {
  const { db } = await testSchool();
  const rows = [
    ...Array.from({ length: 500 }, (_, index) => ({ key: `a${index}`, count: 1, expiresAt: '2030' })),
    { expiresAt: '2031', count: 2, key: 'b' },
  ];
  await insertMany(db, 'counters', rows);
  expect(await db.selectFrom('counters').selectAll().where('count', '=', 2).execute()).toEqual(
    rows.slice(-1),
  );
});
