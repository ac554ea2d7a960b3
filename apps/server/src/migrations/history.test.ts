import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { TEST_NOW, testSchool } from '../../test';
import { emptyStorage } from '../../test/storage';
import { restoreBackup } from '../platform/backup/archive';
import { loadSecrets } from '../platform/secrets';

// Release 0.1.0 wrote this school through its API, over two years, and the JSON holds what it then answered.
// Fikri moved to VII-A on 20 December 2025, after his grades. Bilal moved to VII-B on 10 May 2026, and a mark
// of his was entered late. The classes moved up on 25 June, Hafiz came on 13 July, and Ghazi left on 1 October.
const stored = join(import.meta.dirname, '../../test/upgrades/0.1.0-two-years');
const before = JSON.parse(readFileSync(`${stored}.json`, 'utf8'));

async function upgradedSchool() {
  const storage = await emptyStorage();
  await restoreBackup(storage, `${stored}.backup`);
  const school = await testSchool({
    location: storage.location,
    secrets: loadSecrets(storage.dataDir),
    isStored: true,
  });
  const users = await school.db.selectFrom('users').select('id').orderBy('phone').execute();
  return { admin: await school.signIn(users[0].id), teacher: await school.signIn(users[1].id) };
}

test('every value that a family could read in 0.1.0 stays the same, and no card needs a revision', async () => {
  const { admin } = await upgradedSchool();
  for (const { student, terms, marks, cards, timeline } of Object.values(before)) {
    const studentId = student.id;
    const profile = await admin.getProfile({ studentId });
    expect(profile.student).toMatchObject(student);
    const scoresIn = ({ scores }) =>
      scores
        .map(({ subject, score }) => `${subject} ${score}`)
        .sort()
        .join(', ');
    expect(profile.academic.map((result) => `${result.term} ${result.class}: ${scoresIn(result)}`)).toEqual(
      terms,
    );

    const read = [];
    for (const month of new Set(marks.map((mark) => mark.slice(0, 7))))
      read.push(...(await admin.getAttendance({ studentId, month })).items);
    expect(read.map(({ date, status }) => `${date} ${status}`)).toEqual(marks);
    const { items } = await admin.listTimeline({ studentId, limit: 100 });
    expect(
      items.map(({ at, section, title, score, status }) =>
        [at, section, title, score, status].filter(Boolean).join(' '),
      ),
    ).toEqual(timeline);

    for (const { id, term, sha256 } of cards) {
      expect(hash('sha256', await admin.getReportFile({ id }))).toBe(sha256);
      expect(await admin.publishReportCard({ studentId, term })).toMatchObject({ id, isNew: false });
    }
  }
});

test('past classes are rebuilt from the marks and grades', async () => {
  const { admin, teacher } = await upgradedSchool();
  const roll = async (name, date) =>
    (await admin.getRollSheet({ kind: 'class', name, date })).students.map((student) => student.name);

  expect(await roll('VII-A', '2025-11-03')).toEqual(['Ahmad', 'Bilal']);
  for (const date of ['2026-05-06', '2026-05-07'])
    expect(await roll('VII-A', date)).toEqual(['Ahmad', 'Bilal', 'Fikri']);
  expect(await roll('VII-A', '2026-05-11')).toEqual(['Ahmad', 'Fikri']);
  expect(await roll('VII-A', '2026-07-12')).toEqual([]);
  expect(await roll('VII-A', '2026-07-13')).toEqual(['Hafiz']);
  expect([await roll('IX-A', '2026-09-30'), await roll('IX-A', '2026-10-01')]).toEqual([['Ghazi'], []]);
  expect((await admin.listCardStatuses({ term: '2025/2026-2', class: 'IX-A' })).items).toMatchObject([
    { name: 'Daffa', status: 'graduated' },
  ]);

  // As a phone on 0.1.0 sends a roll that has waited.
  const marks = [
    {
      studentId: before.Hafiz.student.id,
      date: '2027-01-18',
      session: 'halaqah',
      status: 'present',
      markedAt: TEST_NOW,
    },
  ];
  expect(await teacher.markAttendance({ marks })).toEqual({ changed: 1 });
  expect((await teacher.searchDirectory()).items).toMatchObject([{ name: 'Hafiz' }]);
});
