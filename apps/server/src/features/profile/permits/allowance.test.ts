import { DAY_MS, HOUR_MS, later } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { outcomesOf, refusal, TEST_NOW } from '../../../../test';
import { staffedSchool } from '../../../../test/staffed';

const at = staffedSchool();
const request = (user, week) => {
  const from = later(TEST_NOW, (week + 1) * 7 * DAY_MS);
  const permit = { reason: 'Pulang', collectedBy: 'Ayah', from, to: later(from, HOUR_MS) };
  return user.requestPermit({ studentId: at.studentId, ...permit });
};

test('a loop of requests and cancellations ends at ten a day, and leaves one notice', async () => {
  const { studentId, guardian, school } = at;
  const father = await school.addUser({ children: [at.student] });
  for (let round = 0; round < 10; round++)
    await guardian.cancelPermit({ studentId, id: (await request(guardian, 0)).id });
  expect(await refusal(request(guardian, 0))).toMatchObject({ code: 'too_many_permit_requests', limit: 10 });
  expect((await at.permits.listNotices()).items).toEqual([]);
  expect((await father.listNotices()).items).toMatchObject([{ kind: 'permit_cancelled' }]);

  await request(father, 1);
  school.clock.advance(DAY_MS);
  await request(guardian, 0);
  expect((await at.permits.listNotices()).items).toHaveLength(2);
});

test('ten of a guardian’s requests can wait, even if sent at once; the desk has no limit', async () => {
  const { studentId, guardian, permits } = at;
  expect(await outcomesOf(14, (week) => request(guardian, week))).toEqual({
    ok: 10,
    too_many_permit_requests: 4,
  });
  at.school.clock.advance(DAY_MS);
  expect((await refusal(request(guardian, 20))).code).toBe('too_many_waiting_permits');
  await permits.approvePermit({ studentId, id: (await guardian.listPermits({ studentId })).items[0].id });
  await request(guardian, 20);
  expect(await outcomesOf(11, (week) => request(permits, 30 + week))).toEqual({ ok: 11 });
});
