import { expect, test } from 'vitest';
import { familySchool, refusal, TEST_NOW } from '../../../test';
import { eventsFor } from '../../../test/sockets';

const post = { type: 'announcement', title: 'Libur semester', body: 'Baris satu\n\n<b>Baris dua</b>' };

test('everyone signed in reads the feed, latest first and by type', async () => {
  const { school, admin } = await familySchool();
  const applicant = await school.addUser();
  const { id } = await admin.publishAnnouncement(post);
  await admin.publishAnnouncement({ ...post, type: 'schedule', eventDate: '2027-02-07' });

  const first = await applicant.listNews({ limit: 1 });
  expect(first.items).toMatchObject([{ type: 'schedule', eventDate: '2027-02-07' }]);
  expect((await applicant.listNews({ cursor: first.nextCursor })).items).toMatchObject([{ id }]);
  expect((await applicant.listNews({ type: 'announcement' })).items).toEqual([
    await applicant.getAnnouncement({ id }),
  ]);
  expect(await applicant.getAnnouncement({ id })).toMatchObject({
    ...post,
    push: false,
    publishedAt: TEST_NOW,
  });
  expect((await applicant.listNotices()).items).toEqual([]);
});

test('a schedule needs its date, and an article has a limit', async () => {
  const { admin } = await familySchool();
  const faults = async (fields) => (await refusal(admin.publishAnnouncement({ ...post, ...fields }))).fields;
  expect(await faults({ type: 'schedule' })).toEqual({ eventDate: { code: 'required' } });
  expect(await faults({ body: 'x'.repeat(50_001) })).toEqual({ body: { code: 'too_long', limit: 50_000 } });
});

test('a pushed item reaches the inboxes of its readers, and follows an edit and a withdrawal', async () => {
  const { admin, guardian, teacher } = await familySchool();
  await admin.setFlag({ key: 'news', enabled: true, roles: ['guardian'] });
  const { id } = await admin.publishAnnouncement({ ...post, push: true });
  await admin.setFlag({ key: 'news', enabled: true, roles: [] });
  expect((await teacher.listNotices()).items).toEqual([]);

  await admin.editAnnouncement({ ...post, id, title: 'Libur diundur' });
  expect((await guardian.listNotices()).items).toMatchObject([
    { kind: 'announcement', path: `news/${id}`, subject: 'Libur diundur' },
  ]);
  expect(await guardian.getAnnouncement({ id })).toMatchObject({
    title: 'Libur diundur',
    editedAt: TEST_NOW,
  });

  await admin.withdrawAnnouncement({ id });
  expect([(await guardian.listNotices()).items, (await guardian.listNews()).items]).toEqual([[], []]);
  expect((await refusal(admin.editAnnouncement({ ...post, id }))).httpStatus).toBe(404);
});

test('turning News off refuses its calls', async () => {
  const { admin, guardian } = await familySchool();
  await admin.setFlag({ key: 'news', enabled: false });
  expect(await refusal(guardian.listNews())).toMatchObject({ httpStatus: 403, code: 'feature_off' });
  expect((await refusal(admin.publishAnnouncement(post))).code).toBe('feature_off');
});

test('open apps hear of every item and of a flag, and get a notice only for a pushed item', async () => {
  const { school, admin, guardian } = await familySchool();
  const heard = await eventsFor(school, guardian);
  const quiet = await admin.publishAnnouncement(post);
  const pushed = await admin.publishAnnouncement({ ...post, push: true });
  await admin.withdrawAnnouncement(quiet);
  await admin.setFlag({ key: 'news', enabled: true, roles: ['teacher'] });
  await admin.publishAnnouncement({ ...post, push: true });

  expect(await heard('announcement:new')).toEqual([quiet, pushed]);
  expect(await heard('data:changed')).toEqual(Array(4).fill({ topic: 'news' }));
  expect(await heard('notice:new')).toMatchObject([{ path: `news/${pushed.id}` }]);
  expect(await heard('flags:changed')).toHaveLength(1);
});
