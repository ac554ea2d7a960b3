import { expect, test } from 'vitest';
import { refusal } from '../../../../test';
import { staffedSchool } from '../../../../test/staffed';

const at = staffedSchool();
const scouts = { title: 'Pramuka', date: '2027-01-19', note: 'Tali-temali' };
const onProfile = async () => (await at.guardian.listActivities({ studentId: at.studentId })).items;

async function forTwo(fields = scouts) {
  const bilal = await at.school.addStudent({ name: 'Bilal', class: at.group.name });
  return at.teacher.addActivity({ studentIds: [at.studentId, bilal.id, bilal.id], ...fields });
}

test("a class's activity is on each profile, and is one entry in the group's list", async () => {
  await forTwo();
  await at.teacher.addActivity({ studentIds: [at.studentId], title: 'Hadrah', date: '2027-01-19' });
  expect(await onProfile()).toMatchObject([{ title: 'Hadrah', note: '' }, scouts]);

  const first = await at.colleague.listGroupActivities({ ...at.group, limit: 1 });
  expect(first.items).toMatchObject([{ title: 'Hadrah', records: [{ studentName: at.student.name }] }]);
  expect(await at.colleague.listGroupActivities({ ...at.group, cursor: first.nextCursor })).toMatchObject({
    items: [{ ...scouts, records: [{ studentName: at.student.name }, { studentName: 'Bilal' }] }],
    nextCursor: null,
  });
});

test('an activity in the future is refused', async () => {
  expect((await refusal(forTwo({ ...scouts, date: '2027-01-21' }))).fields).toEqual({
    date: { code: 'in_future' },
  });
  expect(await onProfile()).toEqual([]);
});

test('only its author or an admin changes an activity, for the whole class at once', async () => {
  const { ids } = await forTwo();
  const correction = { ids, ...scouts, title: 'Panahan' };
  const stranger = await at.school.addUser({ roles: ['teacher'], teaches: ['IX-Z'] });
  expect((await refusal(stranger.correctActivity(correction))).code).toBe('not_found');
  expect((await refusal(at.colleague.correctActivity(correction))).code).toBe('not_author');
  expect((await refusal(at.colleague.removeActivity({ ids }))).code).toBe('not_author');

  await at.teacher.correctActivity(correction);
  expect((await at.teacher.listGroupActivities(at.group)).items).toMatchObject([
    { title: 'Panahan', records: { length: 2 } },
  ]);
  await at.admin.removeActivity({ ids });
  expect(await at.guardian.getProfile({ studentId: at.studentId })).toMatchObject({
    activities: { items: [] },
    timeline: { items: [] },
  });
  expect((await refusal(at.admin.removeActivity({ ids }))).code).toBe('not_found');
});
