import { limits } from '@pesantren/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { familySchool, outcomesOf, refusal } from '../../../../test';
import { assignGroups } from '../history/assignments';

const picture = async (background) => ({
  file: await sharp({ create: { width: 300, height: 400, channels: 3, background } })
    .png()
    .toBuffer(),
});

test('even a grainy photo is stored small, square and without its metadata, for the family alone', async () => {
  const { school, admin, guardian, studentId } = await familySchool();
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const file = await sharp({ create: { width: 600, height: 800, channels: 3, background: 'grey', noise } })
    .withExif({ IFD0: { Copyright: 'Studio' } })
    .jpeg()
    .toBuffer();
  expect((await refusal(guardian.getStudentPhoto({ studentId }))).code).toBe('not_found');
  await admin.setStudentPhoto({ studentId }, { file });

  const photo = await guardian.getStudentPhoto({ studentId });
  expect(photo.length).toBeLessThanOrEqual(16_000);
  const { format, width, height, exif } = await sharp(photo).metadata();
  expect([format, width, height, exif]).toEqual(['jpeg', 360, 360, undefined]);

  const bad = await refusal(admin.setStudentPhoto({ studentId }, { file: Buffer.from('<svg/>') }));
  expect(bad.code).toBe('not_an_image');
  const otherFamily = await school.addUser({ children: [await school.addStudent()] });
  await admin.unlinkGuardian({ studentId, userId: guardian.id });
  for (const stranger of [guardian, otherFamily])
    expect((await refusal(stranger.getStudentPhoto({ studentId }))).code).toBe('not_found');
});

test('only a lead changes it, and a cached profile learns when she no longer is one', async () => {
  const { school, teacher, guardian, student, studentId } = await familySchool();
  const red = await picture('red');
  const ask = (headers) =>
    school.app.inject({
      url: `/students/${studentId}/profile`,
      headers: { authorization: `Bearer ${teacher.accessToken}`, ...headers },
    });
  await teacher.setStudentPhoto({ studentId }, red);
  const asLead = await ask();
  expect(asLead.json().canChangePhoto).toBe(true);

  await school.write((tx) =>
    assignGroups(tx, teacher.id, [{ kind: 'class', name: student.class, role: 'teacher' }]),
  );
  expect((await ask({ 'if-none-match': asLead.headers.etag })).json().canChangePhoto).toBe(false);
  expect((await refusal(teacher.setStudentPhoto({ studentId }, red))).code).toBe('not_photographer');
  expect((await refusal(teacher.removeStudentPhoto({ studentId }))).code).toBe('not_photographer');
  expect((await refusal(guardian.removeStudentPhoto({ studentId }))).code).toBe('forbidden');
});

test('a repeated upload is one change, and a replaced or removed photo leaves nothing behind', async () => {
  const { school, admin, teacher, guardian, studentId } = await familySchool();
  const photoId = async () => (await guardian.getProfile({ studentId })).photoId;
  const red = await picture('red');
  expect(
    await outcomesOf(4, (turn) => [admin, teacher][turn % 2].setStudentPhoto({ studentId }, red)),
  ).toEqual({ ok: 4 });
  const first = await photoId();
  await admin.setStudentPhoto({ studentId }, await picture('blue'));
  expect([first, undefined]).not.toContain(await photoId());
  expect(await outcomesOf(2, () => admin.removeStudentPhoto({ studentId }))).toEqual({ ok: 2 });
  expect(await photoId()).toBeUndefined();
  expect(await school.db.selectFrom('studentPhotos').select('id').execute()).toEqual([]);
  const log = school.db.selectFrom('audit').select('action').where('action', 'like', 'photo.%').orderBy('id');
  expect((await log.execute()).map(({ action }) => action)).toEqual([
    'photo.added',
    'photo.changed',
    'photo.removed',
  ]);
});

test('files are matched only when their names leave no doubt', async () => {
  const { school, admin, studentId } = await familySchool();
  const roster = {
    '0024018': 'Aisyah Zahra',
    '0024019': 'Bilal Akbar',
    '0024020': 'Daffa Aziz',
    '0024021': 'Fikri Lubis',
    '0024022': 'Hasan Basri',
    '2025/007': 'Ilham Hakim',
    '2025/008': 'Naufal Anwar',
    '2025.008': 'Rizqi Siregar',
  };
  for (const [studentNo, name] of Object.entries(roster)) await school.addStudent({ studentNo, name });
  const expected = {
    '0024017.JPG': 'new 0024017',
    '24018_aisyah_zahra.png': 'new 0024018',
    '2025-007.jpeg': 'new 2025/007',
    '24019.jpg': 'ambiguous 0024019',
    '0024020 Yusuf Maulana.jpg': 'ambiguous 0024020',
    '2025-008.jpg': 'ambiguous 2025.008 2025/008',
    '0024021.jpg': 'repeated 0024021',
    '0024021 (1).jpg': 'repeated 0024021',
    '0024022.webp': 'too_large 0024022',
    'IMG_0024017.jpg': 'unmatched',
    '0024017.heic': 'wrong_type',
  };
  const match = async (files) => (await admin.matchStudentPhotos({ files })).matches;
  const matches = await match(
    Object.keys(expected).map((name) => ({
      name,
      sizeBytes: name.endsWith('webp') ? limits.imageBytes + 1 : 900,
    })),
  );
  expect(
    matches.map(({ name, outcome, students }) => [
      name,
      [outcome, ...students.map((one) => one.studentNo)].join(' '),
    ]),
  ).toEqual(Object.entries(expected));

  await admin.setStudentPhoto({ studentId, source: matches[0].source }, await picture('red'));
  expect(await match([{ name: '0024017.JPG', sizeBytes: 900 }])).toMatchObject([{ outcome: 'unchanged' }]);
  expect(await match([{ name: '0024017.JPG', sizeBytes: 901 }])).toMatchObject([{ outcome: 'replaces' }]);
});
