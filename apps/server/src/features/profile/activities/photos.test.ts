import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { refusal } from '../../../../test';
import { blankImage } from '../../../../test/admission';
import { staffedSchool } from '../../../../test/staffed';

const at = staffedSchool();
const camp = { title: 'Kemah', date: '2027-01-19' };
const picture = (width) => blankImage(width, 30).png().toBuffer();
const codeOf = async (call) => (await refusal(call)).code;

async function campOfTwo() {
  const bilal = await at.school.addStudent({ name: 'Bilal', class: at.group.name });
  const { ids } = await at.teacher.addActivity({ studentIds: [at.studentId, bilal.id], ...camp });
  const upload = (file, user = at.teacher) => user.addActivityPhoto({ id: ids[0] }, { file });
  const stored = () =>
    at.school.db.selectFrom('activityPhotos').select('id').where('activityId', '=', ids[0]).execute();
  return { bilal, ids, upload, stored };
}

test('even pure noise is served within 250 kB and 20 kB, without its metadata', async () => {
  const { upload } = await campOfTwo();
  const raw = { width: 1440, height: 1440, channels: 3 };
  const noise = sharp(randomBytes(1440 * 1440 * 3), { raw }).withExif({ IFD0: { Artist: 'Ustaz' } });
  const { id } = await upload(await noise.jpeg().toBuffer());
  const full = await at.guardian.getActivityPhoto({ id });
  expect(full.length).toBeLessThanOrEqual(250_000);
  expect((await at.guardian.getActivityPhoto({ id, size: 'thumbnail' })).length).toBeLessThanOrEqual(20_000);
  expect((await sharp(full).metadata()).exif).toBeUndefined();
  expect(await codeOf(upload(Buffer.from('<svg/>')))).toBe('not_an_image');
});

test('a photo that is sent again is stored once, and there are three at most, even at once', async () => {
  const { upload, stored } = await campOfTwo();
  const files = await Promise.all([10, 20, 30, 40].map(picture));
  const [first, twin] = await Promise.all([upload(files[0]), upload(files[0])]);
  expect(twin).toEqual(first);
  const rest = await Promise.allSettled(files.slice(1).map((file) => upload(file)));
  expect(rest.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['too_many_photos']);
  expect(await upload(files[0])).toEqual(first);
  expect(await stored()).toHaveLength(3);

  await at.teacher.removeActivityPhoto(first);
  const { activities } = await at.guardian.getProfile({ studentId: at.studentId });
  expect(activities.items[0].photoIds).toHaveLength(2);
  expect(await codeOf(at.guardian.getActivityPhoto(first))).toBe('not_found');
});

test("only participants' families and staff get a photo, which goes with the activity", async () => {
  const { school, teacher, colleague, guardian, admin } = at;
  const { bilal, ids, upload, stored } = await campOfTwo();
  const file = await picture(10);
  const photo = await upload(file);
  const father = await school.addUser({ children: [bilal] });
  const neighbour = await school.addUser({ children: [await school.addStudent({ class: at.group.name })] });
  const stranger = await school.addUser({ roles: ['teacher'], teaches: ['IX-Z'] });
  const outcomes = (...users) =>
    Promise.all(
      users.map((user) =>
        user.getActivityPhoto(photo).then(
          () => 'ok',
          ({ code }) => code,
        ),
      ),
    );

  expect(await outcomes(guardian, father, colleague, admin)).toEqual(['ok', 'ok', 'ok', 'ok']);
  expect(await outcomes(neighbour, stranger, at.health)).toEqual(['not_found', 'not_found', 'forbidden']);
  expect(await codeOf(upload(file, colleague))).toBe('not_author');
  expect(await codeOf(stranger.removeActivityPhoto(photo))).toBe('not_found');

  await teacher.removeActivity({ ids: [ids[0]] });
  expect(await outcomes(guardian, father)).toEqual(['not_found', 'ok']);
  await teacher.removeActivity({ ids: [ids[1]] });
  expect(await stored()).toEqual([]);
});
