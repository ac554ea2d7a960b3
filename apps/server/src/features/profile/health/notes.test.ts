import { limits } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { refusal } from '../../../../test';
import { staffedSchool } from '../../../../test/staffed';
import { assignGroups } from '../../students/history/assignments';

const at = staffedSchool();
const add = (user, fields) =>
  user.addHealthNote({ studentId: at.studentId, kind: 'allergy', text: 'Udang', ...fields });
const assign = (user, group) => at.school.write((tx) => assignGroups(tx, user.id, [group]));

test('the family, the clinic and the lead of the room or dorm read the notes, and no other teacher', async () => {
  const { school } = at;
  const child = await school.addStudent({ class: at.group.name, dorm: 'Badar', room: 'B1', halaqah: 'H1' });
  const studentId = child.id;
  await add(at.health, { studentId });
  const users = {
    guardian: await school.addUser({ children: [child] }),
    student: await school.addUser({ studentId }),
    classLead: at.teacher,
  };
  for (const [who, kind, name, role] of [
    ['roomLead', 'room', 'B1', 'lead'],
    ['dormLead', 'dorm', 'Badar', 'lead'],
    ['roomTeacher', 'room', 'B1', 'teacher'],
    ['halaqahLead', 'halaqah', 'H1', 'lead'],
    ['otherRoomLead', 'room', 'B2', 'lead'],
  ]) {
    users[who] = await school.addUser({ roles: ['teacher'], teaches: [at.group.name] });
    await assign(users[who], { kind, name, role });
  }
  const readers = [];
  for (const [who, user] of Object.entries(users))
    if (JSON.stringify(await user.getProfile({ studentId })).includes('Udang')) readers.push(who);
  expect(readers).toEqual(['guardian', 'student', 'roomLead', 'dormLead']);
  expect(await users.roomLead.getProfile({ studentId })).not.toHaveProperty('health');
  expect((await at.health.listHealthNotes({ studentId })).items).toMatchObject([{ text: 'Udang' }]);

  await at.admin.setFlag({ key: 'health', enabled: false });
  expect(await users.roomLead.getProfile({ studentId })).not.toHaveProperty('healthNotes');
  await at.admin.setFlag({ key: 'health', enabled: true });
});

test("a class lead's ETag changes when she gains or loses the room, and with a note", async () => {
  const child = await at.school.addStudent({ class: at.group.name, room: 'C1' });
  let etag = '';
  async function refetch() {
    const response = await at.school.app.inject({
      url: `/students/${child.id}/profile`,
      headers: { authorization: `Bearer ${at.teacher.accessToken}`, 'if-none-match': etag },
    });
    etag = response.headers.etag;
    return response.statusCode === 304 ? 'same' : response.json().healthNotes?.items.length;
  }
  expect([await refetch(), await refetch()]).toEqual([undefined, 'same']);
  await assign(at.teacher, { kind: 'room', name: 'C1', role: 'lead' });
  expect(await refetch()).toBe(0);
  await add(at.health, { studentId: child.id });
  expect(await refetch()).toBe(1);
  await assign(at.teacher, { kind: 'room', name: 'C1', role: 'teacher' });
  expect(await refetch()).toBeUndefined();
});

test("the family and the clinic each change their own side's notes", async () => {
  const { studentId } = at;
  const father = await at.school.addUser({ children: [at.student] });
  const clinics = { studentId, ...(await add(at.health, { kind: 'medicine', text: 'Inhaler' })) };
  const familys = { studentId, ...(await add(at.guardian)) };
  expect((await refusal(father.removeHealthNote(clinics))).code).toBe('not_author');
  expect((await refusal(at.health.removeHealthNote(familys))).code).toBe('not_author');
  await father.changeHealthNote({ ...familys, kind: 'allergy', text: 'Udang dan kepiting' });
  expect((await at.guardian.getProfile({ studentId })).healthNotes.items).toMatchObject([
    { text: 'Udang dan kepiting', source: 'family', canChange: true },
    { text: 'Inhaler', source: 'clinic', canChange: false },
  ]);
  await at.admin.removeHealthNote(clinics);
  expect((await at.health.listHealthNotes({ studentId })).items).toHaveLength(1);
});

test("notes sent at once stop at the family's limit, which leaves the clinic its own", async () => {
  const limit = limits.healthNotesPerSource;
  const sent = await Promise.allSettled(Array.from({ length: limit + 1 }, () => add(at.guardian)));
  expect(sent.flatMap(({ reason }) => reason?.fields ?? [])).toEqual([{ text: { code: 'too_many', limit } }]);
  await add(at.health);
  expect((await at.health.listHealthNotes({ studentId: at.studentId })).items).toHaveLength(limit + 1);
});
