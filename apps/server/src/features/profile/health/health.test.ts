import { HOUR_MS, later } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { refusal, TEST_NOW } from '../../../../test';
import { staffedSchool } from '../../../../test/staffed';

const at = staffedSchool();
const visit = (fields) => ({
  studentId: at.studentId,
  date: TEST_NOW,
  complaint: 'Demam',
  action: 'Parasetamol',
  ...fields,
});
const profileFor = (user) => user.getProfile({ studentId: at.studentId });

test('a visit reaches the guardian, and its complaint neither a notice nor a teacher', async () => {
  await at.health.addHealthVisit(visit());
  expect((await profileFor(at.guardian)).health.items).toMatchObject([
    { complaint: 'Demam', staffId: at.health.id },
  ]);
  const notices = await at.guardian.listNotices();
  expect(notices.items).toMatchObject([{ kind: 'clinic_visit' }]);
  expect(
    JSON.stringify([notices, await profileFor(at.teacher), await at.teacher.getRollSheet(at.group)]),
  ).not.toMatch(/Demam|Parasetamol/);
});

test.each([
  [{ date: later(TEST_NOW, HOUR_MS) }, { date: { code: 'in_future' } }],
  [{ complaint: ' ' }, { complaint: { code: 'required' } }],
])('a visit with %j is refused', async (fields, faults) => {
  expect((await refusal(at.health.addHealthVisit(visit(fields)))).fields).toEqual(faults);
  expect((await profileFor(at.guardian)).health.items).toEqual([]);
});

test('only its author or an admin changes a visit, and the timeline follows', async () => {
  const nurse = await at.school.addUser({ roles: ['health'] });
  const key = { studentId: at.studentId, ...(await at.health.addHealthVisit(visit())) };
  expect((await refusal(nurse.correctHealthVisit(visit(key)))).code).toBe('not_author');
  expect((await refusal(nurse.removeHealthVisit(key))).code).toBe('not_author');
  await at.health.correctHealthVisit(visit({ ...key, complaint: 'Batuk' }));
  expect((await profileFor(at.guardian)).timeline.items).toMatchObject([{ title: 'Batuk' }]);
  await at.admin.removeHealthVisit(key);
  expect(await profileFor(at.guardian)).toMatchObject({ health: { items: [] }, timeline: { items: [] } });
});

test("the clinic's list is paged, latest first, and found by part of a name or number", async () => {
  const bilal = await at.school.addStudent({ name: 'Bilal Akbar', studentNo: '0077123' });
  for (const hours of [3, 1, 2])
    await at.health.addHealthVisit(
      visit({ studentId: bilal.id, date: later(TEST_NOW, -hours * HOUR_MS), action: String(hours) }),
    );
  await at.health.addHealthVisit(visit());
  const first = await at.health.listClinicVisits({ search: 'AKB', limit: 2 });
  const second = await at.health.listClinicVisits({ search: '7712', cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ action }) => action)).toEqual(['1', '2', '3']);
});
