import { expect, test } from 'vitest';
import { refusal } from '../../../../test';
import { staffedSchool } from '../../../../test/staffed';
import { activitySummaryOf } from './queries';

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

async function inTwoHalaqahs() {
  const { school, admin, teacher, studentId } = at;
  const halaqah = { kind: 'halaqah', name: `Halaqah ${at.group.name}` };
  await admin.updateStudent({ studentId, halaqah: halaqah.name });
  const bilal = await school.addStudent({ name: 'Bilal', class: at.group.name });
  const { ids } = await teacher.addActivity({ studentIds: [studentId, bilal.id], ...scouts });
  return { halaqah, bilal, ids };
}

test("a correction from a halaqah's list, or of one record, reaches every participant", async () => {
  const { halaqah, bilal, ids } = await inTwoHalaqahs();
  const [{ records }] = (await at.teacher.listGroupActivities(halaqah)).items;
  await at.teacher.correctActivity({ ids: records.map(({ id }) => id), ...scouts, isAchievement: true });
  await at.teacher.correctActivity({ ids: [ids[0]], title: 'Kemah', date: '2027-01-18' });

  const corrected = { title: 'Kemah', date: '2027-01-18', note: scouts.note, isAchievement: true };
  expect((await at.teacher.listGroupActivities(at.group)).items).toMatchObject([
    { id: ids[0], ...corrected, records: { length: 2 } },
  ]);
  expect(await at.admin.getProfile({ studentId: bilal.id })).toMatchObject({
    activities: { items: [{ id: ids[1], ...corrected }] },
    achievementCount: 1,
    timeline: { items: [{ title: 'Kemah', status: 'achievement' }] },
  });
});

test('participants join and leave, and those who stay keep their records', async () => {
  const { bilal, ids } = await inTwoHalaqahs();
  const daffa = await at.school.addStudent({ name: 'Daffa', class: at.group.name });
  const outsider = await at.school.addStudent({ class: 'IX-Z' });
  const change = (...students) =>
    at.teacher.correctActivity({ ids, ...scouts, studentIds: students.map(({ id }) => id) });
  expect((await refusal(change(bilal, outsider))).code).toBe('not_found');
  expect((await refusal(change())).fields).toMatchObject({ studentIds: { code: 'too_few' } });

  await change(bilal, daffa);
  expect((await at.teacher.getActivity({ id: ids[0] })).records).toMatchObject([
    { id: ids[1] },
    { studentId: daffa.id },
  ]);
  expect((await at.guardian.listTimeline({ studentId: at.studentId })).items).toEqual([]);
  expect(await onProfile()).toEqual([]);
  expect((await refusal(at.colleague.getActivity({ id: ids[0] }))).code).toBe('not_author');
  expect((await refusal(at.admin.removeStudent({ studentId: daffa.id }))).code).toBe('student_has_records');
});

test('two corrections at once leave one activity, which agrees with its timeline', async () => {
  const { bilal, ids } = await inTwoHalaqahs();
  const daffa = await at.school.addStudent({ name: 'Daffa', class: at.group.name });
  const studentIds = [at.studentId, bilal.id, daffa.id];
  await Promise.all([
    at.teacher.correctActivity({ ids, ...scouts, title: 'Kemah', studentIds }),
    at.admin.correctActivity({ ids, ...scouts, title: 'Hadrah', studentIds }),
  ]);
  const { items } = await at.teacher.listGroupActivities(at.group);
  expect(items).toMatchObject([{ records: { length: 3 } }]);
  for (const studentId of studentIds)
    expect((await at.admin.listTimeline({ studentId })).items).toMatchObject([{ title: items[0].title }]);
});

test('achievements are listed by themselves, and apart in a period’s summary', async () => {
  const { studentId, teacher, guardian, school } = at;
  const won = { title: 'Juara 1', date: '2027-01-10', note: 'Kabupaten' };
  for (const fields of [scouts, scouts, { ...scouts, date: '2026-12-31' }, { ...won, isAchievement: true }])
    await teacher.addActivity({ studentIds: [studentId], ...fields });
  expect((await guardian.listActivities({ studentId, achievementsOnly: true })).items).toMatchObject([won]);
  expect(await activitySummaryOf(school.db, studentId, { first: '2027-01-01', last: '2027-06-30' })).toEqual({
    activities: [{ title: 'Pramuka', times: 2 }],
    achievements: [won],
  });
});

test("a deleted guardian's name leaves every participant's profile", async () => {
  const { bilal, ids } = await inTwoHalaqahs();
  await at.guardian.updateMe({ name: 'Nur Halimah' });
  await at.teacher.correctActivity({ ids, ...scouts, title: 'Memasak bersama Nur Halimah' });
  await at.guardian.requestDeletion();
  await at.admin.completeDeletion({ id: at.guardian.id });
  const items = [{ title: 'Memasak bersama ***' }];
  expect(await at.admin.getProfile({ studentId: bilal.id })).toMatchObject({
    activities: { items },
    timeline: { items },
  });
});
