import { test } from 'vitest';
import { openPhone, servedSchool } from './harness';

// A browser measures a covered screen's rows as 0. FlashList before 2.2.3 then let its average height round
// to below zero, and drew no new row. Which heights round that way depends on the font, so three are tried.
test('a list that lost its last row behind another screen draws the rows that come next', async () => {
  const school = await servedSchool();
  const asker = await school.addUser();
  const teacher = await openPhone(school, { user: await school.addUser({ roles: ['teacher'] }) });
  for (const lines of [2, 1, 3]) {
    const text = `${'Bolehkah menjamak salat di jalan? '.repeat(lines)}(${lines})`;
    await asker.askQuestion({ text });
    await teacher.open('islamic/inbox');
    await teacher.tap(text);
    await teacher.fill({ Jawaban: 'Boleh.' });
    await teacher.tap('Kirim');
    await teacher.see('Tidak ada pertanyaan di sini');
    await teacher.tap('Terjawab');
    await teacher.see(text);
  }
});
