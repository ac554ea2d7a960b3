import { DAY_MS, MINUTE_MS } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { familySchool, TEST_NOW } from '../../../test';
import { watchClock } from '../../platform/clockWatch';
import { noticeAbout, sendNotice } from './send';

test('the inbox pages latest first, and reading marks only what the reader had seen', async () => {
  const { school, guardian, teacher } = await familySchool();
  for (const subject of ['Satu', 'Dua', 'Tiga']) {
    await school.write((tx) =>
      sendNotice(tx, [guardian.id, teacher.id], { kind: 'announcement', path: 'news', subject }),
    );
    school.clock.advance(MINUTE_MS);
  }
  await guardian.markNoticesRead({ through: TEST_NOW });

  const first = await guardian.listNotices({ limit: 2 });
  expect(first.items).toMatchObject([
    { subject: 'Tiga', readAt: null },
    { subject: 'Dua', readAt: null },
  ]);
  expect(await guardian.listNotices({ cursor: first.nextCursor })).toMatchObject({
    items: [{ subject: 'Satu', readAt: school.clock.now() }],
    nextCursor: null,
  });
  expect((await teacher.listNotices()).items.filter(({ readAt }) => readAt)).toEqual([]);
});

test('a notice reaches only those who may read its subject, and hides while its feature is off', async () => {
  const { school, student, guardian, teacher, admin } = await familySchool();
  await school.write(async (tx) => {
    await noticeAbout(tx, student, 'health', 'clinic_visit', { roles: ['guardian', 'teacher'] });
    await sendNotice(tx, [guardian.id], { kind: 'announcement', path: 'news' });
    await sendNotice(tx, [guardian.id], { kind: 'bills_issued', path: 'bills' });
  });
  const kinds = async (user) => (await user.listNotices()).items.map(({ kind }) => kind);
  expect(await kinds(teacher)).toEqual([]);
  expect(await kinds(guardian)).toEqual(['bills_issued', 'announcement', 'clinic_visit']);
  for (const key of ['health', 'bills']) await admin.setFlag({ key, enabled: false });
  await admin.setFlag({ key: 'news', enabled: true, roles: ['teacher'] });
  expect(await kinds(guardian)).toEqual([]);
});

test('hidden notices do not leave a page empty while older ones can be shown', async () => {
  const { school, student, guardian, admin } = await familySchool();
  await school.write(async (tx) => {
    await noticeAbout(tx, student, 'reports', 'report_published');
    for (let visit = 0; visit < 5; visit++) await noticeAbout(tx, student, 'health', 'clinic_visit');
  });
  await admin.setFlag({ key: 'health', enabled: false });
  expect((await guardian.listNotices({ limit: 2 })).items).toMatchObject([{ kind: 'report_published' }]);
});

test('a notice goes after 180 days, read or not, but not on the word of a clock that has leapt', async () => {
  const { school, guardian } = await familySchool();
  const send = (subject) =>
    school.write((tx) => sendNotice(tx, [guardian.id], { kind: 'announcement', path: 'news', subject }));
  async function inboxAfter(...steps) {
    for (const days of steps) {
      school.clock.advance(days * DAY_MS);
      await watchClock(school.services, []).check();
      await school.runJobs();
    }
    const { items } = await (await school.signIn(guardian.id)).listNotices();
    return items.map(({ subject }) => subject);
  }
  await send('Lama');
  expect(await inboxAfter(0, 365)).toEqual(['Lama']);
  await inboxAfter(-365, 30);
  await send('Baru');
  expect(await inboxAfter(30, 30, 30, 30, 30)).toEqual(['Baru', 'Lama']);
  expect(await inboxAfter(1)).toEqual(['Baru']);
});
