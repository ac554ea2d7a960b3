import { join } from 'node:path';
import { expect, test } from 'vitest';
import { familySchool, testSchool } from '../../../../test';
import { pdfText } from '../../../../test/documents';
import { emptyStorage } from '../../../../test/storage';
import { restoreBackup } from '../../../platform/backup/archive';
import { loadSecrets } from '../../../platform/secrets';
import { findHomeroomNote } from './homeroomNotes';

const NEXT_YEAR = '2027-08-01T03:00:00Z';

async function changeTemplate(admin) {
  const { subjects } = (await admin.getMe()).school;
  const { curriculum } = await admin.updateSchool({
    name: 'Darul Ulum',
    address: 'Kediri',
    subjects: subjects.toReversed(),
  });
  await admin.updateSubject({ id: curriculum[0].id, name: 'Kaligrafi' });
}

test("an earlier year's card keeps its heading and its subjects' names and order, and this year's follows", async () => {
  const { school, admin, studentId } = await familySchool({ settings: { subjects: ['Fikih', 'Khat'] } });
  const [odd, even] = ['2026/2027-1', '2026/2027-2'];
  const grade = (term, subject) => admin.saveGrades({ term, subject, scores: [{ studentId, score: 80 }] });
  const publish = (term) => admin.publishReportCard({ studentId, term });
  const textOf = async (term) => pdfText(await admin.getReportFile({ id: (await publish(term)).id }));
  for (const term of [odd, even]) {
    for (const subject of ['Fikih', 'Khat']) await grade(term, subject);
    await publish(term);
  }
  await changeTemplate(admin);
  expect(await textOf(even)).toMatch(/Darul Ulum.*REVISI 2.*1 Kaligrafi.*2 Fikih/);

  school.clock.set(NEXT_YEAR);
  await admin.updateSchool({ address: 'Jombang' });
  expect([(await publish(odd)).isNew, (await publish(even)).isNew]).toEqual([false, false]);
  await grade(odd, 'Nahwu');
  expect(await textOf(odd)).toMatch(/Pesantren Uji.*REVISI 2.*1 Fikih.*2 Khat.*3 Nahwu/);
  expect((await publish(odd)).isNew).toBe(false);
});

test('the cards that release 0.1.0 published count as unchanged, also after the settings change', async () => {
  const storage = await emptyStorage();
  await restoreBackup(storage, join(import.meta.dirname, '../../../../test/releases/0.1.0.backup'));
  const school = await testSchool({
    location: storage.location,
    secrets: loadSecrets(storage.dataDir),
    isStored: true,
  });
  const admin = await school.addUser({ roles: ['admin'] });
  const cards = await school.db.selectFrom('reports').select(['studentId', 'term']).execute();
  expect(cards).not.toEqual([]);
  const expectUnchanged = async () => {
    for (const card of cards) expect(await admin.publishReportCard(card)).toMatchObject({ isNew: false });
  };
  await expectUnchanged();
  school.clock.set(NEXT_YEAR);
  await changeTemplate(admin);
  await admin.updateSchool({ passMark: 80 });
  await admin.updateCardSettings({ headName: 'Gus Ali', leftOut: ['activities'] });
  await expectUnchanged();

  const { note = '' } = (await findHomeroomNote(school.db, cards[0].studentId, cards[0].term)) ?? {};
  await admin.saveHomeroomNote({ ...cards[0], note, conduct: 'A' });
  expect(await admin.publishReportCard(cards[0])).toMatchObject({ isNew: true });
});
